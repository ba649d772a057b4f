import { TEST_LOGINS } from './testLogins.js';

export async function seedTestLogins({ auth }) {
  const createUser = (login) => auth.createUser({ ...login, emailVerified: true });

  await createUser(TEST_LOGINS.taster);
  await createUser(TEST_LOGINS.premium);
  const curator = await createUser(TEST_LOGINS.curator);
  await auth.setCustomUserClaims(curator.uid, { curator: true });
}
