const TYPE_DISTRIBUTION = [
  ...Array(13).fill('dark'),
  ...Array(4).fill('milk'),
  'white',
  'white',
  'other',
];

const BASES = {
  dark: {
    names: ['Dark', 'Noir', 'Bittersweet'],
    cocoaPercents: [60, 62, 65, 66, 68, 70, 70, 70, 70, 72, 72, 73, 74, 75, 75, 77, 80, 82, 85, 90],
    ingredientLists: [
      ['Cocoa beans', 'Cane sugar'],
      ['Cocoa beans', 'Cane sugar', 'Cocoa butter'],
      ['Cocoa beans', 'Cane sugar', 'Cocoa butter', 'Sunflower lecithin'],
      ['Cocoa mass', 'Sugar', 'Cocoa butter', 'Emulsifier (soy lecithin)', 'Vanilla'],
    ],
    flavorNotes: [
      'raspberry',
      'cherry',
      'citrus',
      'orange',
      'fig',
      'raisin',
      'banana',
      'plum',
      'mango',
      'almond',
      'walnut',
      'jasmine',
      'floral',
      'earthy',
      'tobacco',
      'woody',
      'cinnamon',
      'black pepper',
      'coffee',
      'smoky',
      'molasses',
      'honey',
      'caramel',
      'brownie',
      'fruity',
      'nutty',
    ],
  },
  milk: {
    names: ['Milk', 'Creamy Milk', 'Alpine Milk'],
    cocoaPercents: [30, 32, 35, 38, 40, 42, 45, 50, 55],
    ingredientLists: [
      ['Cane sugar', 'Cocoa butter', 'Whole milk powder', 'Cocoa beans'],
      ['Sugar', 'Whole milk powder', 'Cocoa butter', 'Cocoa mass', 'Emulsifier (soy lecithin)'],
      ['Sugar', 'Cocoa butter', 'Skimmed milk powder', 'Cocoa mass', 'Palm oil', 'Vanillin'],
    ],
    flavorNotes: ['caramel', 'honey', 'malt', 'creamy', 'toffee', 'vanilla', 'nutty', 'banana'],
  },
  white: {
    names: ['White', 'Ivory'],
    cocoaPercents: [28, 30, 33, 36, 40],
    ingredientLists: [
      ['Cocoa butter', 'Cane sugar', 'Whole milk powder', 'Vanilla'],
      ['Sugar', 'Cocoa butter', 'Whole milk powder', 'Emulsifier (soy lecithin)'],
    ],
    flavorNotes: ['vanilla', 'creamy', 'honey', 'butter', 'floral'],
  },
  other: {
    names: ['Blond', 'Ruby', 'Gianduja'],
    cocoaPercents: [32, 35, 40, 47],
    ingredientLists: [['Sugar', 'Cocoa butter', 'Skimmed milk powder', 'Sunflower lecithin']],
    flavorNotes: ['toffee', 'biscuit', 'berry', 'creamy', 'butter'],
  },
};

const INCLUSIONS = [
  { name: 'Hazelnut', ingredient: 'Hazelnuts 15%', flavorNote: 'hazelnut' },
  { name: 'Roasted Hazelnut', ingredient: 'Roasted hazelnuts 22%', flavorNote: 'hazelnut' },
  { name: 'Almond', ingredient: 'Almonds 14%', flavorNote: 'almond' },
  { name: 'Pistachio', ingredient: 'Pistachios 10%', flavorNote: 'pistachio' },
  { name: 'Sea Salt', ingredient: 'Sea salt', flavorNote: 'salty' },
  {
    name: 'Salted Caramel',
    ingredient: 'Caramel pieces (sugar, butter, salt)',
    flavorNote: 'caramel',
  },
  { name: 'Orange Peel', ingredient: 'Candied orange peel', flavorNote: 'orange' },
  { name: 'Raspberry', ingredient: 'Freeze-dried raspberries', flavorNote: 'raspberry' },
  { name: 'Espresso', ingredient: 'Ground coffee', flavorNote: 'coffee' },
  { name: 'Toasted Coconut', ingredient: 'Coconut flakes', flavorNote: 'coconut' },
  { name: 'Ginger', ingredient: 'Crystallised ginger', flavorNote: 'ginger' },
  { name: 'Peppermint', ingredient: 'Peppermint oil', flavorNote: 'mint' },
  { name: 'Cocoa Nib', ingredient: 'Cocoa nibs', flavorNote: 'roasted' },
];

const EDITION_NAMES = [
  '',
  '',
  '',
  'Reserve',
  'Estate',
  'First Harvest',
  'Late Harvest',
  'Small Batch',
  'Heirloom',
  'Wild',
  'Light Roast',
  'Grand Cru',
];

function generateName(random, { type, inclusion, origin }) {
  const baseName = random.drawItem(BASES[type].names);
  if (inclusion) return `${inclusion.name} ${baseName}`;
  if (!origin)
    return `${random.drawItem(['Classic', 'House', 'Everyday', 'Signature'])} ${baseName}`;

  const suffix = type === 'dark' ? random.drawItem(EDITION_NAMES) : baseName;
  return `${origin.region ?? origin.country} ${suffix}`.trim();
}

/** Returns the facts that follow from a bar's type: name, origin, cocoa, ingredients and notes. */
export function generateSampleRecipe(random, origins) {
  const type = random.drawItem(TYPE_DISTRIBUTION);
  const base = BASES[type];
  const isDark = type === 'dark';
  const inclusion = random.drawBoolean(isDark ? 0.15 : 0.65) ? random.drawItem(INCLUSIONS) : null;
  const origin = random.drawBoolean(isDark ? 0.96 : 0.7) ? random.drawItem(origins) : null;
  const ingredients = random.drawItem(base.ingredientLists);
  const flavorNotes = random.drawItems(base.flavorNotes, 3);

  return {
    type,
    name: generateName(random, { type, inclusion, origin }),
    origins: origin ? [origin] : [],
    cocoaPercent: random.drawItem(base.cocoaPercents),
    ingredients: inclusion ? [...ingredients, inclusion.ingredient] : ingredients,
    flavorNotes: inclusion ? [...new Set([inclusion.flavorNote, ...flavorNotes])] : flavorNotes,
  };
}
