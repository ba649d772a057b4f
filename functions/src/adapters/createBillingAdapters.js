export function createBillingAdapters() {
  return {};
}
