export function createDevMediaAdapters() {
  return {};
}
