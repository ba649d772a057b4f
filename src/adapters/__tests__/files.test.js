import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createFakeFiles } from '../../../dev/fakes/createFakeFiles.js';
import { files as deviceFiles } from '../files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createDeviceHarness() {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  return {
    files: deviceFiles,
    readText: (uri) => (new File(uri).exists ? new File(uri).textSync() : undefined),
    offerFile(name, text) {
      const copy = new File(Paths.cache, 'picked');
      copy.create({ overwrite: true });
      copy.write(text);
      getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
      return copy;
    },
  };
}

function createFakeHarness() {
  const files = createFakeFiles();
  return { files, readText: (uri) => files.textsByUri.get(uri), offerFile: files.offerFile };
}

describe.each([
  ['device', createDeviceHarness],
  ['fake', createFakeHarness],
])('the %s files adapter', (adapterName, createHarness) => {
  it('resolves to null when the user cancels', async () => {
    expect(await createHarness().files.pickFile({ maxBytes: 10 })).toBeNull();
  });

  it('reads the bytes of the picked file', async () => {
    const { files, offerFile } = createHarness();
    offerFile('backup.json', 'é');

    const { name, bytes } = await files.pickFile({ maxBytes: 2 });

    expect([name, ...bytes]).toEqual(['backup.json', 0xc3, 0xa9]);
  });

  it('does not read a file over maxBytes', async () => {
    const { files, offerFile } = createHarness();
    offerFile('film.mp4', 'abc');

    expect(await files.pickFile({ maxBytes: 2 })).toEqual({ name: 'film.mp4', bytes: null });
  });

  it('keeps an export until removeExports', async () => {
    const { files, readText } = createHarness();
    await files.removeExports();
    await files.writeExport('journal.csv', 'first');
    const uri = await files.writeExport('journal.csv', 'second');
    expect(readText(uri)).toBe('second');

    await files.removeExports();

    expect(readText(uri)).toBeUndefined();
  });
});

it('deletes the copy of a picked file', async () => {
  const copy = createDeviceHarness().offerFile('backup.json', '{}');

  await deviceFiles.pickFile({ maxBytes: 10 });

  expect(copy.exists).toBe(false);
});
