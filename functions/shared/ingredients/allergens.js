export const ALLERGEN_LABELS = {
  milk: 'Milk',
  soy: 'Soy',
  nuts: 'Nuts',
  peanuts: 'Peanuts',
  gluten: 'Gluten',
};

export const ALLERGEN_KEYS = Object.keys(ALLERGEN_LABELS);
