import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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
import { importCatalogFiles } from '../../../../scripts/catalog/importCatalogFiles.js';
import { moveJournalEntries } from '../../journal/moveJournalEntries.js';
import { resumeFollowUps } from '../followUps.js';

jest.mock('../../journal/moveJournalEntries.js', () => {
  const original = jest.requireActual('../../journal/moveJournalEntries.js');
  return { ...original, moveJournalEntries: jest.fn(original.moveJournalEntries) };
});
jest.mock('firebase-functions/logger');

let server;
let curator;
let taster;

const storeBar = (facts) => storeTestBar(server.services.firestore, facts);
const scanAsGuest = (barcode) => lookUpBarcode(createApiCaller({ apiUrl: server.apiUrl }), barcode);

beforeAll(async () => {
  server = await startEmptyApiServer();
  curator = await createTestUser({ apiUrl: server.apiUrl, isCurator: true });
});
beforeEach(async () => {
  taster = await createTestUser({ apiUrl: server.apiUrl });
});
afterAll(() => server.stop());

async function readEditableBar(barId) {
  return (await curator.call('getEditableBar', { barId })).bar;
}

async function sendBarChanges(barId, changes) {
  const { revision } = await readEditableBar(barId);
  return curator.send('updateBar', { barId, revision, changes });
}

function mergeBars(duplicate, survivor) {
  return curator.send('mergeBars', { barId: duplicate.id, survivorBarId: survivor.id });
}

function mergeMakers(duplicate, survivor) {
  return curator.send('mergeMakers', {
    makerId: duplicate.makerId,
    survivorMakerId: survivor.makerId,
  });
}

async function listTastings() {
  return (await taster.call('getJournalChanges')).tastings;
}

describe('updateBar', () => {
  it('stores every field and records it as curated', async () => {
    const { id } = await storeBar();
    const changes = {
      name: 'Edited',
      type: 'milk',
      makerName: 'Other Maker',
      cocoaPercent: 45,
      origins: [{ country: 'Peru', region: 'Piura' }],
      barcodes: [`0${createRandomBarcode()}`],
      ingredients: ['Cocoa beans', 'Milk'],
      allergenStatement: 'May contain nuts.',
      flavorNotes: ['honey'],
      nutrition: { energyKcal: 550, fat: 35.5, sugars: 40, protein: null },
      awards: [{ name: 'Harbour Awards', year: 2026, level: 'Gold' }],
      imageUrl: 'https://example.test/wrapper.jpg',
      scoreOverride: 0,
      curatedFlavorWheel: [{ tag: 'caramel', intensity: 5 }],
    };

    const { bar } = (await sendBarChanges(id, changes)).body;

    expect(bar).toMatchObject({ ...changes, score: 0, scoreSource: { kind: 'curator' } });
    expect(bar.premiumDetail.flavorWheel).toEqual(changes.curatedFlavorWheel);
    expect(bar.curatedFields).toEqual(expect.arrayContaining(Object.keys(changes)));
  });

  it('leaves omitted and unchanged fields uncurated', async () => {
    const { id, name } = await storeBar({ cocoaPercent: 70 });

    const { bar } = (await sendBarChanges(id, { name, type: 'white' })).body;

    expect(bar).toMatchObject({ cocoaPercent: 70, curatedFields: ['type'] });
  });

  it.each([
    [{ name: ' ' }, 'changes.name'],
    [{ cocoaPercent: 120 }, 'changes.cocoaPercent'],
    [{ scoreOverride: 7.5 }, 'changes.scoreOverride'],
    [{ barcodes: ['4311501062448'] }, 'changes.barcodes.0'],
    [{ imageUrl: 'javascript:alert(1)' }, 'changes.imageUrl'],
    [
      { curatedFlavorWheel: [{ tag: 'honey', intensity: 6 }] },
      'changes.curatedFlavorWheel.0.intensity',
    ],
    [{ status: 'pending' }, 'changes'],
  ])('refuses %j', async (changes, field) => {
    const { status, body } = await curator.send('updateBar', {
      barId: randomUUID(),
      revision: '1',
      changes,
    });

    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  it('refuses the URL of an upload, which belongs to a submission', async () => {
    const { id } = await storeBar();
    const { pathname } = new URL(await uploadTestPhoto(taster));

    const { body } = await sendBarChanges(id, { imageUrl: `https://example.test${pathname}` });

    expect(Object.keys(body.error.fields)).toEqual(['changes.imageUrl']);
  });

  it('refuses an edit of an outdated revision', async () => {
    const { id, revision } = await readEditableBar((await storeBar()).id);
    await sendBarChanges(id, { name: 'First' });

    const { body } = await curator.send('updateBar', {
      barId: id,
      revision,
      changes: { name: 'Second' },
    });

    expect(body.error.reason).toBe('barChanged');
    expect((await readEditableBar(id)).name).toBe('First');
  });

  it('refuses the barcode of another bar', async () => {
    const barcode = createRandomBarcode();
    const owner = await storeBar({ barcodes: [`0${barcode}`] });

    const { body } = await sendBarChanges((await storeBar()).id, { barcodes: [barcode] });

    expect(body.error).toMatchObject({ reason: 'barcodeTaken', existingBar: { id: owner.id } });
  });

  it('releases a removed barcode', async () => {
    const barcode = createRandomBarcode();
    const { id } = await storeBar({ barcodes: [`0${barcode}`] });

    await sendBarChanges(id, { barcodes: [] });

    expect((await scanAsGuest(barcode)).result).toBe('unmatched');
  });
});

describe('mergeBars', () => {
  it('moves barcodes and the facts that the survivor lacks', async () => {
    const barcode = createRandomBarcode();
    const duplicate = await storeBar({
      barcodes: [`0${barcode}`],
      cocoaPercent: 71,
      ingredients: ['Cocoa beans'],
    });
    const survivor = await storeBar({ cocoaPercent: 70 });

    await mergeBars(duplicate, survivor);

    const { bar } = await scanAsGuest(barcode);
    expect(bar).toMatchObject({ id: survivor.id, cocoaPercent: 70, ingredients: ['Cocoa beans'] });
  });

  it.each([
    ['keeps the photo that the survivor inherits', null, 200],
    ['deletes the photo that the survivor does not take', 'https://example.test/bar.jpg', 404],
  ])('%s', async (description, imageUrl, expectedStatus) => {
    const photoUrl = await uploadTestPhoto(taster);
    const submission = await submitTestBar(taster, { photoUrl });
    await curator.call('approveSubmission', createDecision(submission));

    await mergeBars({ id: submission.barId }, await storeBar({ imageUrl }));

    expect((await fetch(photoUrl, { method: 'HEAD' })).status).toBe(expectedStatus);
  });

  it('moves saved bars and keeps the notes on both bars, also one queued offline', async () => {
    const [duplicate, survivor] = [await storeBar(), await storeBar()];
    const queuedTasting = createTasting({ barId: duplicate.id, note: 'queued' });
    await taster.call('addToCollection', {
      barId: duplicate.id,
      updatedAt: queuedTasting.updatedAt,
    });
    await taster.call('saveTasting', {
      tasting: createTasting({ barId: duplicate.id, note: 'moved' }),
    });
    await taster.call('saveTasting', {
      tasting: createTasting({ barId: survivor.id, note: 'kept' }),
    });

    await mergeBars(duplicate, survivor);
    await taster.call('saveTasting', { tasting: queuedTasting });

    const { tastings, collectionItems } = await taster.call('getJournalChanges');
    expect(tastings.map(({ note }) => note).sort()).toEqual(['kept', 'moved', 'queued']);
    expect(new Set(tastings.map(({ barId }) => barId))).toEqual(new Set([survivor.id]));
    expect(collectionItems.filter(({ deletedAt }) => !deletedAt)).toMatchObject([
      { barId: survivor.id },
    ]);
  });

  it.each([
    ['the curator repeats it', mergeBars],
    ['maintenance runs', () => resumeFollowUps(server.services)],
  ])('finishes a merge that failed halfway when %s', async (description, finishMerge) => {
    const [duplicate, survivor] = [await storeBar(), await storeBar()];
    await taster.call('saveTasting', { tasting: createTasting({ barId: duplicate.id }) });
    moveJournalEntries.mockRejectedValueOnce(new Error('Deadline exceeded'));
    expect((await mergeBars(duplicate, survivor)).status).toBe(500);

    await finishMerge(duplicate, survivor);

    expect(await listTastings()).toMatchObject([{ barId: survivor.id }]);
  });

  it('refuses a merge that would form a cycle', async () => {
    const [first, second] = [await storeBar(), await storeBar()];
    await mergeBars(first, second);

    expect((await mergeBars(second, first)).status).toBe(409);
    expect((await mergeBars(second, second)).status).toBe(400);
  });
});

describe('makers', () => {
  const storeBarOfNewMaker = (facts) => storeBar({ makerName: `Maker ${randomUUID()}`, ...facts });

  it('renames a maker on its bars and resolves both names to it', async () => {
    const { id, makerId, makerName } = await storeBarOfNewMaker();

    await curator.call('updateMaker', { makerId, name: 'Renamed', country: 'Peru' });

    const expectedMaker = { makerId, makerName: 'Renamed' };
    expect(await readEditableBar(id)).toMatchObject({ ...expectedMaker, makerCountry: 'Peru' });
    expect(await submitTestBar(taster, { makerName })).toMatchObject(expectedMaker);
    expect(await submitTestBar(taster, { makerName: 'renamed' })).toMatchObject(expectedMaker);
  });

  it('refuses the name of another maker', async () => {
    const [{ makerId }, { makerName }] = [await storeBarOfNewMaker(), await storeBarOfNewMaker()];

    const { body } = await curator.send('updateMaker', { makerId, name: makerName, country: null });

    expect(body.error.reason).toBe('makerNameTaken');
  });

  it('moves the published and pending bars of a merged maker, and keeps its country', async () => {
    const duplicate = await storeBarOfNewMaker({ makerCountry: 'Peru' });
    const survivor = await storeBarOfNewMaker();
    const submission = await submitTestBar(taster, { makerId: duplicate.makerId });

    await mergeMakers(duplicate, survivor);
    await curator.call('approveSubmission', createDecision(submission));

    const bars = await Promise.all(
      [duplicate.id, survivor.id, submission.barId].map(readEditableBar),
    );
    const { makerId, makerName } = survivor;
    expect(bars).toMatchObject(Array(3).fill({ makerId, makerName, makerCountry: 'Peru' }));
  });

  it('accepts a repeated merge and refuses the reverse one', async () => {
    const [first, second] = [await storeBarOfNewMaker(), await storeBarOfNewMaker()];
    await mergeMakers(first, second);

    expect((await mergeMakers(first, second)).status).toBe(200);
    expect((await mergeMakers(second, first)).status).toBe(409);
  });
});

describe('a re-import', () => {
  const [duplicateBarcode, linkedBarcode, approvedBarcode] = Array.from(
    { length: 3 },
    createRandomBarcode,
  );
  let directory;
  let barsByName;
  let approvedBarId;

  async function importCatalog({ ingredients }) {
    const path = join(directory, 'bars.csv');
    const rows = [
      'name,maker,type,cocoa_percent,barcodes,ingredients',
      `Highland,Osprey,dark,70,,${ingredients}`,
      `Lowland,Osprey,dark,60,${duplicateBarcode},`,
      'Estuary,Osprey,dark,80,,',
      'Canyon,Kestrel,dark,75,,',
      'Meadow,Harrier,dark,65,,',
    ];
    await writeFile(path, rows.join('\n'));
    const { bars } = await importCatalogFiles(server.services, [path]);
    return Object.fromEntries(bars.map((bar) => [bar.name, bar]));
  }

  async function approveSubmission(fields) {
    const author = await createTestUser({ apiUrl: server.apiUrl });
    const decision = createDecision(await submitTestBar(author, fields));
    return (await curator.call('approveSubmission', decision)).submission.barId;
  }

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'nibnote-curation-'));
    barsByName = await importCatalog({ ingredients: '' });
    const { Highland, Lowland, Estuary, Canyon, Meadow } = barsByName;
    await sendBarChanges(Highland.id, {
      name: 'Highland Reserve',
      cocoaPercent: 72,
      scoreOverride: 91,
    });
    await mergeBars(Lowland, Estuary);
    await mergeMakers(Canyon, Highland);
    await curator.call('updateMaker', {
      makerId: Meadow.makerId,
      name: 'Hen Harrier',
      country: 'Peru',
    });
    await approveSubmission({ barId: Canyon.id, barcode: linkedBarcode });
    approvedBarId = await approveSubmission({ makerName: 'Osprey', barcode: approvedBarcode });

    await importCatalog({ ingredients: 'Cocoa beans' });
  });
  afterAll(() => rm(directory, { recursive: true }));

  it('keeps an approved bar', async () => {
    expect((await scanAsGuest(approvedBarcode)).bar.id).toBe(approvedBarId);
  });

  it('keeps an approved barcode link', async () => {
    expect((await scanAsGuest(linkedBarcode)).bar.id).toBe(barsByName.Canyon.id);
  });

  it('keeps edited fields and updates the others', async () => {
    expect(await readEditableBar(barsByName.Highland.id)).toMatchObject({
      name: 'Highland Reserve',
      cocoaPercent: 72,
      score: 91,
      ingredients: ['Cocoa beans'],
    });
  });

  it('keeps a bar merge', async () => {
    const { Lowland, Estuary } = barsByName;
    const namesakes = await server.services.firestore
      .collection('bars')
      .where('name', '==', 'Lowland')
      .get();

    expect(namesakes.docs.map((document) => document.data())).toMatchObject([
      { id: Lowland.id, mergedIntoBarId: Estuary.id },
    ]);
    expect((await scanAsGuest(duplicateBarcode)).bar.id).toBe(Estuary.id);
  });

  it('keeps a maker merge and a maker edit', async () => {
    expect((await readEditableBar(barsByName.Canyon.id)).makerName).toBe('Osprey');
    expect(await readEditableBar(barsByName.Meadow.id)).toMatchObject({
      makerName: 'Hen Harrier',
      makerCountry: 'Peru',
    });
  });
});
