import { randomUUID } from 'node:crypto';

import { createRandomBarcode } from '../../../dev/testing/createRandomBarcode.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { decideSubmission } from '../../../dev/testing/decideSubmission.js';

const LIST_PATH = 'my-bars?tab=submissions';

async function submitBar(user, fields) {
  return (await user.call('submitBar', { submissionId: randomUUID(), ...fields })).submission;
}

/** Leaves the user one submission of each kind and status. */
async function seedSubmissions(user) {
  const { bars } = await user.call('searchBars', { sort: 'score', pageNumber: 4 });
  const submitDarkBar = (name, fields) =>
    submitBar(user, { name, type: 'dark', makerName: 'Harbour Cacao', ...fields });

  await decideSubmission('approveSubmission', await submitDarkBar('Tumaco', { cocoaPercent: 68 }));
  await decideSubmission('mergeSubmission', await submitDarkBar(bars[0].name), {
    survivorBarId: bars[0].id,
  });
  await decideSubmission('rejectSubmission', await submitDarkBar('Christmas Bar'), {
    reviewNote: "We couldn't find this bar. Could you add a photo of the wrapper?",
  });
  await submitBar(user, { barcode: createRandomBarcode(), barId: bars[1].id });
  await submitDarkBar('Smoked Almond', { cocoaPercent: 64, origins: [{ country: 'Ghana' }] });
}

export const scenarios = [
  {
    name: 'add-bar',
    async run({ guest, open, press, enterText, waitForText, scrollTo, controlDevice, capture }) {
      const [listedBar] = (await guest.call('searchBars', { query: 'Sambirano' })).bars;
      await open(`add-bar?barcode=${createRandomBarcode()}`, { user: await createTestUser() });
      await waitForText('Wrapper photo');
      await capture('add-bar');
      await enterText('Cocoa %', '120');
      await press('Submit');
      await scrollTo(/^Name$/);
      await capture('add-bar-errors');

      await enterText('Cocoa %', '72');
      await press('Dark', 'radio');
      await enterText('Maker', listedBar.makerName.slice(0, 4));
      await enterText('Name', 'Sambirano');
      await waitForText('Is it one of these?');
      await scrollTo(/^Maker$/);
      await capture('add-bar-matches');

      await enterText('Maker', 'Tidewater');
      await enterText('Name', 'Sea Salt');
      await press('Add origin');
      await press('Belize', 'checkbox');
      await capture('add-bar-origins');
      await press('Done');
      await enterText('Ingredients', 'Cocoa beans, cane sugar, sea salt. May contain milk.');
      await scrollTo('Wrapper photo');
      await capture('add-bar-filled');
      await press('Take photo');
      await controlDevice((nibnote) => nibnote.httpFaults.setFault('refused', 'uploadPhoto'));
      await press('Submit');
      await waitForText('Not sent yet');
      await capture('add-bar-failed');
      await scrollTo('Discard draft');
      await capture('add-bar-scrolled');

      await controlDevice((nibnote) => nibnote.network.setOnline(false));
      await press('Retry');
      await waitForText('Waiting to send');
      await capture('submissions-offline');
    },
  },
  {
    name: 'submissions',
    async run({ open, press, enterText, waitForText, scrollTo, capture }) {
      const user = await createTestUser();
      await open(LIST_PATH);
      await waitForText("Found a bar we don't know?");
      await capture('submissions-empty');
      await open(LIST_PATH, {
        user,
        beforeLaunch: (nibnote) => nibnote.httpFaults.setFault('badGateway', 'listSubmissions'),
      });
      await waitForText("Couldn't load your submissions");
      await capture('submissions-error');

      await seedSubmissions(user);
      await open(LIST_PATH);
      await waitForText('Smoked Almond');
      await capture('submissions');
      await scrollTo('Christmas Bar');
      await capture('submissions-scrolled');
      await press('Edit and send again');
      await capture('add-bar-rejected');
      await enterText('Cocoa %', '55');
      await press('Close');
      await waitForText('Continue');
      await capture('submissions-draft');

      await open(`search?unmatchedBarcode=${createRandomBarcode()}`);
      await enterText('Search bars', 'Sambirano');
      await waitForText('This is my bar');
      await capture('submissions-search');
    },
  },
];
