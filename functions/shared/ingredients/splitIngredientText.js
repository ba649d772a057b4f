export function splitIngredientText(text) {
  return { ingredients: text.split(/\s*[,;]\s*/).filter(Boolean), allergenStatement: null };
}
