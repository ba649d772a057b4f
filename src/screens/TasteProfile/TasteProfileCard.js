export function TasteProfileCard() {
  return null;
}
