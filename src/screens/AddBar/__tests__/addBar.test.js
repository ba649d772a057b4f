import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeMediaStore } from '../../../../dev/fakes/createFakeMediaStore.js';
import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createRandomBarcode } from '../../../../dev/testing/createRandomBarcode.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { decideSubmission } from '../../../../dev/testing/decideSubmission.js';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { scanBarcode } from '../../../../dev/testing/scanBarcode.js';
import { signInThroughPrompt } from '../../../../dev/testing/signInThroughPrompt.js';

const BAR_NAME = 'Quillon Reserve';
const SUBMISSIONS_PATH = 'my-bars?tab=submissions';

let user;
let barcode;

beforeEach(async () => {
  user = await createTestUser();
  barcode = createRandomBarcode();
});

function openForm(options) {
  return renderApp({ user, path: `add-bar?barcode=${barcode}`, ...options });
}

async function fillRequiredFields() {
  await enterText('Name', BAR_NAME);
  await pressControl('Dark', 'radio');
}

async function listSubmissions() {
  return (await user.call('listSubmissions')).submissions;
}

function listDraftKeys(device) {
  return [...device.keyValueStorage.values.keys()].filter((key) => key.includes('Drafts/'));
}

async function submitThroughApi(device) {
  const request = { submissionId: device.createUuid(), name: BAR_NAME, type: 'dark', barcode };
  return (await user.call('submitBar', request)).submission;
}

describe('Add bar', () => {
  it('acceptance check 5: an unknown barcode becomes a pending submission', async () => {
    const { device } = await renderApp({ user, path: 'scan' });
    await scanBarcode(device, barcode);
    await pressControl('Add this bar');
    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(barcode);
    await fillRequiredFields();
    await enterText('Cocoa %', '72');
    await pressControl('Submit');

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Submissions', selected: true })).toBeOnTheScreen();
    expect(screen.getByText(BAR_NAME)).toBeOnTheScreen();
    expect(await listSubmissions()).toMatchObject([
      { status: 'pending', name: BAR_NAME, type: 'dark', cocoaPercent: 72, barcode },
    ]);
  });

  it('acceptance check 6: cocoa 120 shows a range error', async () => {
    const { device } = await openForm();
    await fillRequiredFields();
    await enterText('Cocoa %', '120');
    await pressControl('Submit');

    expect(await screen.findByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('submitBar')).toEqual([]);
  });

  it('validates a misread barcode and sends the corrected one', async () => {
    await openForm({ path: 'add-bar?barcode=4311501062448' });
    await fillRequiredFields();
    await pressControl('Submit');
    await screen.findByText("That isn't a valid barcode. Check each digit.");

    await enterText('Barcode', barcode);
    await pressControl('Submit');

    await screen.findByText('Pending review');
    expect(await listSubmissions()).toMatchObject([{ barcode }]);
  });

  it('shows the existing bar for a duplicate barcode', async () => {
    await openForm({ path: `add-bar?barcode=0${SAMPLE_BARCODES.piura}` });
    await fillRequiredFields();
    await pressControl('Submit');
    await screen.findByText(/already in the catalog: Piura Blanco by Casa Lumbre/);
    await pressControl('Open bar');

    expect(await screen.findByRole('heading', { name: 'Piura Blanco' })).toBeOnTheScreen();
  });

  it('keeps every field after a failed upload, and a retry creates one submission', async () => {
    const mediaStore = Object.assign(createFakeMediaStore(), { isFailing: true });
    await openForm({ device: await createTestDevice({ createMediaStore: () => mediaStore }) });
    await fillRequiredFields();
    await enterText('Maker', 'lumb');
    await pressControl('Casa Lumbre');
    await enterText('Cocoa %', '72%');
    await pressControl('Add origin');
    await pressControl('Belize', 'checkbox');
    await pressControl('Done');
    await enterText('Ingredients', 'Cocoa beans, Sugar');
    await pressControl('Take photo');
    await screen.findByText('Remove photo');
    await pressControl('Submit');
    await screen.findByText(/^Not sent yet/);

    mediaStore.isFailing = false;
    await pressControl('Retry');

    await screen.findByText('Pending review');
    expect(await listSubmissions()).toMatchObject([
      {
        name: BAR_NAME,
        barcode,
        makerId: FEATURED_BARS.piura.makerId,
        cocoaPercent: 72,
        origins: [{ country: 'Belize' }],
        ingredients: ['Cocoa beans', 'Sugar'],
        photoUrl: [...mediaStore.files.keys()][0],
      },
    ]);
  });

  it('disables Submit until the picked photo is resized', async () => {
    const { device } = await openForm();
    jest.spyOn(device.imagePicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));

    await pressControl('Choose photo');

    expect(screen.getByLabelText('Submit')).toBeDisabled();
  });

  it("restores a guest's draft after a restart and sends it after sign-in", async () => {
    const { restart } = await openForm({ user: undefined });
    await fillRequiredFields();
    await restart({ path: `add-bar?barcode=${barcode}` });
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(BAR_NAME);

    await pressControl('Submit');
    await signInThroughPrompt(user);

    await screen.findByText('Pending review');
    expect(await listSubmissions()).toMatchObject([{ name: BAR_NAME, type: 'dark' }]);
  });

  it('queues the bar while offline and sends it on reconnect', async () => {
    const { device } = await openForm();
    act(() => device.network.setOnline(false));
    await fillRequiredFields();
    await pressControl('Submit');
    await screen.findByText('Waiting to send');

    act(() => device.network.setOnline(true));

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
  });

  it('asks before closing when the draft cannot be stored', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { device } = await openForm();
    device.keyValueStorage.isFull = true;
    await enterText('Name', BAR_NAME);
    await screen.findByText(/storage is full/);

    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    device.keyValueStorage.isFull = false;
    warn.mockRestore();
  });

  it('creates no draft when an untouched form is validated and closed', async () => {
    const { device } = await openForm();
    await pressControl('Submit');
    await screen.findByText('Choose a type.');

    await pressControl('Close');

    await screen.findByRole('heading', { name: 'Nibnote' });
    expect(listDraftKeys(device)).toEqual([]);
  });

  it('lists the draft of a closed form until it is discarded', async () => {
    const { device } = await renderApp({ user, path: SUBMISSIONS_PATH });
    await pressControl('Add a bar');
    await enterText('Name', BAR_NAME);
    await pressControl('Close');
    await screen.findByText('Continue');

    await pressControl('Discard draft');
    await pressControl('Discard');

    await screen.findByText("Found a bar we don't know?");
    expect(listDraftKeys(device)).toEqual([]);
  });
});

describe('This is my bar', () => {
  async function expectLinkOnPress({ id, name }) {
    const [bestMatch] = await screen.findAllByRole('button', { name: `This is my bar: ${name}` });
    fireEvent.press(bestMatch);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    expect(await listSubmissions()).toMatchObject([{ kind: 'barcodeLink', barcode, barId: id }]);
  }

  it('links the barcode from the form, and drops the draft', async () => {
    const { device } = await openForm();
    await enterText('Maker', 'Casa Lumbre');
    await enterText('Name', 'Piura Blanco');

    await expectLinkOnPress(FEATURED_BARS.piura);
    expect(listDraftKeys(device)).toEqual([]);
  });

  it('links the barcode from a search by name after a failed scan', async () => {
    const { device } = await renderApp({ user, path: 'scan' });
    await scanBarcode(device, barcode);
    await pressControl('Search by name');
    await enterText('Search bars', 'Casa Lumbre Piura Blanco');

    await expectLinkOnPress(FEATURED_BARS.piura);
  });

  it('links the barcode from a wrapper photo', async () => {
    await renderApp({ user, path: `wrapper-photo?unmatchedBarcode=${barcode}` });
    await pressControl('Take photo');

    await expectLinkOnPress(FEATURED_BARS.sambirano);
  });
});

describe('a sent submission', () => {
  it('is reported as in review on a rescan, and its bar can be rated', async () => {
    const { device } = await renderApp({ user, path: 'scan' });
    await submitThroughApi(device);
    await scanBarcode(device, barcode);
    await screen.findByText('Your submission is in review');
    await pressControl('Open bar');

    expect(await screen.findByRole('heading', { name: BAR_NAME })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rate and note' })).toBeEnabled();
  });

  it('shows the review note of a rejection, and can be edited and sent again', async () => {
    const device = await createTestDevice();
    const submission = await submitThroughApi(device);
    await decideSubmission('rejectSubmission', submission, { reviewNote: 'Add the percentage.' });
    await renderApp({ device, user, path: SUBMISSIONS_PATH });
    await screen.findByText('Add the percentage.');

    await pressControl('Edit and send again');
    await enterText('Cocoa %', '65');
    await pressControl('Submit');

    await screen.findByText('Pending review');
    expect(await listSubmissions()).toMatchObject([
      { id: submission.id, barId: submission.barId, name: BAR_NAME, cocoaPercent: 65 },
    ]);
  });

  it('says that an edit came after the approval', async () => {
    const device = await createTestDevice();
    const submission = await submitThroughApi(device);
    await decideSubmission('rejectSubmission', submission, { reviewNote: 'Add the percentage.' });
    await renderApp({ device, user, path: SUBMISSIONS_PATH });
    await pressControl('Edit and send again');
    const request = { submissionId: submission.id, name: device.createUuid(), type: 'milk' };
    const { submission: resent } = await user.call('submitBar', request);
    await decideSubmission('approveSubmission', resent);

    await pressControl('Submit');

    await waitFor(() => expect(device.snackbar.getMessage().text).toMatch(/can't be changed/));
  });

  it('opens the bar that it was merged into', async () => {
    const device = await createTestDevice();
    const { bars } = await user.call('searchBars', { sort: 'score', pageNumber: 3 });
    const submission = await submitThroughApi(device);
    await decideSubmission('mergeSubmission', submission, { survivorBarId: bars[0].id });
    await renderApp({ device, user, path: SUBMISSIONS_PATH });

    await pressControl(/Merged/);

    expect(await screen.findByRole('heading', { name: bars[0].name })).toBeOnTheScreen();
  });
});
