export function PremiumDetailSection() {
  return null;
}
