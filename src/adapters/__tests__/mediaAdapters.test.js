import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getBackendUrls } from '../../../dev/backend/addresses.js';
import { createFakeImagePicker } from '../../../dev/fakes/createFakeImagePicker.js';
import { createFakeMediaStore } from '../../../dev/fakes/createFakeMediaStore.js';
import { SAMPLE_PHOTO_URI } from '../../../dev/fakes/samplePhoto.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { createApiClient } from '../../data/createApiClient.js';
import { createHttpClient } from '../createHttpClient.js';
import { createMediaStore } from '../createMediaStore.js';
import { imagePicker } from '../imagePicker.js';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const pickedFile = new File(Paths.cache, 'IMG_1.heic');
const savedFile = new File(Paths.cache, 'resized.jpg');

/** Imitates a photo of `size`. Its saved "base64" lists the operations that produced it. */
function mockPhoto(size) {
  ImageManipulator.manipulate.mockImplementation(() => {
    const operations = {};
    const context = {
      resize(resize) {
        Object.assign(operations, { resize });
        return context;
      },
      renderAsync: async () => ({
        ...size,
        async saveAsync({ format }) {
          savedFile.write('JPEG');
          return { uri: savedFile.uri, base64: JSON.stringify({ ...operations, format }) };
        },
        release() {},
      }),
      release() {},
    };
    return context;
  });
}

function createRealPicker(status, size = { width: 8000, height: 6000 }) {
  const result =
    status === 'picked'
      ? { canceled: false, assets: [{ uri: pickedFile.uri, exif: { GPSLatitude: 51.5 } }] }
      : { canceled: true, assets: null };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: status !== 'denied' });
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  pickedFile.write('HEIC');
  mockPhoto(size);
  return imagePicker;
}

describe.each([
  ['real', createRealPicker],
  ['fake', (status) => Object.assign(createFakeImagePicker(), { status })],
])('the %s image picker', (name, createPicker) => {
  it.each(['camera', 'library'])('returns a JPEG data URI from the %s', async (source) => {
    expect(await createPicker('picked').pickPhoto(source)).toEqual({
      status: 'picked',
      uri: expect.stringMatching(/^data:image\/jpeg;base64,./),
    });
  });

  it.each(['cancelled', 'denied'])('reports %s', async (status) => {
    expect(await createPicker(status).pickPhoto('camera')).toEqual({ status });
  });
});

describe('the real image picker with a HEIC photo that has GPS tags', () => {
  it.each([
    [8000, 6000, { width: 1200 }],
    [6000, 8000, { height: 1200 }],
    [640, 480, { width: 640 }],
  ])('returns only a re-encoded JPEG of %i x %i, resized to %j', async (width, height, resize) => {
    expect(await createRealPicker('picked', { width, height }).pickPhoto('library')).toEqual({
      status: 'picked',
      uri: `data:image/jpeg;base64,${JSON.stringify({ resize, format: 'jpeg' })}`,
    });
  });

  it('leaves no copy of the photo in the cache', async () => {
    await createRealPicker('picked').pickPhoto('library');

    expect([pickedFile.exists, savedFile.exists]).toEqual([false, false]);
  });
});

async function setUpRealMediaStore() {
  const { userId, idToken, deviceId } = await createTestUser();
  const api = createApiClient({
    http: createHttpClient(getBackendUrls().apiUrl),
    deviceId,
    isOnline: () => true,
    getCredentials: async () => ({ userId, idToken }),
  });
  const isStored = async (url) => (await fetch(url, { method: 'HEAD' })).ok;
  return { mediaStore: createMediaStore({ api }), isStored };
}

async function setUpFakeMediaStore() {
  const mediaStore = createFakeMediaStore();
  return { mediaStore, isStored: async (url) => mediaStore.files.has(url) };
}

describe.each([
  ['real', setUpRealMediaStore],
  ['fake', setUpFakeMediaStore],
])('the %s MediaStore', (name, setUp) => {
  it('stores each upload under its own URL until it is removed', async () => {
    const { mediaStore, isStored } = await setUp();
    const removedUrl = await mediaStore.upload(SAMPLE_PHOTO_URI);
    const keptUrl = await mediaStore.upload(SAMPLE_PHOTO_URI);

    await mediaStore.remove(removedUrl);

    expect([await isStored(removedUrl), await isStored(keptUrl)]).toEqual([false, true]);
  });

  it('removes a photo that is already gone', async () => {
    const { mediaStore } = await setUp();
    const url = await mediaStore.upload(SAMPLE_PHOTO_URI);
    await mediaStore.remove(url);

    await expect(mediaStore.remove(url)).resolves.toBeUndefined();
  });
});
