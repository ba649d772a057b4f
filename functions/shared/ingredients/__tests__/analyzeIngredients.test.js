import { analyzeIngredients } from '../analyzeIngredients.js';
import { findGlossaryEntries } from '../findGlossaryEntries.js';
import { findIngredientSearchTerms } from '../findIngredientSearchTerms.js';
import { GLOSSARY } from '../glossary/glossary.js';
import { splitIngredientText } from '../splitIngredientText.js';

const PERU = { country: 'Peru', region: null };
const POLISH_LABEL = 'Cukier, tłuszcz kakaowy, miazga kakaowa, tłuszcz MLECZNY';

function analyzeText(text, facts) {
  return analyzeIngredients({ ...splitIngredientText(text), ...facts });
}

describe('label score', () => {
  it.each([
    ['cocoa beans, cane sugar, cocoa butter', [PERU], 60],
    ['cocoa beans, cane sugar, cocoa butter', [], 50],
    ['Kakaomasse, Zucker', [], 50],
    ['cocoa, sugar, orange oil, no artificial flavors', [], 50],
    ['sucre, pâte de cacao', [], 40],
    ["poudre d'agave, pâte de cacao", [], 40],
    ['chocolate (sugar, cocoa mass), almonds', [], 40],
    ['pasta di cacao, zucchero, burro anidro', [], 40],
    ['cacao, azúcar, emulgente E-476', [], 40],
    ['sugar, cocoa, palm oil, vanillin', [], 20],
  ])('scores "%s" with origins %j as %i', (text, origins, expectedScore) => {
    expect(analyzeText(text, { origins }).labelScore.score).toBe(expectedScore);
  });

  it('gives a reason for each criterion', () => {
    const { labelScore } = analyzeText('sugar, cocoa, palm oil, PGPR', { origins: [PERU] });

    expect(labelScore.reasons).toEqual([
      { text: 'Names its cocoa origin', isPositive: true },
      { text: 'Lists sugar before cocoa', isPositive: false },
      { text: 'Has added palm fat', isPositive: false },
      { text: 'Contains PGPR', isPositive: false },
    ]);
  });

  it.each(['', 'dark chocolate', 'sugar, salt', 'xq7 zzv, qqa, cacao, wvk'])(
    'gives no score for "%s"',
    (text) => {
      expect(analyzeText(text, { origins: [PERU] }).labelScore).toBeNull();
    },
  );

  it.each([
    [POLISH_LABEL, {}],
    ['cocoa mass, sugar, xq7 zzv', {}],
    ['cocoa mass, cocoa butter', { cocoaPercent: 70 }],
    ['cocoa mass, lecithin', { nutrition: { sugars: 15 } }],
    ['la maison du chocolat', {}],
  ])('gives no score for the partly read list "%s" with %j', (text, facts) => {
    expect(analyzeText(text, facts).labelScore).toBeNull();
  });

  it.each([
    ['cocoa mass', { cocoaPercent: 100 }],
    ['cocoa mass, inulin', { nutrition: { sugars: 4 } }],
  ])('reports no sugar in "%s" with %j', (text, facts) => {
    const { reasons } = analyzeText(text, facts).labelScore;

    expect(reasons).toContainEqual({ text: 'No sugar listed', isPositive: true });
  });
});

describe('ingredient notes', () => {
  it('explains each ingredient once, in English and in label order', () => {
    const { ingredientNotes } = analyzeText(
      'sucre, noisettes (noisettes, sucre), lécithine (soja)',
    );

    const names = ingredientNotes.map((note) => note.split(': ')[0]);
    expect(names).toEqual(['Sugar', 'Hazelnuts', 'Soy lecithin']);
  });

  it('explains nothing of a label in an unsupported language', () => {
    expect(analyzeText(POLISH_LABEL).ingredientNotes).toEqual([]);
  });

  it('states the share of sugar when the rest is cocoa', () => {
    const { ingredientNotes } = analyzeText('cocoa beans, cane sugar', { cocoaPercent: 72 });

    expect(ingredientNotes).toContain('Cane sugar: The only sweetener, about 28% of the bar.');
  });

  it.each(['cocoa beans, cane sugar, milk', 'cocoa beans, cane sugar, baobab'])(
    'states no share of sugar for "%s"',
    (text) => {
      expect(analyzeText(text, { cocoaPercent: 72 }).ingredientNotes.join()).not.toContain('28%');
    },
  );
});

describe('glossary', () => {
  it('resolves every term to its own entry', () => {
    const conflictingTerms = GLOSSARY.flatMap((entry) =>
      entry.terms.split(/,\s+/).filter((term) => findGlossaryEntries(term)[0] !== entry),
    );

    expect(conflictingTerms).toEqual([]);
  });

  it.each(['noisettes', 'Nocciole', 'Haselnüsse', 'avellanas', 'HAZELNUTS'])(
    'gives the search term hazelnut for "%s"',
    (text) => {
      expect(findIngredientSearchTerms(text)).toEqual(['hazelnut']);
    },
  );
});
