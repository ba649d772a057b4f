export function PremiumCard() {
  return null;
}
