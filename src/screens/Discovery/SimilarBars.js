export function SimilarBars() {
  return null;
}
