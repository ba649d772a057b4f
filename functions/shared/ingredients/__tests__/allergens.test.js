import fc from 'fast-check';

import { analyzeIngredients } from '../analyzeIngredients.js';
import { splitIngredientText } from '../splitIngredientText.js';

function readAllergens(text) {
  return analyzeIngredients(splitIngredientText(text)).allergens;
}

const ALLERGEN_INGREDIENTS = [
  ['whole milk powder', 'milk'],
  ['beurre concentré', 'milk'],
  ['Süßmolkenpulver', 'milk'],
  ['siero di latte', 'milk'],
  ['lactose-free milk', 'milk'],
  ['rBST free milk fat', 'milk'],
  ['cocoa, butter', 'milk'],
  ['milk free range', 'milk'],
  ['sodium caseinate', 'milk'],
  ['lecithin (soya)', 'soy'],
  ['Sojalecithine', 'soy'],
  ['lecitina de soja', 'soy'],
  ['éclats d’amandes', 'nuts'],
  ['Haselnusskerne', 'nuts'],
  ['almond milk', 'nuts'],
  ['hazelonuts', 'nuts'],
  ['frutta a guscio', 'nuts'],
  ['peanut butter', 'peanuts'],
  ['Erdnüsse', 'peanuts'],
  ["pâte d'arachide", 'peanuts'],
  ['farine de blé', 'gluten'],
  ['Gerstenmalzextrakt', 'gluten'],
  ['glucose syrup (from wheat)', 'gluten'],
  ['Schlagobers', 'milk'],
  ['Topfenpulver', 'milk'],
  ['manteca de vaca', 'milk'],
  ['cajeta', 'milk'],
  ['castañas de cajú', 'nuts'],
  ['marañón', 'nuts'],
  ['Pinienkerne', 'nuts'],
  ['nocciolato', 'nuts'],
  ['fruits secs', 'nuts'],
  ['noccioline americane', 'peanuts'],
  ['maníes tostados', 'peanuts'],
  ['Kamutflocken', 'gluten'],
  ['sourdough breadcrumbs', 'gluten'],
  ['kadayif', 'gluten'],
  ['stout', 'gluten'],
];

describe('allergen lines', () => {
  it('lists milk only as a trace beside cocoa butter', () => {
    const text = 'cocoa butter, hazelnuts 12,5%, emulsifier (soy, sunflower). May contain milk.';

    expect(readAllergens(text)).toEqual({ contains: ['soy', 'nuts'], mayContain: ['milk'] });
  });

  it.each(ALLERGEN_INGREDIENTS)('reads "%s" as %s alone', (ingredient, allergen) => {
    expect(readAllergens(`sugar, ${ingredient}`)).toEqual({ contains: [allergen], mayContain: [] });
  });

  it.each([
    'cocoa butter, beurre de cacao, burro di cacao, Kakaobutter, manteca de cacao',
    'beurre de caca, cocoa buttertt',
    'coconut, noix de coco, Kokosnuss, noce di cocco',
    'coconut milk, lait de coco, Kokosmilchpulver, coconut cream, rice milk',
    'nutmeg, noix de muscade, Muskatnuss, nuez moscada',
    'shea butter, shea nut oil, beurre de karité',
    'lecithin, sunflower lecithin, E322',
    'buckwheat, blé noir, Buchweizenmehl, grano saraceno, cacao en grano',
    'maltitol, maltodextrin, lactic acid, Milchsäure, cream of tartar',
    'cocoa 70% (mass, butter), beurre et pâte de cacao',
    'Cacao, sugar. Dairy, soy and gluten free.',
    'gluten-free oats, sugar',
    'Cacao, sugar. Gluten-free. Dairy free. No soy.',
    'Cacao, sucre. Sans gluten. Senza glutine. Glutenfrei. Voller Genuss.',
    'Cacao, sugar. Free from refined sugar, milk, soy and nuts.',
    'Cacao, sucre. Ce chocolat ne contient pas de lécithine de soja.',
  ])('finds no allergen in "%s"', (text) => {
    expect(readAllergens(text)).toEqual({ contains: [], mayContain: [] });
  });

  it.each([
    'May contain traces of milk, hazelnuts.',
    'Contains traces of milk and nuts.',
    'May contain the following allergens: milk, nuts.',
    'Peut contenir du lait, noisettes et amandes produit bio 100%',
    'Made in a facility that also handles dairy and tree nuts.',
    'Traces éventuelles de : _lait_, fruits à coque.',
    'Può contenere latte e frutta a guscio',
    'Kann Spuren von Milch und Schalenfrüchten enthalten.',
    'Puede contener leche y frutos de cáscara.',
    'Peut contenir du lait et des noix Cacao : 70% minimum',
  ])('reads "%s" as traces', (statement) => {
    expect(readAllergens(`Cacao, sugar. ${statement}`)).toEqual({
      contains: [],
      mayContain: ['milk', 'nuts'],
    });
  });

  it.each([
    'Sugar, milk. May contain milk and nuts.',
    'Sugar (may contain nuts), milk',
    'Cacao, sugar. May contain nuts. Contains: milk.',
    'May contain nuts. Ingredients: cacao, milk',
    'Cacao, trace minerals, milk. May contain nuts.',
    'Cacao, cherries may contain pits, milk. May contain nuts.',
    'Cacao, sucre produit dans le Nord, lait. Peut contenir des noix.',
    'Cacao may contain nuts, whole milk powder',
    'Cacao, caramel may contain nuts, whole milk 12%',
    'Cacao, traces of vanilla, milk. May contain nuts.',
    'Cacao, sugar. Free from gluten, but made with milk. May contain nuts.',
    'Cacao, sugar. May contain nuts, cocoa solids 30% min, milk solids 20% min',
    'Cacao, lecithin free from soy, milk. May contain nuts.',
    'Chocolate (lecithin free from soy, milk). May contain nuts.',
  ])('keeps milk as an ingredient in "%s"', (text) => {
    expect(readAllergens(text)).toEqual({ contains: ['milk'], mayContain: ['nuts'] });
  });

  it('lists every allergen ingredient whatever surrounds it', () => {
    const otherIngredient = fc.constantFrom(
      'cocoa butter',
      'sucre* 12,5%',
      'rice (may contain milk, soy, nuts, peanuts, wheat)',
      'lecithin free from GMO',
      'sans gluten',
      'Cacao: 70% minimum',
      'xq7 zzv',
    );
    fc.assert(
      fc.property(
        fc.array(otherIngredient, { maxLength: 3 }),
        fc.constantFrom(...ALLERGEN_INGREDIENTS),
        fc.array(otherIngredient, { maxLength: 3 }),
        fc.constantFrom(', ', '; ', ' - ', '. '),
        (before, [ingredient, allergen], after, separator) => {
          const list = [...before, ingredient, ...after].join(separator);
          const { contains, mayContain } = readAllergens(`${list}. May contain milk, nuts, soy.`);

          expect(contains).toEqual([allergen]);
          expect(mayContain).not.toContain(allergen);
        },
      ),
    );
  });

  it('finds an ingredient that precedes any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(readAllergens(`Hazelnuts, ${text}`).contains).toContain('nuts');
      }),
    );
  });
});
