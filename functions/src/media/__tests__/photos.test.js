import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { DAY_MS } from '../../../shared/durations.js';
import { MAX_PHOTO_BYTES } from '../../../shared/limits.js';
import { deleteUserSubmissions } from '../../submissions/deleteUserSubmissions.js';
import { deleteAbandonedPhotos } from '../photoCleanup.js';
import { stagePhotoPublication } from '../photoRepository.js';

/** In the past, so that the cleanup under test never reaches the photos of other test files. */
const UPLOAD_TIME = new Date('2020-01-01T12:00:00Z');
const ROTATE_CLOCKWISE_ORIENTATION = 6;

let server;
let owner;
let stranger;

beforeAll(async () => {
  // Without the dev entry point's validator the server runs the production one.
  server = await startApiServer({ validatePhotoUrl: undefined, getNow: () => UPLOAD_TIME });
  stranger = await createTestUser({ apiUrl: server.apiUrl });
});
beforeEach(async () => {
  owner = await createTestUser({ apiUrl: server.apiUrl });
});
afterAll(() => server.stop());

function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'brown' } });
}

async function uploadPhoto(image = createImage()) {
  const photo = (await image.jpeg().toBuffer()).toString('base64');
  return (await owner.call('uploadPhoto', { photo })).photoUrl;
}

function createRequest(photoUrl) {
  return { submissionId: randomUUID(), name: 'Sea Salt Dark', type: 'dark', photoUrl };
}

async function uploadAttachedPhoto() {
  const photoUrl = await uploadPhoto();
  await owner.call('submitBar', createRequest(photoUrl));
  return photoUrl;
}

async function uploadPublishedPhoto() {
  const { firestore } = server.services;
  const photoUrl = await uploadAttachedPhoto();
  const batch = firestore.batch();
  stagePhotoPublication(firestore, batch, photoUrl);
  await batch.commit();
  return photoUrl;
}

function fetchStatuses(...urls) {
  return Promise.all(urls.map(async (url) => (await fetch(url, { method: 'HEAD' })).status));
}

describe('uploadPhoto', () => {
  it('serves an 8000 x 6000 photo with GPS tags upright, resized and without metadata', async () => {
    const image = createImage(8000, 6000)
      .withMetadata({ orientation: ROTATE_CLOCKWISE_ORIENTATION })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } });

    const response = await fetch(await uploadPhoto(image));

    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(metadata).toMatchObject({ format: 'jpeg', width: 900, height: 1200, hasProfile: false });
    expect(metadata).not.toHaveProperty('exif');
  });

  it.each([
    ['a PNG', 400, () => createImage().png().toBuffer()],
    ['an SVG', 400, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['no bytes', 400, () => Buffer.alloc(0)],
    ['a truncated JPEG', 400, async () => (await createImage().jpeg().toBuffer()).subarray(0, 99)],
    ['one byte over the limit', 413, () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['twice the limit', 413, () => Buffer.alloc(2 * MAX_PHOTO_BYTES)],
  ])('refuses %s with %i', async (description, expectedStatus, createBytes) => {
    const photo = (await createBytes()).toString('base64');
    expect((await owner.send('uploadPhoto', { photo })).status).toBe(expectedStatus);
  });

  it('refuses a guest', async () => {
    const guest = createApiCaller({ apiUrl: server.apiUrl });
    expect((await guest.send('uploadPhoto', { photo: '' })).status).toBe(401);
  });

  it.each([
    ['a pending', uploadAttachedPhoto, 'private, max-age=3600'],
    ['a published', uploadPublishedPhoto, 'public, max-age=31536000, immutable'],
  ])('sets the cache header of %s photo', async (description, upload, expected) => {
    const { headers } = await fetch(await upload(), { method: 'HEAD' });
    expect(headers.get('Cache-Control')).toBe(expected);
  });
});

describe('the photoUrl of submitBar', () => {
  async function expectRefusal(user, photoUrl) {
    const { body } = await user.send('submitBar', createRequest(photoUrl));
    expect(Object.keys(body.error.fields)).toEqual(['photoUrl']);
  }

  it('must not be a URL of the fake MediaStore', () => expectRefusal(owner, 'fake://photos/1'));

  it('must not be on another host', async () => {
    await expectRefusal(owner, (await uploadPhoto()).replace(server.apiUrl, 'https://example.org'));
  });

  it('must not belong to another user', async () => expectRefusal(stranger, await uploadPhoto()));

  it('must not belong to another submission', async () => {
    await expectRefusal(owner, await uploadAttachedPhoto());
  });
});

describe('photo deletion', () => {
  it("removes an upload at its owner's request only", async () => {
    const [ownUrl, keptUrl] = [await uploadPhoto(), await uploadPhoto()];

    await owner.call('removePhoto', { photoUrl: ownUrl });
    await stranger.call('removePhoto', { photoUrl: keptUrl });

    expect(await fetchStatuses(ownUrl, keptUrl)).toEqual([404, 200]);
  });

  it('refuses to remove the photo of a submission', async () => {
    const photoUrl = await uploadAttachedPhoto();
    expect((await owner.send('removePhoto', { photoUrl })).status).toBe(409);
  });

  it('deletes the photo that an edit replaces', async () => {
    const request = createRequest(await uploadPhoto());
    const photoUrl = await uploadPhoto();
    await owner.call('submitBar', request);

    await owner.call('submitBar', { ...request, photoUrl });

    expect(await fetchStatuses(request.photoUrl, photoUrl)).toEqual([404, 200]);
  });

  it.each([
    [DAY_MS - 1, [200, 200]],
    [DAY_MS, [404, 200]],
  ])('after %i ms serves an abandoned and an attached photo with %j', async (ageMs, expected) => {
    const urls = [await uploadPhoto(), await uploadAttachedPhoto()];

    const getNow = () => new Date(UPLOAD_TIME.getTime() + ageMs);
    await deleteAbandonedPhotos({ ...server.services, getNow });

    expect(await fetchStatuses(...urls)).toEqual(expected);
  });

  it("deletes a deleted account's photos except the published ones", async () => {
    const urls = [await uploadPhoto(), await uploadAttachedPhoto(), await uploadPublishedPhoto()];

    await deleteUserSubmissions(server.services, owner.userId);

    expect(await fetchStatuses(...urls)).toEqual([404, 404, 200]);
  });
});
