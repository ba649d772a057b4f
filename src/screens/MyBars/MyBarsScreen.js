export function MyBarsScreen() {
  return null;
}
