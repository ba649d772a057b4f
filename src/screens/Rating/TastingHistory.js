export function TastingHistory() {
  return null;
}
