import { createApiCaller } from '../testing/createApiCaller.js';
import { fetchIdToken } from '../testing/createTestUser.js';
import { grantPremium } from '../testing/grantPremium.js';
import { seedJournal } from './seedJournal.js';
import { TEST_LOGINS } from './testLogins.js';

const TASTER_TASTING_COUNT = 21;
const PREMIUM_TASTING_COUNT = 8;

async function createAccount(auth, login) {
  const { uid } = await auth.createUser({ ...login, emailVerified: true });
  const caller = createApiCaller({ idToken: await fetchIdToken(login) });
  await caller.call('getAccount');
  return { userId: uid, ...caller };
}

export async function seedTestLogins({ auth, firestore }) {
  const taster = await createAccount(auth, TEST_LOGINS.taster);
  await seedJournal(firestore, taster, TASTER_TASTING_COUNT);

  const premiumUser = await createAccount(auth, TEST_LOGINS.premium);
  await seedJournal(firestore, premiumUser, PREMIUM_TASTING_COUNT);
  await grantPremium(premiumUser, { planId: 'yearly' });

  const curator = await createAccount(auth, TEST_LOGINS.curator);
  await auth.setCustomUserClaims(curator.userId, { curator: true });
}
