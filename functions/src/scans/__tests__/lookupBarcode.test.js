import { randomUUID } from 'node:crypto';

import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';

const LOS_ANGELES_OFFSET_MINUTES = -480;

let server;
let now;

beforeAll(async () => {
  server = await startApiServer({ getNow: () => now });
});
beforeEach(() => {
  now = new Date();
});
afterAll(() => server.stop());

function createScan(fields) {
  return {
    scanId: randomUUID(),
    barcode: SAMPLE_BARCODES.sambirano,
    utcOffsetMinutes: 0,
    ...fields,
  };
}

function createGuest() {
  return createApiCaller({ apiUrl: server.apiUrl });
}

async function exhaustFreeScans(caller, fields) {
  for (let index = 0; index < 5; index += 1) await caller.call('lookupBarcode', createScan(fields));
}

describe('lookupBarcode', () => {
  it('returns the bar and the count from the deployed function', async () => {
    expect(await createApiCaller().call('lookupBarcode', createScan())).toMatchObject({
      result: 'matched',
      bar: { name: 'Sambirano Valley', makerName: 'Alder & Pod', cocoaPercent: 72, score: 90 },
      scanCount: 1,
      scanLimit: 5,
    });
  });

  it('counts an unmatched scan', async () => {
    const response = await createGuest().call(
      'lookupBarcode',
      createScan({ barcode: UNKNOWN_BARCODE }),
    );
    expect(response).toEqual({ result: 'unmatched', scanCount: 1, scanLimit: 5 });
  });

  it('blocks the sixth scan without counting it or returning the bar', async () => {
    const guest = createGuest();
    await exhaustFreeScans(guest);
    expect(await guest.call('lookupBarcode', createScan())).toEqual({
      result: 'blocked',
      scanCount: 5,
      scanLimit: 5,
    });
  });

  it('answers exactly 5 of 20 parallel scans', async () => {
    const guest = createGuest();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => guest.call('lookupBarcode', createScan())),
    );
    expect(responses.map(({ result }) => result).sort()).toEqual([
      ...Array(15).fill('blocked'),
      ...Array(5).fill('matched'),
    ]);
  });

  it('counts a repeated scanId once', async () => {
    const guest = createGuest();
    const scan = createScan();
    await guest.call('lookupBarcode', scan);
    expect(await guest.call('lookupBarcode', scan)).toMatchObject({
      result: 'matched',
      scanCount: 1,
    });
  });

  it('counts a reused scanId with another barcode', async () => {
    const guest = createGuest();
    const scan = createScan();
    await guest.call('lookupBarcode', scan);
    const response = await guest.call('lookupBarcode', { ...scan, barcode: SAMPLE_BARCODES.piura });
    expect(response.scanCount).toBe(2);
  });

  it('shares one counter between the devices of a user', async () => {
    const user = await createTestUser({ apiUrl: server.apiUrl });
    await user.call('lookupBarcode', createScan());
    const secondDevice = createApiCaller({ apiUrl: server.apiUrl, idToken: user.idToken });
    expect((await secondDevice.call('lookupBarcode', createScan())).scanCount).toBe(2);
  });

  it.each([
    ['2027-01-11T00:01:00Z', 'blocked'],
    ['2027-01-11T07:59:00Z', 'blocked'],
    ['2027-01-11T08:00:00Z', 'matched'],
  ])('after five scans in Los Angeles at 23:59 UTC, a scan at %s is %s', async (time, result) => {
    const guest = createGuest();
    const fields = { utcOffsetMinutes: LOS_ANGELES_OFFSET_MINUTES };
    now = new Date('2027-01-10T23:59:00Z');
    await exhaustFreeScans(guest, fields);
    now = new Date(time);
    expect((await guest.call('lookupBarcode', createScan(fields))).result).toBe(result);
  });

  it.each(['4311501062448', '2012345001992'])('refuses %s without counting it', async (barcode) => {
    const guest = createGuest();
    const { status } = await guest.send('lookupBarcode', createScan({ barcode }));
    const { scanCount } = await guest.call('getScanQuota', { utcOffsetMinutes: 0 });
    expect({ status, scanCount }).toEqual({ status: 400, scanCount: 0 });
  });

  it.each([
    ['00042563008123', '042563008123', 'ean13'],
    ['00042563008123', '0042563008123', 'upc_a'],
    ['00042100005264', '04252614', 'upc_e'],
    ['00000001234565', '01234565', undefined],
  ])('finds GTIN %s from %s reported as %s', async (gtin, barcode, symbology) => {
    const bar = await storeTestBar(server.services.firestore, { barcodes: [gtin] });
    const response = await createGuest().call('lookupBarcode', createScan({ barcode, symbology }));
    expect(response.bar.id).toBe(bar.id);
  });

  it('records a ScanEvent', async () => {
    const guest = createGuest();
    const scan = createScan();
    await guest.call('lookupBarcode', scan);
    const events = await server.services.firestore
      .collection('scanEvents')
      .where('userOrDeviceId', '==', guest.deviceId)
      .get();
    expect(events.docs.map((event) => event.data())).toMatchObject([
      { id: scan.scanId, barcode: `0${scan.barcode}`, result: 'matched', at: now.toISOString() },
    ]);
  });
});
