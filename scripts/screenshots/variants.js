const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  dark: { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  large: { ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
  'small-light': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  'small-large': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  'small-largest': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 3 },
};
