import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import {
  createPopulatedAccount,
  readAllDocuments,
  readDocumentsMentioning,
  startIsolatedApiServer,
} from '../../../../dev/testing/accountData.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createRandomBarcode } from '../../../../dev/testing/createRandomBarcode.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { calls } from '../../calls.js';

let server;
let owner;

beforeAll(async () => {
  server = await startIsolatedApiServer();
  owner = await createPopulatedAccount(server);
});
afterAll(() => server.stop());

function listCallNames(predicate) {
  return Object.keys(calls).filter((callName) => predicate(calls[callName]));
}

async function fetchStatus(callName, idToken) {
  return (await createApiCaller({ apiUrl: server.apiUrl, idToken }).send(callName)).status;
}

describe('tokens', () => {
  let deletedCurator;

  beforeAll(async () => {
    deletedCurator = await createTestUser({ apiUrl: server.apiUrl, isCurator: true });
    await deletedCurator.call('deleteAccount');
  });

  it.each(listCallNames(({ access }) => access !== 'guest'))(
    "%s rejects a missing, a malformed and a deleted user's token",
    async (callName) => {
      const idTokens = [undefined, 'not.a.token', deletedCurator.idToken];
      const statuses = await Promise.all(idTokens.map((idToken) => fetchStatus(callName, idToken)));
      expect(statuses).toEqual([401, 401, 401]);
    },
  );

  it.each(listCallNames(({ access, readsCatalogOnly }) => access === 'guest' && !readsCatalogOnly))(
    "%s does not treat a deleted user's token as a guest",
    async (callName) => {
      expect(await fetchStatus(callName, deletedCurator.idToken)).toBe(401);
    },
  );

  it('a call that skips the revocation check is open to guests anyway', () => {
    expect(listCallNames((call) => call.readsCatalogOnly && call.access !== 'guest')).toEqual([]);
  });

  it('every curator call rejects a user without the claim', async () => {
    const curatorCallNames = listCallNames(({ access }) => access === 'curator');
    for (const callName of curatorCallNames) {
      expect([callName, await fetchStatus(callName, owner.idToken)]).toEqual([callName, 403]);
    }
    expect(curatorCallNames).not.toEqual([]);
  });
});

describe("a request that names another user's records", () => {
  /** The fields of every account call at once; each schema keeps those that it knows. */
  function createForeignInput() {
    const updatedAt = new Date().toISOString();
    const tasting = { ...owner.tasting, note: 'Overwritten', updatedAt };
    const response = { clientDataJSON: '', attestationObject: '' };
    return {
      userId: owner.userId,
      tasting: { ...tasting, userId: owner.userId },
      tastings: [tasting],
      tastingId: tasting.id,
      barId: tasting.barId,
      barIds: [tasting.barId, owner.submission.barId],
      updatedAt,
      submissionId: owner.submission.id,
      barcode: createRandomBarcode(),
      photo: owner.photo,
      photoUrl: owner.unattachedPhotoUrl,
      passkeyId: owner.passkey.id,
      challengeId: owner.challengeId,
      name: 'Name',
      credential: { id: '', rawId: '', type: 'public-key', response },
    };
  }

  const readOwnerDocuments = () =>
    readDocumentsMentioning(server.services.firestore, [owner.userId]);
  let ownerDocuments;

  beforeAll(async () => {
    ownerDocuments = await readOwnerDocuments();
  });

  it.each(listCallNames(({ access }) => access === 'account'))(
    '%s neither returns nor changes them',
    async (callName) => {
      const otherUser = await createTestUser({ apiUrl: server.apiUrl });
      const input = createForeignInput();
      expect(calls[callName].schema.safeParse(input).error).toBeUndefined();

      const { status, body } = await otherUser.send(callName, input);

      expect(status).toBeLessThan(500);
      const { userId, email, tasting, submission, passkey } = owner;
      for (const privateText of [userId, email, tasting.note, submission.name, passkey.name]) {
        expect(JSON.stringify(body)).not.toContain(privateText);
      }
      const references = ownerDocuments.map(({ path }) => server.services.firestore.doc(path));
      const snapshots = await server.services.firestore.getAll(...references);
      expect(snapshots.map((snapshot) => snapshot.data())).toEqual(
        ownerDocuments.map(({ data }) => data),
      );
    },
  );
});

describe('the Firestore rules', () => {
  const getCollectionName = (path) => path.split('/').at(-2);
  let environment;
  let samplePaths;

  beforeAll(async () => {
    setLogLevel('silent');
    await owner.call('requestSignInCode', { email: owner.email });
    const paths = (await readAllDocuments(server.services.firestore)).map(({ path }) => path);
    const ownerPaths = paths.filter((path) => path.includes(owner.userId));
    // One document of each collection; the owner's are last, so they replace the others.
    const entries = [...paths, ...ownerPaths].map((path) => [getCollectionName(path), path]);
    samplePaths = [...new Map(entries).values(), `futureCollection/${owner.userId}`];
    environment = await initializeTestEnvironment({
      projectId: server.projectId,
      firestore: { rules: await readFile('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  it('are tested on the collections that hold journals, entitlements and credentials', () => {
    expect(samplePaths.map(getCollectionName)).toEqual(
      expect.arrayContaining(['users', 'tastings', 'purchases', 'devices', 'passkeys', 'bars']),
    );
  });

  it.each([
    ['a guest', () => environment.unauthenticatedContext()],
    ['another user', () => environment.authenticatedContext('other-user')],
    ['the owner', () => environment.authenticatedContext(owner.userId)],
    ['a curator', () => environment.authenticatedContext('curator', { curator: true })],
  ])('deny %s every read and write', async (description, createContext) => {
    const firestore = createContext().firestore();
    for (const path of samplePaths) {
      const reference = firestore.doc(path);
      const results = await Promise.allSettled([
        reference.get(),
        reference.parent.get(),
        reference.parent.add({ userId: owner.userId }),
        reference.set({ lifetime: true, curator: true }, { merge: true }),
        reference.delete(),
      ]);
      const errorCodes = results.map(({ reason }) => reason?.code);
      expect([path, errorCodes]).toEqual([path, Array(5).fill('permission-denied')]);
    }
  });
});
