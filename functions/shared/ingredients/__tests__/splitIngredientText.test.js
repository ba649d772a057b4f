import { splitIngredientText } from '../splitIngredientText.js';

describe('splitIngredientText', () => {
  it('keeps a decimal comma and a bracketed list in one ingredient', () => {
    const text = 'cocoa butter, hazelnuts 12,5%, emulsifier (soy, sunflower). May contain milk.';

    expect(splitIngredientText(text)).toEqual({
      ingredients: ['Cocoa butter', 'Hazelnuts 12,5%', 'Emulsifier (soy, sunflower)'],
      allergenStatement: 'May contain milk.',
    });
  });

  it.each([
    ['semicolons and capitals', 'SUGAR; SKIM MILK; PGPR', ['Sugar', 'Skim milk', 'PGPR']],
    ['one ingredient a line', 'Cocoa\r\nButter\n', ['Cocoa', 'Butter']],
    ['a wrapped line', 'Sugar, cocoa\nbutter', ['Sugar', 'Cocoa butter']],
    ['dashes', 'Pâte de cacao - sucre - arôme', ['Pâte de cacao', 'Sucre', 'Arôme']],
    [
      'a period as separator',
      'Sugar, cocoa. emulsifier: E322',
      ['Sugar', 'Cocoa', 'Emulsifier: E322'],
    ],
    [
      'nested brackets',
      'Filling [fat (palm, shea), salt], sugar',
      ['Filling [fat (palm, shea), salt]', 'Sugar'],
    ],
    [
      'an unclosed bracket',
      'Chocolate (sugar, cocoa, almonds',
      ['Chocolate (sugar', 'Cocoa', 'Almonds'],
    ],
    ['emphasis and marks', 'Zucker*, _Sahne_°, Kakao&quot;', ['Zucker', 'Sahne', 'Kakao']],
    ['a footnote', "Cacao*, sucre*. *Issus de l'agriculture biologique.", ['Cacao', 'Sucre']],
    ['a footnote on a new line', 'Cacao*, sugar*\n*Grown by friends', ['Cacao', 'Sugar']],
    ['a title and heading', 'Dark chocolate. Ingredients: cacao, sugar', ['Cacao', 'Sugar']],
    ['a translation', 'Cacao, sugar. Ingrédients : cacao, sucre', ['Cacao', 'Sugar']],
    ['a declaration', 'Cacao, zucchero. Cacao: 75% minimo.', ['Cacao', 'Zucchero']],
    ['a declaration without a period', 'Sucre, vanille Cacao : 72% minimum', ['Sucre', 'Vanille']],
    [
      'a leading declaration',
      'Dark chocolate contains cocoa solids 70% min. Cocoa, sugar',
      ['Cocoa', 'Sugar'],
    ],
    ['a threshold phrase', 'Sugar, contains 2% or less of: salt', ['Sugar', 'Salt']],
    ['a claim of absence', 'Cacao, sugar. Free from milk, soy and nuts.', ['Cacao', 'Sugar']],
    ['only punctuation', ' ., - ', []],
    ['nothing', '', []],
  ])('splits a text with %s', (description, text, expectedIngredients) => {
    expect(splitIngredientText(text).ingredients).toEqual(expectedIngredients);
  });
});
