import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { createApiCaller } from '../../../dev/testing/createApiCaller.js';
import { createTasting } from '../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { describeWithRealCatalog } from '../../../dev/testing/describeWithRealCatalog.js';
import { startEmptyApiServer } from '../../../dev/testing/startEmptyApiServer.js';
import { storeTestBar } from '../../../dev/testing/storeTestBar.js';
import {
  getBarcodeReference,
  getBarReference,
  readBar,
  stageBarWrite,
} from '../../../functions/src/catalog/barRepository.js';
import { buildBar } from '../../../functions/src/catalog/buildBar.js';
import { getMakerReference } from '../../../functions/src/catalog/makerRepository.js';
import { getRecordCollection } from '../../../functions/src/journal/journalRepository.js';
import { importCatalogFiles } from '../importCatalogFiles.js';
import {
  createCatalogFiles,
  createCuratorRow,
  createGtin,
  createLinkRow,
  createProductRow,
  createReviewRow,
} from './createCatalogFiles.js';

const NO_CHANGES = { createdCount: 0, updatedCount: 0, mergedCount: 0 };
const { writeRows } = createCatalogFiles();
let server;
let firestore;

async function startEmptyServer() {
  server = await startEmptyApiServer();
  firestore = server.services.firestore;
}

async function importRows(...rows) {
  return importCatalogFiles(server.services, [await writeRows(...rows)]);
}

async function readBarIdByGtin(gtin) {
  return (await getBarcodeReference(firestore, gtin).get()).get('barId');
}

/** Stores `facts` as the console does. */
async function editBar(previousBar, facts, curatedFields = Object.keys(facts)) {
  const batch = firestore.batch();
  stageBarWrite(firestore, batch, {
    bar: buildBar({ ...previousBar, ...facts, curatedFields }),
    previousBar,
  });
  await batch.commit();
}

describe('importCatalogFiles', () => {
  beforeEach(startEmptyServer);
  afterEach(() => server.stop());

  it('writes nothing on a second run', async () => {
    const { bars } = await importRows(createProductRow());
    const readUpdateTime = async () =>
      (await getBarReference(firestore, bars[0].id).get()).updateTime;
    const updateTime = await readUpdateTime();

    expect(await importRows(createProductRow())).toMatchObject(NO_CHANGES);
    expect(await readUpdateTime()).toEqual(updateTime);
  });

  it('keeps the id when a newer export renames a bar and respells its maker', async () => {
    const {
      bars: [bar],
    } = await importRows(createProductRow());
    const { bars } = await importRows(
      createProductRow({ product_name: 'Woodland 70%', brands: 'Quillon Chocolate' }),
      createProductRow({ code: createGtin(0), product_name: 'Woodland 70%', brands: 'Quillon Co' }),
    );

    expect(bars).toMatchObject([{ id: bar.id, makerId: bar.makerId, name: 'Woodland' }]);
    expect(await readBarIdByGtin(createGtin(0))).toBe(bar.id);
  });

  it('keeps the facts of a file that is absent from a later import', async () => {
    await importRows(createReviewRow());
    const { bars } = await importRows(createProductRow({ product_name: 'Cuzco 70%' }));

    expect(bars).toMatchObject([{ score: 75, barcodes: [createGtin(1)] }]);
  });

  it('redirects a stored bar that a later link shows to be a duplicate', async () => {
    const {
      bars: [productBar],
    } = await importRows(createProductRow());
    const reviewBar = (await importRows(createReviewRow())).bars.find(
      (bar) => bar.id !== productBar.id,
    );

    expect(await importRows(createLinkRow(createGtin(1)))).toMatchObject({ mergedCount: 1 });
    expect(await readBar(firestore, reviewBar.id)).toMatchObject({ id: productBar.id, score: 75 });
    expect(await importRows(createReviewRow())).toMatchObject(NO_CHANGES);
  });

  it('moves the tastings of a duplicate to the surviving bar', async () => {
    const [productBar] = (await importRows(createProductRow())).bars;
    const { bars } = await importRows(createReviewRow());
    const tasting = createTasting({ barId: bars.find(({ id }) => id !== productBar.id).id });
    const user = await createTestUser({ apiUrl: server.apiUrl });
    await user.call('saveTasting', { tasting });

    await importRows(createLinkRow(createGtin(1)));

    const tastings = getRecordCollection(firestore, user.userId, 'tastings');
    expect((await tastings.doc(tasting.id).get()).get('barId')).toBe(productBar.id);
  });

  it('updates only the facts that no curator edited', async () => {
    const {
      bars: [bar],
    } = await importRows(createProductRow());
    await editBar(bar, { name: 'Curated Name', scoreOverride: 91 });
    await importRows(createProductRow({ product_name: 'Woodland 75%' }));

    expect(await readBar(firestore, bar.id)).toMatchObject({
      name: 'Curated Name',
      score: 91,
      cocoaPercent: 75,
    });
  });

  it('keeps an edit that a curator makes between the read and the write', async () => {
    const {
      bars: [bar],
    } = await importRows(createProductRow());
    const writeBatch = firestore.batch();
    const commit = writeBatch.commit.bind(writeBatch);
    writeBatch.commit = () => editBar(bar, { name: 'Curated Name' }).then(commit);
    jest.spyOn(firestore, 'batch').mockReturnValueOnce(writeBatch);
    await importRows(createProductRow({ product_name: 'Woodland 75%' }));

    expect(await readBar(firestore, bar.id)).toMatchObject({
      name: 'Curated Name',
      cocoaPercent: 75,
    });
  });

  it("keeps a curator's barcode changes and still adds a new barcode", async () => {
    const {
      bars: [bar],
    } = await importRows(createProductRow());
    await editBar(bar, { barcodes: [createGtin(2)] });
    const { bars } = await importRows(
      createProductRow(),
      createProductRow({ code: createGtin(3) }),
    );

    expect(bars).toMatchObject([{ barcodes: [createGtin(2), createGtin(3)] }]);
    expect(await readBarIdByGtin(createGtin(1))).toBeUndefined();
  });

  it('adds a new row to the bar that a curator linked its barcode to', async () => {
    const {
      bars: [bar],
    } = await importRows(createReviewRow());
    await editBar(bar, { barcodes: [createGtin(1)] });
    const { bars } = await importRows(createProductRow({ energy_100g: '2393' }));

    expect(bars).toMatchObject([{ id: bar.id, nutrition: { energyKcal: 572 } }]);
  });

  it('leaves an approved bar and its barcode alone', async () => {
    const approvedBar = await storeTestBar(firestore, { barcodes: [createGtin(1)] });

    expect(await importRows(createProductRow())).toMatchObject(NO_CHANGES);
    expect(await readBarIdByGtin(createGtin(1))).toBe(approvedBar.id);
  });

  it('does not restore a bar that a curator merged', async () => {
    const rows = [
      createProductRow(),
      createProductRow({ code: createGtin(2), product_name: 'Noir' }),
    ];
    const {
      bars: [survivor, duplicate],
    } = await importRows(...rows);
    await editBar(duplicate, { mergedIntoBarId: survivor.id }, []);
    await editBar(survivor, { barcodes: [createGtin(1), createGtin(2)] });

    expect(await importRows(...rows)).toMatchObject(NO_CHANGES);
    expect(await readBarIdByGtin(createGtin(2))).toBe(survivor.id);
  });

  it('gives new bars of a merged maker to the surviving maker', async () => {
    const {
      bars: [bar],
    } = await importRows(createCuratorRow());
    const survivor = { id: randomUUID(), name: 'Quillon & Sons', country: 'Ireland' };
    await getMakerReference(firestore, survivor.id).set({ ...survivor, mergedIntoMakerId: null });
    await getMakerReference(firestore, bar.makerId).set({ mergedIntoMakerId: survivor.id });
    const { bars } = await importRows(createCuratorRow({ name: 'Day Ferry' }));

    expect(bars.map(({ makerId }) => makerId)).toEqual([survivor.id, survivor.id]);
  });
});

describeWithRealCatalog('the real catalog', () => {
  let report;

  /** A child process imports several times faster than Jest's sandbox. */
  async function runImportCommand() {
    const { stderr } = await promisify(execFile)(
      process.execPath,
      [
        'scripts/importCatalog.js',
        `--project=${firestore.projectId}`,
        process.env.CATALOG_DIRECTORY,
      ],
      { env: process.env },
    );
    return stderr;
  }

  beforeAll(async () => {
    await startEmptyServer();
    report = await runImportCommand();
  });
  afterAll(() => server.stop());

  it.each([
    [/^(\d+) bars,/m, 4000],
    [/(\d+) makers,/, 450],
    [/(\d+) origins,/, 90],
    [/(\d+) barcodes$/m, 1400],
    [/^ +maker +([\d.]+)%/m, 100],
    [/^ +ingredients +([\d.]+)%/m, 90],
    [/^ +cocoa % +([\d.]+)%/m, 85],
    [/^ +origin +([\d.]+)%/m, 65],
  ])('reports %s of at least %i', (pattern, expectedMinimum) => {
    expect(Number(pattern.exec(report)[1])).toBeGreaterThanOrEqual(expectedMinimum);
  });

  it('opens Marou Dong Nai for 8938505214238', async () => {
    const response = await createApiCaller({ apiUrl: server.apiUrl }).call('lookupBarcode', {
      scanId: randomUUID(),
      barcode: '8938505214238',
      utcOffsetMinutes: 0,
    });

    expect(response).toMatchObject({
      result: 'matched',
      scanCount: 1,
      scanLimit: 5,
      bar: {
        makerName: 'Marou',
        name: 'Dong Nai',
        cocoaPercent: 72,
        origins: [{ country: 'Vietnam' }],
        score: 75,
      },
    });
  });

  it('keeps apart two bars of one maker, name and percentage with different ingredients', async () => {
    const barIds = await Promise.all(['03245412418020', '03560070914517'].map(readBarIdByGtin));

    expect(new Set(barIds.filter(Boolean)).size).toBe(2);
  });

  it('changes nothing on a second run', async () => {
    expect(await runImportCommand()).toMatch(/^0 bars created, 0 updated, 0 merged$/m);
  });
});
