import Color from 'color';

export const FLAVOR_FAMILY_COLORS = {
  fruity: '#D9485F',
  nutty: '#B07A45',
  floral: '#B565C4',
  earthy: '#5E8C4A',
  spicy: '#E0702B',
  roasted: '#7A5240',
  dairy: '#C9A86A',
  sweet: '#E8A23A',
  other: '#6F86A6',
};

/** Fills for white text, by score band. */
export const SCORE_COLORS = {
  outstanding: '#1F6B4A',
  veryGood: '#55741F',
  good: '#94600F',
  fair: '#73615A',
};

/** The camera screens are dark in both color schemes. */
export const CAMERA_COLORS = {
  background: '#17110E',
  foreground: '#FFFFFF',
  control: 'rgba(23, 17, 14, 0.64)',
  controlOutline: 'rgba(255, 255, 255, 0.18)',
  mask: 'rgba(23, 17, 14, 0.5)',
};

export const WRAPPER_LABEL_COLORS = { paper: '#FFF9EF', ink: '#2A1A14', secondaryInk: '#73615A' };

/** `base` fills a wrapper, `accent` draws its pattern and `ink` prints its percentage. */
export const WRAPPER_PALETTES = [
  { base: '#B8324B', accent: '#F08C86', ink: '#B8324B' },
  { base: '#1F5C55', accent: '#7CB79F', ink: '#1F5C55' },
  { base: '#E3A02F', accent: '#FBDD95', ink: '#94600F' },
  { base: '#2E3F73', accent: '#D9A0A0', ink: '#2E3F73' },
  { base: '#7A3C78', accent: '#C98FC0', ink: '#7A3C78' },
  { base: '#47799C', accent: '#AFD0E0', ink: '#35627F' },
  { base: '#CF5F24', accent: '#F7B27E', ink: '#B04A14' },
  { base: '#55290F', accent: '#D2A55A', ink: '#55290F' },
  { base: '#62783A', accent: '#C9D48E', ink: '#4F642B' },
  { base: '#DE8A8A', accent: '#FBDDD0', ink: '#A8444B' },
  { base: '#14808A', accent: '#9BDAD0', ink: '#0F6870' },
  { base: '#6E2434', accent: '#D58A6B', ink: '#6E2434' },
  { base: '#8577B8', accent: '#DCD3F2', ink: '#5D4E96' },
  { base: '#A5643C', accent: '#EBC596', ink: '#8A4B26' },
];

export const LIGHT_TOKENS = {
  background: '#FFFFFF',
  surface: '#FAF5EF',
  surfaceVariant: '#F2EAE1',
  primary: '#6B3421',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F6E3D3',
  onPrimaryContainer: '#5A2A19',
  onSurface: '#2A1A14',
  onSurfaceVariant: '#73615A',
  outline: '#96837A',
  outlineVariant: '#EBE1D8',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE9E7',
  onErrorContainer: '#7A1A14',
  star: '#C77A12',
  success: '#1F6B4A',
  onScore: '#FFFFFF',
  scoreText: SCORE_COLORS,
};

export const DARK_TOKENS = {
  background: '#17110E',
  surface: '#251B17',
  surfaceVariant: '#322621',
  primary: '#F0B98F',
  onPrimary: '#3A1B0D',
  primaryContainer: '#4A2C1D',
  onPrimaryContainer: '#F8D5B9',
  onSurface: '#F5EBE3',
  onSurfaceVariant: '#B9A79D',
  outline: '#8A786E',
  outlineVariant: '#3A2D27',
  error: '#F2B8B5',
  onError: '#601410',
  errorContainer: '#48201C',
  onErrorContainer: '#F9DEDC',
  star: '#F0B04A',
  success: '#7FD1A6',
  onScore: '#FFFFFF',
  scoreText: { outstanding: '#7FD1A6', veryGood: '#B5D178', good: '#F0B04A', fair: '#B9A79D' },
};

/** Returns the opaque color of `color` at `ratio` over `backgroundColor`. */
export function createTint(color, backgroundColor, ratio) {
  return Color(backgroundColor).mix(Color(color), ratio).hex();
}
