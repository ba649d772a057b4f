export function createConsoleAdapters() {
  return {};
}
