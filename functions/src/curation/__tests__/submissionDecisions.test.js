import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createRandomBarcode } from '../../../../dev/testing/createRandomBarcode.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { lookUpBarcode } from '../../../../dev/testing/lookUpBarcode.js';
import { startEmptyApiServer } from '../../../../dev/testing/startEmptyApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import {
  createDecision,
  submitTestBar,
  uploadTestPhoto,
} from '../../../../dev/testing/submitTestBar.js';
import { waitUntil } from '../../../../dev/testing/waitUntil.js';

let server;
let firestore;
let curator;
let otherCurator;
let author;

const createUser = (options) => createTestUser({ apiUrl: server.apiUrl, ...options });
const scanAsGuest = (barcode) => lookUpBarcode(createApiCaller({ apiUrl: server.apiUrl }), barcode);

beforeAll(async () => {
  server = await startEmptyApiServer();
  firestore = server.services.firestore;
  curator = await createUser({ isCurator: true });
  otherCurator = await createUser({ isCurator: true });
});
beforeEach(async () => {
  author = await createUser();
});
afterAll(() => server.stop());

async function readAuthorSubmission() {
  return (await author.call('listSubmissions')).submissions[0];
}

async function countPublishedBars(barcode) {
  const { size } = await firestore
    .collection('bars')
    .where('barcodes', 'array-contains', `0${barcode}`)
    .where('status', '==', 'published')
    .get();
  return size;
}

describe('the review queue', () => {
  it('lists pending submissions oldest first', async () => {
    const first = await submitTestBar(author);
    const rejected = await submitTestBar(author);
    const last = await submitTestBar(author);
    await curator.call('rejectSubmission', createDecision(rejected, { reviewNote: 'No' }));

    const { submissions } = await curator.call('listPendingSubmissions');

    expect(submissions.slice(-2).map(({ id }) => id)).toEqual([first.id, last.id]);
  });

  it('lists the owner of the barcode, then similar bars, as likely duplicates', async () => {
    const barcode = createRandomBarcode();
    const facts = { name: 'Quillon Ridge', makerName: 'Fenwick Mill' };
    const submission = await submitTestBar(author, { ...facts, barcode });
    const similarBar = await storeTestBar(firestore, facts);
    const barcodeOwner = await storeTestBar(firestore, { barcodes: [`0${barcode}`] });

    await waitUntil(async () => {
      const review = await curator.call('getSubmissionReview', { submissionId: submission.id });
      expect(review.duplicates.map(({ id }) => id)).toEqual([barcodeOwner.id, similarBar.id]);
    });
  });
});

describe('approveSubmission', () => {
  it('publishes the pending bar with the changes of the curator', async () => {
    const barcode = createRandomBarcode();
    const submission = await submitTestBar(author, { barcode, name: 'see salt', cocoaPercent: 7 });
    const changes = { name: 'Sea Salt', cocoaPercent: 70, makerName: 'Tide House' };

    await curator.call('approveSubmission', createDecision(submission, { changes }));

    const { bar } = await scanAsGuest(barcode);
    expect(bar).toMatchObject({ ...changes, id: submission.barId, status: 'published' });
    expect(await readAuthorSubmission()).toMatchObject({ ...changes, status: 'approved' });
  });

  it('keeps the bar and its photo after the author deletes the account', async () => {
    const barcode = createRandomBarcode();
    const photoUrl = await uploadTestPhoto(author);
    const submission = await submitTestBar(author, { barcode, photoUrl });
    await curator.call('approveSubmission', createDecision(submission));

    await author.call('deleteAccount');

    expect((await scanAsGuest(barcode)).bar.imageUrl).toBe(photoUrl);
    expect((await fetch(photoUrl)).status).toBe(200);
  });

  it('deletes a photo that the curator does not publish', async () => {
    const photoUrl = await uploadTestPhoto(author);
    const submission = await submitTestBar(author, { photoUrl });

    await curator.call(
      'approveSubmission',
      createDecision(submission, { changes: { imageUrl: null } }),
    );

    expect((await fetch(photoUrl)).status).toBe(404);
    expect((await readAuthorSubmission()).photoUrl).toBeNull();
  });

  it('adds the barcode of a link to the bar that replaced its target', async () => {
    const barcode = createRandomBarcode();
    const [target, survivor] = [await storeTestBar(firestore), await storeTestBar(firestore)];
    const submission = await submitTestBar(author, { barcode, barId: target.id });
    await curator.call('mergeBars', { barId: target.id, survivorBarId: survivor.id });

    await curator.call('approveSubmission', createDecision(submission));

    expect((await scanAsGuest(barcode)).bar.id).toBe(survivor.id);
  });

  it('refuses a version that the author has replaced', async () => {
    const submission = await submitTestBar(author);
    await submitTestBar(author, { submissionId: submission.id, name: 'Unreviewed' });

    const { status, body } = await curator.send('approveSubmission', createDecision(submission));

    expect([status, body.error.reason]).toEqual([409, 'submissionChanged']);
    expect((await readAuthorSubmission()).status).toBe('pending');
  });
});

describe('concurrent decisions', () => {
  it('publishes one bar when two curators approve one submission', async () => {
    const barcode = createRandomBarcode();
    const decision = createDecision(await submitTestBar(author, { barcode }));

    const responses = await Promise.all(
      [curator, otherCurator].map((caller) => caller.send('approveSubmission', decision)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await countPublishedBars(barcode)).toBe(1);
  });

  it('applies one decision when an approval races a rejection', async () => {
    const barcode = createRandomBarcode();
    const decision = createDecision(await submitTestBar(author, { barcode }));

    const [approval, rejection] = await Promise.all([
      curator.send('approveSubmission', decision),
      otherCurator.send('rejectSubmission', { ...decision, reviewNote: 'No' }),
    ]);

    const isApproved = approval.status === 200;
    expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
    expect((await readAuthorSubmission()).status).toBe(isApproved ? 'approved' : 'rejected');
    expect(await countPublishedBars(barcode)).toBe(isApproved ? 1 : 0);
  });

  it('publishes one bar when two curators approve two submissions of one barcode', async () => {
    const barcode = createRandomBarcode();
    const first = await submitTestBar(author, { barcode });
    const second = await submitTestBar(await createUser(), { barcode });

    const responses = await Promise.all([
      curator.send('approveSubmission', createDecision(first)),
      otherCurator.send('approveSubmission', createDecision(second)),
    ]);

    const [approval, refusal] = responses.sort((one, other) => one.status - other.status);
    const { barId } = approval.body.submission;
    expect(refusal.body.error).toMatchObject({
      reason: 'barcodeTaken',
      existingBar: { id: barId },
    });
    expect(await countPublishedBars(barcode)).toBe(1);
    expect((await scanAsGuest(barcode)).bar.id).toBe(barId);
  });
});

describe('rejectSubmission', () => {
  it('shows the note to the author, deletes the photo and keeps the tasting', async () => {
    const photoUrl = await uploadTestPhoto(author);
    const submission = await submitTestBar(author, { photoUrl });
    const tasting = createTasting({ barId: submission.barId });
    await author.call('saveTasting', { tasting });

    await curator.call('rejectSubmission', createDecision(submission, { reviewNote: 'Blurred' }));

    expect(await readAuthorSubmission()).toMatchObject({
      status: 'rejected',
      reviewNote: 'Blurred',
      photoUrl: null,
    });
    expect((await fetch(photoUrl)).status).toBe(404);
    expect((await author.call('getJournalChanges')).tastings).toEqual([tasting]);
  });

  it('requires a note', async () => {
    const decision = createDecision(await submitTestBar(author), { reviewNote: '  ' });

    const { body } = await curator.send('rejectSubmission', decision);

    expect(body.error.fields).toHaveProperty('reviewNote');
  });
});

describe('mergeSubmission', () => {
  it('moves the barcode, the missing facts and the tasting to the survivor', async () => {
    const barcode = createRandomBarcode();
    const survivor = await storeTestBar(firestore, { name: 'Survivor', cocoaPercent: 70 });
    const photoUrl = await uploadTestPhoto(author);
    const submission = await submitTestBar(author, { barcode, photoUrl, cocoaPercent: 99 });
    await author.call('saveTasting', {
      tasting: createTasting({ barId: submission.barId, note: 'Plum' }),
    });

    await curator.call(
      'mergeSubmission',
      createDecision(submission, { survivorBarId: survivor.id }),
    );

    const { bar } = await scanAsGuest(barcode);
    expect(bar).toMatchObject({
      id: survivor.id,
      name: 'Survivor',
      cocoaPercent: 70,
      imageUrl: photoUrl,
    });
    expect(await readAuthorSubmission()).toMatchObject({
      status: 'merged',
      mergedBarId: survivor.id,
    });
    const { tastings } = await author.call('getJournalChanges');
    expect(tastings).toMatchObject([{ barId: survivor.id, note: 'Plum' }]);
  });

  it('links a barcode to another bar than the one that the author chose', async () => {
    const barcode = createRandomBarcode();
    const [chosenBar, correctBar] = [await storeTestBar(firestore), await storeTestBar(firestore)];
    const submission = await submitTestBar(author, { barcode, barId: chosenBar.id });

    await curator.call(
      'mergeSubmission',
      createDecision(submission, { survivorBarId: correctBar.id }),
    );

    expect((await scanAsGuest(barcode)).bar.id).toBe(correctBar.id);
    expect((await author.call('getBar', { barId: chosenBar.id })).bar.id).toBe(chosenBar.id);
  });

  it('succeeds when it is repeated', async () => {
    const survivor = await storeTestBar(firestore);
    const decision = createDecision(await submitTestBar(author), { survivorBarId: survivor.id });
    const response = await curator.call('mergeSubmission', decision);

    expect(await curator.call('mergeSubmission', decision)).toEqual(response);
  });

  it('refuses a pending bar as the survivor', async () => {
    const submission = await submitTestBar(author);
    const decision = createDecision(submission, { survivorBarId: submission.barId });

    const { status, body } = await curator.send('mergeSubmission', decision);

    expect([status, body.error.reason]).toEqual([409, 'barUnlisted']);
  });
});
