export function RecommendedShelf() {
  return null;
}
