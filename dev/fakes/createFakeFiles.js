/** Keeps exports in `textsByUri`. The picker returns the text given to `offerFile`, or cancels. */
export function createFakeFiles() {
  const textsByUri = new Map();
  let offeredFile = null;

  return {
    textsByUri,
    offerFile(name, text) {
      offeredFile = { name, bytes: new TextEncoder().encode(text) };
    },
    async pickFile({ maxBytes }) {
      if (!offeredFile) return null;
      return offeredFile.bytes.length > maxBytes ? { ...offeredFile, bytes: null } : offeredFile;
    },
    async writeExport(name, text) {
      const uri = `fake://exports/${name}`;
      textsByUri.set(uri, text);
      return uri;
    },
    removeExports: async () => textsByUri.clear(),
  };
}
