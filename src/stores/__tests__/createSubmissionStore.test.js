import { signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { SAMPLE_PHOTO_URI } from '../../../dev/fakes/samplePhoto.js';
import { FEATURED_BARS } from '../../../dev/sampleCatalog/featuredBars.js';
import { SAMPLE_BARCODES } from '../../../dev/sampleCatalog/sampleBarcodes.js';
import { createRandomBarcode } from '../../../dev/testing/createRandomBarcode.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createTestServices } from '../../../dev/testing/createTestServices.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { EMPTY_BAR_FORM_VALUES } from '../../domain/barFormValues.js';
import { createRuntime } from '../createRuntime.js';

const VALUES = {
  ...EMPTY_BAR_FORM_VALUES,
  name: 'Sea Salt',
  type: 'dark',
  origins: [{ country: 'Peru', region: null }],
  photoUri: SAMPLE_PHOTO_URI,
};

let device;
let user;
let runtime;
let draftId;

beforeEach(async () => {
  [device, user] = await Promise.all([createTestDevice(), createTestUser()]);
  draftId = device.createUuid();
});
afterEach(() => runtime.stop());

/** Closes the running app, if any, and launches it on the same device. */
async function launch(signedInUser) {
  runtime?.stop();
  runtime = await createRuntime(await createTestServices(device, signedInUser));
}

const getState = () => runtime.stores.submission.getState();
const signIn = ({ email, password }) =>
  signInWithEmailAndPassword(runtime.services.auth, email, password);
const listServerSubmissions = async () => (await user.call('listSubmissions')).submissions;
const listStoredKeys = () =>
  [...device.keyValueStorage.values.keys()].filter((key) => key.includes(draftId));
const fetchStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;
const waitForEmptyQueue = () => waitUntil(() => expect(getState().drafts).toEqual({}));

describe('a draft', () => {
  it("moves from the guest to the account that signs in, and never to another's", async () => {
    await launch();
    await getState().saveDraft(draftId, VALUES);
    await launch();

    await signIn(user);
    await signOut(runtime.services.auth);
    await launch(await createTestUser());
    expect(getState().drafts).toEqual({});

    await signIn(user);
    await waitUntil(() => expect(getState().drafts[draftId]?.values).toEqual(VALUES));
  });

  it('is reported as unsaved while the storage is full, and is then saved with its photo', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await launch(user);
    device.keyValueStorage.isFull = true;
    await getState().saveDraft(draftId, VALUES);
    expect(getState().unsavedIds).toEqual([draftId]);

    device.keyValueStorage.isFull = false;
    await getState().saveDraft(draftId, { ...VALUES, name: 'Edited' });
    await launch();

    expect(getState().drafts[draftId].values).toEqual({ ...VALUES, name: 'Edited' });
    warn.mockRestore();
  });

  it("leaves the guest's storage on a later save if the storage was full at sign-in", async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await launch();
    await getState().saveDraft(draftId, VALUES);
    device.keyValueStorage.isFull = true;
    await signIn(user);
    await waitUntil(() => expect(getState().unsavedIds).toEqual([draftId]));

    device.keyValueStorage.isFull = false;
    await getState().saveDraft(draftId, VALUES);

    expect(listStoredKeys().filter((key) => key.includes('/guest/'))).toEqual([]);
    warn.mockRestore();
  });

  it('removes its records and its upload when it is discarded', async () => {
    await launch(user);
    device.httpFaults.setFault('refused', 'submitBar');
    await getState().submitDraft(draftId, VALUES);
    const { photoUrl } = getState().drafts[draftId];

    await getState().discardDraft(draftId);

    expect(listStoredKeys()).toEqual([]);
    await waitUntil(async () => expect(await fetchStatus(photoUrl)).toBe(404));
  });
});

describe('the submission queue', () => {
  it('sends a bar and a link from an offline session after a restart and a reconnect', async () => {
    const { bar } = await user.call('getBar', { barId: FEATURED_BARS.piura.id });
    await launch(user);
    device.network.setOnline(false);
    await getState().submitDraft(draftId, VALUES);
    await getState().linkBarcode(bar, createRandomBarcode());
    await launch();

    device.network.setOnline(true);
    await waitForEmptyQueue();

    expect(await listServerSubmissions()).toMatchObject([
      { kind: 'barcodeLink', barId: bar.id },
      { id: draftId, origins: [{ country: 'Peru' }], photoUrl: expect.any(String) },
    ]);
    await waitUntil(() => expect(listStoredKeys()).toEqual([]));
  });

  it('creates one submission and one upload when the response is lost', async () => {
    await launch(user);
    device.httpFaults.setFault('lostResponse', 'submitBar');
    await getState().submitDraft(draftId, VALUES);
    device.httpFaults.setFault(null, 'submitBar');

    await launch();
    await waitForEmptyQueue();

    expect(await listServerSubmissions()).toHaveLength(1);
    expect(device.httpFaults.listInputs('uploadPhoto')).toHaveLength(1);
  });

  it('uploads the photo again when the server has deleted the first upload', async () => {
    await launch(user);
    device.httpFaults.setFault('refused', 'submitBar');
    await getState().submitDraft(draftId, VALUES);
    await user.call('removePhoto', { photoUrl: getState().drafts[draftId].photoUrl });
    device.httpFaults.setFault(null, 'submitBar');

    const { submission } = await getState().submitDraft(draftId, VALUES);

    expect(await fetchStatus(submission.photoUrl)).toBe(200);
  });

  it('keeps a refused draft and sends the next one', async () => {
    await launch(user);
    device.network.setOnline(false);
    const values = { ...VALUES, photoUri: null };
    await getState().submitDraft(draftId, { ...values, barcode: SAMPLE_BARCODES.piura });
    await getState().submitDraft(device.createUuid(), values);

    device.network.setOnline(true);

    await waitUntil(() => expect(Object.keys(getState().drafts)).toEqual([draftId]));
    expect(getState().drafts[draftId]).toMatchObject({
      isQueued: false,
      failure: { existingBar: { id: FEATURED_BARS.piura.id } },
    });
  });

  it.each([
    ['open in the form', () => getState().holdDraft(draftId)],
    ['edited after Submit', () => getState().saveDraft(draftId, { ...VALUES, name: '' })],
  ])('does not send a draft that is %s', async (description, interrupt) => {
    await launch(user);
    device.network.setOnline(false);
    await getState().submitDraft(draftId, VALUES);
    await interrupt();

    device.network.setOnline(true);
    await getState().sendQueuedDrafts();

    expect(await listServerSubmissions()).toEqual([]);
  });
});
