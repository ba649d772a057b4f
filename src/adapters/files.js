import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/**
 * - `pickFile({ maxBytes })` resolves to `{ name, bytes }`, or to null if the user cancels.
 *   `bytes` is null for a larger file, which is not read.
 * - `writeExport(name, text)` resolves to the URI of a file in the app's private cache.
 * - `removeExports()` deletes those files.
 */
export const files = {
  async pickFile({ maxBytes }) {
    // There is no type filter: Android providers report JSON under several MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    try {
      return { name: assets[0].name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },

  async writeExport(name, text) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  },

  async removeExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
