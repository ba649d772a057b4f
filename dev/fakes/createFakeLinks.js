import { createEmitter } from './createEmitter.js';

export function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const links = {
    initialUrl: null,
    openedUrls: [],
    openUrl: async (url) => links.openedUrls.push(url),
    openSettings: async () => links.openedUrls.push('app-settings:'),
    getInitialUrl: async () => links.initialUrl,
    subscribe,
    receiveUrl: emit,
  };
  return links;
}
