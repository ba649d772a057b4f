export function createDevConsoleAdapters() {
  // The Auth emulator accepts any key.
  return { consoleConfig: { firebaseApiKey: 'demo-key' } };
}
