export function ShareRatingButton() {
  return null;
}
