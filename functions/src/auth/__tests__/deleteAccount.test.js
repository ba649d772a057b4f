import {
  createPopulatedAccount,
  readDocumentsMentioning,
  startIsolatedApiServer,
} from '../../../../dev/testing/accountData.js';
import { createTestUser, fetchIdToken } from '../../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../../dev/testing/grantPremium.js';
import { HOUR_MS } from '../../../shared/durations.js';
import { runMaintenance } from '../../runMaintenance.js';

jest.mock('firebase-functions/logger');

let server;

beforeEach(async () => {
  server = await startIsolatedApiServer();
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

function readUserDocuments({ userId, email }) {
  return readDocumentsMentioning(server.services.firestore, [userId, email]);
}

async function sendFailingDeletion(user) {
  expect((await user.send('deleteAccount')).status).toBe(500);
}

function runMaintenanceLater() {
  return runMaintenance({ ...server.services, getNow: () => new Date(Date.now() + HOUR_MS) });
}

describe('deleteAccount', () => {
  it('removes the Auth user and every mention of them, and nothing of another user', async () => {
    const [user, otherUser] = await Promise.all([
      createPopulatedAccount(server),
      createPopulatedAccount(server),
    ]);
    const otherDocuments = await readUserDocuments(otherUser);

    await user.call('deleteAccount');

    expect(await readUserDocuments(user)).toEqual([]);
    expect(await readUserDocuments(otherUser)).toEqual(otherDocuments);
    await expect(fetchIdToken(user)).rejects.toThrow('400');
  });

  it('can be repeated after a failure', async () => {
    const user = await createPopulatedAccount(server);
    jest.spyOn(server.services.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error());
    await sendFailingDeletion(user);

    await user.call('deleteAccount');

    expect(await readUserDocuments(user)).toEqual([]);
  });

  it('tells a repeated request that the user no longer exists', async () => {
    const user = await createTestUser({ apiUrl: server.apiUrl });
    await user.call('deleteAccount');
    expect((await user.send('deleteAccount')).body.error.reason).toBe('auth/user-not-found');
  });

  it('removes what another device writes during the deletion', async () => {
    const user = await createTestUser({ apiUrl: server.apiUrl });
    const { auth } = server.services;
    jest.spyOn(auth, 'deleteUser').mockImplementationOnce(async (userId) => {
      await grantPremium(user);
      await auth.deleteUser(userId);
    });

    await user.call('deleteAccount');

    expect(await readUserDocuments(user)).toEqual([]);
  });
});

describe('maintenance', () => {
  it('finishes a deletion that failed after the Auth user was removed', async () => {
    const user = await createTestUser({ apiUrl: server.apiUrl });
    await user.call('getAccount');
    jest
      .spyOn(server.services.firestore, 'recursiveDelete')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error());
    await sendFailingDeletion(user);

    await runMaintenanceLater();

    expect(await readUserDocuments(user)).toEqual([]);
  });

  it('keeps the data of a user who kept their account after a failed deletion', async () => {
    const user = await createTestUser({ apiUrl: server.apiUrl });
    jest.spyOn(server.services.auth, 'deleteUser').mockRejectedValueOnce(new Error());
    await sendFailingDeletion(user);
    await user.call('getAccount');

    await runMaintenanceLater();

    expect(await readUserDocuments(user)).toMatchObject([{ path: `users/${user.userId}` }]);
  });
});

describe('getAccount', () => {
  it("creates the user document and keeps billing's fields", async () => {
    const user = await createTestUser({ apiUrl: server.apiUrl });
    await grantPremium(user);

    const { account } = await user.call('getAccount');

    const snapshot = await server.services.firestore.doc(`users/${user.userId}`).get();
    const { createdAt } = account;
    expect(snapshot.data()).toMatchObject({ id: user.userId, createdAt, lifetime: true });
  });
});
