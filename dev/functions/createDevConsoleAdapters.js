export function createDevConsoleAdapters() {
  return {};
}
