export const BAR_TYPE_LABELS = { dark: 'Dark', milk: 'Milk', white: 'White', other: 'Other' };
export const BAR_TYPES = Object.keys(BAR_TYPE_LABELS);
