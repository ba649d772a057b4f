export function createDevAuthAdapters() {
  return {};
}
