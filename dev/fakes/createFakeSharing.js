/** Records what would reach the share sheet. */
export function createFakeSharing() {
  const sharedItems = [];
  return {
    sharedItems,
    shareFile: async (uri, options) => sharedItems.push({ uri, ...options }),
    shareViewAsImage: async (view, options) => sharedItems.push({ view, ...options }),
  };
}
