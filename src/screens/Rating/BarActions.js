export function BarActions() {
  return null;
}
