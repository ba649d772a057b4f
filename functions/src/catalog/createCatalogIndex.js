import { isListedBar } from './barRepository.js';

export function createCatalogIndex(firestore) {
  return {
    async getCatalog() {
      const snapshot = await firestore.collection('bars').get();
      const bars = snapshot.docs.map((document) => document.data()).filter(isListedBar);
      return { bars, barsById: new Map(bars.map((bar) => [bar.id, bar])) };
    },
  };
}
