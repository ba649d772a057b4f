import { createMakerId } from '../../functions/src/catalog/catalogIds.js';

/** A maker's name is one of `prefixes`, a stem and one of `suffixes`. No stem is a featured name. */
const NAMING_STYLES = [
  {
    countries: [
      'United States',
      'United States',
      'United Kingdom',
      'Canada',
      'Australia',
      'New Zealand',
      'Ireland',
    ],
    prefixes: [''],
    stemStarts: [
      'Ash',
      'Birch',
      'Bram',
      'Cinder',
      'Copper',
      'Elm',
      'Fallow',
      'Fern',
      'Fox',
      'Harrow',
      'Heron',
      'Lark',
      'Marl',
      'Otter',
      'Quill',
      'Rook',
      'Sedge',
      'Thistle',
      'Wren',
      'Yarrow',
    ],
    stemEnds: ['bank', 'combe', 'croft', 'dale', 'field', 'gate', 'mere', 'wick'],
    suffixes: ['', ' Chocolate', ' & Daughters', ' Cacao', ' Mill', ' & Finch', ' Roastery'],
  },
  {
    countries: ['France', 'France', 'Belgium', 'Switzerland'],
    prefixes: ['', 'Atelier ', 'Chocolaterie ', 'Maison ', 'Fèves '],
    stemStarts: ['Aube', 'Belle', 'Clair', 'Haute', 'Mire', 'Roche', 'Sauve', 'Vau'],
    stemEnds: ['brune', 'corbe', 'lune', 'mérac', 'ronde', 'sèvre'],
    suffixes: ['', '', ' Frères'],
  },
  {
    countries: ['Spain', 'Italy', 'Mexico', 'Ecuador', 'Colombia', 'Peru', 'Brazil'],
    prefixes: ['', 'Cacao ', 'Casa ', 'Finca ', 'Villa '],
    stemStarts: ['Alba', 'Brisa', 'Luna', 'Monte', 'Palma', 'Selva', 'Sola', 'Vale'],
    stemEnds: ['brava', 'dora', 'lenta', 'mora', 'rena', 'viva'],
    suffixes: ['', '', ' 1928'],
  },
  {
    countries: ['Germany', 'Austria', 'Switzerland'],
    prefixes: ['', '', 'Confiserie '],
    stemStarts: ['Amsel', 'Eschen', 'Falken', 'Föhren', 'Lärchen', 'Tannen'],
    stemEnds: ['bühl', 'egg', 'grund', 'mühle', 'ried'],
    suffixes: ['', ' & Söhne', ' Manufaktur'],
  },
  {
    countries: ['Denmark', 'Norway'],
    prefixes: [''],
    stemStarts: ['Birke', 'Havn', 'Lyng', 'Mørk', 'Ravn', 'Sølv'],
    stemEnds: ['dal', 'holm', 'lund', 'vik'],
    suffixes: ['', ' Kakao', ' & Co'],
  },
  {
    countries: ['Japan'],
    prefixes: [''],
    stemStarts: ['Aki', 'Hoshi', 'Kumo', 'Tsuki', 'Yuki'],
    stemEnds: ['kaze', 'mori', 'nami', 'zora'],
    suffixes: ['', ' Cacao', ' Craft'],
  },
];
const MAX_DRAW_COUNT_PER_MAKER = 20;

function generateMaker(random) {
  const style = random.drawItem(random.drawBoolean(0.3) ? [NAMING_STYLES[0]] : NAMING_STYLES);
  const name = [style.prefixes, style.stemStarts, style.stemEnds, style.suffixes]
    .map(random.drawItem)
    .join('');
  return { id: createMakerId(name), name, country: random.drawItem(style.countries) };
}

/** Returns `makerCount` distinct invented makers, or fewer when the names run out near 2,500. */
export function generateSampleMakers(random, makerCount) {
  const makersById = new Map();
  const maxDrawCount = makerCount * MAX_DRAW_COUNT_PER_MAKER;
  for (
    let drawCount = 0;
    drawCount < maxDrawCount && makersById.size < makerCount;
    drawCount += 1
  ) {
    const maker = generateMaker(random);
    makersById.set(maker.id, maker);
  }
  return [...makersById.values()];
}
