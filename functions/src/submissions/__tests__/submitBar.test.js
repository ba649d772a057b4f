import { randomUUID } from 'node:crypto';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createRandomBarcode } from '../../../../dev/testing/createRandomBarcode.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import { MAX_DAILY_SUBMISSION_COUNT } from '../../../shared/limits.js';
import { getBarReference } from '../../catalog/barRepository.js';
import { createOrigin } from '../../catalog/catalogIds.js';
import { deleteUserSubmissions } from '../deleteUserSubmissions.js';
import { getSubmissionReference } from '../submissionRepository.js';

const NOW = new Date();
const { sambirano } = FEATURED_BARS;

let server;
let firestore;
let author;
let stranger;

beforeAll(async () => {
  server = await startApiServer({ getNow: () => NOW });
  firestore = server.services.firestore;
  stranger = await createTestUser({ apiUrl: server.apiUrl });
});
beforeEach(async () => {
  author = await createTestUser({ apiUrl: server.apiUrl });
});
afterAll(() => server.stop());

function createRequest(fields) {
  return { submissionId: randomUUID(), name: 'Sea Salt Dark', type: 'dark', ...fields };
}

function createLinkRequest(fields) {
  const barcode = createRandomBarcode();
  return { submissionId: randomUUID(), barcode, barId: sambirano.id, ...fields };
}

async function submit(request) {
  return (await author.call('submitBar', request)).submission;
}

async function listSubmissions(user = author) {
  return (await user.call('listSubmissions')).submissions;
}

function scan(user, barcode) {
  return user.call('lookupBarcode', { scanId: randomUUID(), barcode, utcOffsetMinutes: 0 });
}

function decide({ submissionId }, status) {
  return getSubmissionReference(firestore, submissionId).update({ status, reviewNote: 'A note' });
}

describe('submitBar with a new bar', () => {
  it('stores every field on the submission and on a pending bar', async () => {
    const request = createRequest({
      barcode: createRandomBarcode(),
      makerId: sambirano.makerId,
      cocoaPercent: 72,
      originIds: [sambirano.origins[0].id],
      ingredients: 'Cocoa beans, Sugar',
    });
    const facts = {
      name: 'Sea Salt Dark',
      status: 'pending',
      barcode: request.barcode,
      makerName: 'Alder & Pod',
      cocoaPercent: 72,
      origins: sambirano.origins,
      ingredients: ['Cocoa beans', 'Sugar'],
    };

    const { barId } = await submit(request);

    expect(await listSubmissions()).toMatchObject([{ id: request.submissionId, ...facts }]);
    expect((await author.call('getBar', { barId })).bar).toMatchObject(facts);
  });

  it.each([
    ['alder  & POD', { makerId: sambirano.makerId, makerName: 'Alder & Pod' }],
    [' Unlisted  Maker ', { makerId: expect.any(String), makerName: 'Unlisted Maker' }],
    ['', { makerId: null, makerName: null }],
  ])('resolves the maker name %j', async (makerName, expected) => {
    expect(await submit(createRequest({ makerName }))).toMatchObject(expected);
  });

  it('stores an origin once when it is given by id and by name', async () => {
    const origin = createOrigin('Madagascar');
    const origins = [{ country: 'madagascar' }, { country: 'Fiji', region: 'Vanua Levu' }];

    const submission = await submit(createRequest({ originIds: [origin.id], origins }));

    expect(submission.origins).toEqual([origin, createOrigin('Fiji', 'Vanua Levu')]);
  });

  it.each([
    ['name', undefined],
    ['name', ' ?! '],
    ['name', 'a'.repeat(201)],
    ['type', 'ruby'],
    ['cocoaPercent', 120],
    ['cocoaPercent', 72.5],
    ['barcode', '4311501062448'],
    ['barcode', '2012345001992'],
    ['makerId', sambirano.id],
    ['originIds', [sambirano.id]],
    ['origins', [{ country: 'Atlantis' }]],
    ['ingredients', 'a'.repeat(5001)],
    ['submissionId', '../bars/1'],
  ])('refuses an invalid %s (case %#) and stores nothing', async (field, value) => {
    const { status, body } = await author.send('submitBar', createRequest({ [field]: value }));

    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    expect(await listSubmissions()).toEqual([]);
  });

  it.each(['submitBar', 'listSubmissions'])('refuses %s from a guest', async (callName) => {
    const guest = createApiCaller({ apiUrl: server.apiUrl });
    expect((await guest.send(callName, createRequest())).status).toBe(401);
  });

  it('returns the existing bar for another form of its barcode', async () => {
    const barcode = `0${SAMPLE_BARCODES.sambirano}`;

    expect(await author.call('submitBar', createRequest({ barcode }))).toEqual({
      existingBar: expect.objectContaining({ id: sambirano.id }),
    });
    expect(await listSubmissions()).toEqual([]);
  });

  it("returns the author's pending bar for a barcode that they already submitted", async () => {
    const barcode = createRandomBarcode();
    const { barId } = await submit(createRequest({ barcode }));

    const { existingBar } = await author.call('submitBar', createRequest({ barcode }));

    expect(existingBar).toMatchObject({ id: barId, status: 'pending' });
  });

  it('refuses the request after the daily limit but still answers a retry', async () => {
    const request = createRequest();
    await submit(request);
    for (let count = 1; count < MAX_DAILY_SUBMISSION_COUNT; count += 1) {
      await submit(createRequest());
    }

    expect((await author.send('submitBar', createRequest())).status).toBe(429);
    expect((await author.send('submitBar', request)).status).toBe(200);
  });
});

describe('submitBar with a barcode link', () => {
  it('names the linked bar without changing the catalog', async () => {
    const request = createLinkRequest();

    expect(await submit(request)).toMatchObject({
      kind: 'barcodeLink',
      status: 'pending',
      barId: sambirano.id,
      name: sambirano.name,
    });
    expect((await scan(stranger, request.barcode)).result).toBe('unmatched');
  });

  it('keeps one submission when the same link is sent with another id', async () => {
    const request = createLinkRequest();
    await submit(request);
    await submit({ ...request, submissionId: randomUUID() });

    expect(await listSubmissions()).toHaveLength(1);
  });

  it("refuses another user's pending bar like an unknown one", async () => {
    const { barId } = await submit(createRequest());
    expect((await stranger.send('submitBar', createLinkRequest({ barId }))).status).toBe(404);
  });
});

describe('submitBar with a used submissionId', () => {
  it('creates one submission and one bar from parallel retries', async () => {
    const request = createRequest({ barcode: createRandomBarcode() });

    const submissions = await Promise.all([request, request, request].map(submit));

    const bars = await firestore.collection('bars').where('authorId', '==', author.userId).get();
    expect(submissions).toEqual(Array(3).fill((await listSubmissions())[0]));
    expect(bars.size).toBe(1);
  });

  it('does not reopen a rejected submission on a late retry', async () => {
    const request = createRequest();
    await submit(request);
    await decide(request, 'rejected');

    expect(await submit(request)).toMatchObject({ status: 'rejected', reviewNote: 'A note' });
  });

  it('reopens an edited rejected submission with the same bar', async () => {
    const request = createRequest();
    const { barId } = await submit(request);
    await decide(request, 'rejected');

    await submit({ ...request, name: 'Corrected' });

    expect(await listSubmissions()).toMatchObject([{ barId, status: 'pending', reviewNote: null }]);
    expect((await author.call('getBar', { barId })).bar.name).toBe('Corrected');
  });

  it.each(['approved', 'merged'])('does not edit a submission that is %s', async (status) => {
    const request = createRequest();
    await submit(request);
    await decide(request, status);

    expect(await submit({ ...request, name: 'Other' })).toMatchObject({
      name: request.name,
      status,
    });
  });

  it("neither overwrites nor reveals another user's submission", async () => {
    const request = createRequest();
    const submission = await submit(request);

    const { status, body } = await stranger.send('submitBar', { ...request, name: 'Other' });

    expect([status, Object.keys(body.error)]).toEqual([409, ['code', 'message']]);
    expect(await listSubmissions()).toEqual([submission]);
  });

  it('does not overwrite the bar that has the same id', async () => {
    const bar = await storeTestBar(firestore);

    await submit(createRequest({ submissionId: bar.id }));

    expect((await stranger.call('getBar', { barId: bar.id })).bar.name).toBe(bar.name);
  });
});

describe('a pending submission', () => {
  it('is reported to its author on a scan', async () => {
    const barcode = createRandomBarcode();
    const submission = await submit(createRequest({ barcode }));

    expect(await scan(author, barcode)).toMatchObject({ result: 'unmatched', submission });
  });

  it('is invisible to another user', async () => {
    const barcode = createRandomBarcode();
    const { barId } = await submit(createRequest({ barcode }));

    expect(await scan(stranger, barcode)).not.toHaveProperty('submission');
    expect(await listSubmissions(stranger)).toEqual([]);
    expect((await stranger.send('getBar', { barId })).status).toBe(404);
  });
});

describe('deleteUserSubmissions', () => {
  it('deletes submissions and pending bars, and keeps published bars without an author', async () => {
    const { barId } = await submit(createRequest());
    const publishedBar = await storeTestBar(firestore, { authorId: author.userId });

    await deleteUserSubmissions(server.services, author.userId);

    expect(await listSubmissions()).toEqual([]);
    expect((await getBarReference(firestore, barId).get()).exists).toBe(false);
    expect((await getBarReference(firestore, publishedBar.id).get()).get('authorId')).toBeNull();
  });
});
