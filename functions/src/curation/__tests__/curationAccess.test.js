import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getEmulatorEnvironment } from '../../../../dev/backend/addresses.js';
import { REPOSITORY_ROOT } from '../../../../dev/backend/repositoryRoot.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createRandomBarcode } from '../../../../dev/testing/createRandomBarcode.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser, fetchIdToken } from '../../../../dev/testing/createTestUser.js';
import { lookUpBarcode } from '../../../../dev/testing/lookUpBarcode.js';
import { startEmptyApiServer } from '../../../../dev/testing/startEmptyApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import { createDecision, submitTestBar } from '../../../../dev/testing/submitTestBar.js';
import { createConsoleAdapters } from '../../adapters/createConsoleAdapters.js';
import { stageAuditEntry } from '../auditLog.js';
import { curationCalls } from '../curationCalls.js';
import { grantCuratorRole, revokeCuratorRole } from '../curatorRole.js';

let server;
let curator;
let taster;

const createUser = (options) => createTestUser({ apiUrl: server.apiUrl, ...options });
const createGuest = () => createApiCaller({ apiUrl: server.apiUrl });

beforeAll(async () => {
  server = await startEmptyApiServer();
  curator = await createUser({ isCurator: true });
  taster = await createUser();
});
afterAll(() => server.stop());

describe('access', () => {
  it.each(Object.keys(curationCalls))('%s rejects a guest and a taster', async (callName) => {
    expect((await createGuest().send(callName)).status).toBe(401);
    expect((await taster.send(callName, { curator: true })).status).toBe(403);
  });

  it('shows curators neither the id nor the private note of a contributor', async () => {
    const author = await createUser();
    const barcode = createRandomBarcode();
    await lookUpBarcode(author, barcode);
    const submission = await submitTestBar(author, { barcode });
    const tasting = createTasting({ barId: submission.barId, note: 'A private note' });
    await author.call('saveTasting', { tasting });

    const responses = JSON.stringify([
      await curator.call('listUnmatchedBarcodes'),
      await curator.call('listPendingSubmissions'),
      await curator.call('getSubmissionReview', { submissionId: submission.id }),
      await curator.call('approveSubmission', createDecision(submission)),
      await curator.call('getEditableBar', { barId: submission.barId }),
      await curator.call('listAuditEntries'),
    ]);

    expect(responses).toContain(barcode);
    expect(responses).not.toContain(author.userId);
    expect(responses).not.toContain(tasting.note);
  });
});

describe('the curator role', () => {
  function runScript(...scriptArguments) {
    const options = { cwd: REPOSITORY_ROOT, env: { ...process.env, ...getEmulatorEnvironment() } };
    return promisify(execFile)('node', ['scripts/setCuratorRole.js', ...scriptArguments], options);
  }

  it('is granted by the script from the next sign-in', async () => {
    const user = await createUser();

    await runScript('grant', user.email);

    const caller = createApiCaller({ apiUrl: server.apiUrl, idToken: await fetchIdToken(user) });
    expect((await caller.send('listPendingSubmissions')).status).toBe(200);
  });

  it('ends at once on revocation, although the ID token is unexpired', async () => {
    const user = await createUser({ isCurator: true });

    await revokeCuratorRole(server.services, user.email);

    expect([401, 403]).toContain((await user.send('listPendingSubmissions')).status);
  });

  it('ends at once when only the claim is removed', async () => {
    const user = await createUser({ isCurator: true });

    await server.services.auth.setCustomUserClaims(user.userId, null);

    expect((await user.send('listPendingSubmissions')).status).toBe(403);
  });

  it('is not granted to an unverified address', async () => {
    const { email } = await createUser({ isEmailVerified: false });

    await expect(grantCuratorRole(server.services, email)).rejects.toThrow('is not verified');
  });

  it('names an unknown address', async () => {
    await expect(grantCuratorRole(server.services, 'nobody@example.test')).rejects.toThrow(
      'No account has the email nobody@example.test',
    );
  });
});

describe('listUnmatchedBarcodes', () => {
  async function listEntries(...barcodes) {
    const response = await curator.call('listUnmatchedBarcodes');
    return response.barcodes.filter(({ barcode }) => barcodes.includes(barcode));
  }

  it('ranks barcodes by scan count and names a pending submission', async () => {
    const [rare, frequent] = [createRandomBarcode(), createRandomBarcode()];
    const guest = createGuest();
    for (const barcode of [frequent, frequent, rare]) await lookUpBarcode(guest, barcode);
    await lookUpBarcode(createGuest(), frequent);
    const submission = await submitTestBar(taster, { barcode: rare });

    expect(await listEntries(rare, frequent)).toMatchObject([
      { barcode: frequent, scanCount: 3, shopperCount: 2, submissionId: null },
      { barcode: rare, scanCount: 1, shopperCount: 1, submissionId: submission.id },
    ]);
  });

  it('omits a barcode once it is linked to a bar', async () => {
    const barcode = createRandomBarcode();
    await lookUpBarcode(createGuest(), barcode);
    const { id } = await storeTestBar(server.services.firestore);

    await curator.call('addBarcode', { barId: id, barcode });

    expect(await listEntries(barcode)).toEqual([]);
    expect((await curator.call('searchBarsByBarcode', { barcode })).bars).toMatchObject([{ id }]);
  });

  it('omits the scans of a deleted account', async () => {
    const user = await createUser();
    const barcode = createRandomBarcode();
    await lookUpBarcode(user, barcode);

    await user.call('deleteAccount');

    expect(await listEntries(barcode)).toEqual([]);
  });
});

describe('listAuditEntries', () => {
  it('records who changed which value', async () => {
    const submission = await submitTestBar(taster, { cocoaPercent: 7 });
    await curator.call(
      'approveSubmission',
      createDecision(submission, { changes: { cocoaPercent: 70 } }),
    );

    const { entries } = await curator.call('listAuditEntries');

    expect(entries[0]).toMatchObject({
      action: 'approveSubmission',
      curatorEmail: curator.email,
      subject: { id: submission.barId, name: submission.name },
      changes: [{ field: 'cocoaPercent', before: 7, after: 70 }],
    });
  });

  it('pages through entries of the same time without repeating or skipping one', async () => {
    const { firestore } = server.services;
    const services = { firestore, getNow: () => new Date('2020-01-01') };
    const batch = firestore.batch();
    for (let index = 0; index < 60; index += 1) {
      stageAuditEntry(services, null, batch, {
        action: 'updateBar',
        subject: { id: null, name: 'Old' },
      });
    }
    await batch.commit();

    const firstPage = await curator.call('listAuditEntries');
    const lastPage = await curator.call('listAuditEntries', { cursor: firstPage.cursor });

    const { docs } = await firestore.collection('auditLog').get();
    const listedIds = [...firstPage.entries, ...lastPage.entries].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(docs.map(({ id }) => id).sort());
    expect(lastPage.cursor).toBeNull();
  });
});

describe('createConsoleAdapters', () => {
  it('exposes only the API key of the environment', () => {
    const adapters = createConsoleAdapters({ CONSOLE_FIREBASE_API_KEY: 'key', SMTP_URL: 'secret' });

    expect(adapters).toEqual({ consoleConfig: { firebaseApiKey: 'key' } });
  });

  it('names a missing variable', () => {
    expect(() => createConsoleAdapters({})).toThrow('CONSOLE_FIREBASE_API_KEY is not set');
  });
});
