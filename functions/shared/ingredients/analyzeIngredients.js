export function analyzeIngredients() {
  return { allergens: { contains: [], mayContain: [] }, labelScore: null, ingredientNotes: [] };
}
