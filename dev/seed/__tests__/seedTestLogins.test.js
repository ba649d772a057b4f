import { FREE_SCAN_LIMIT, PREMIUM_SCAN_LIMIT } from '../../../functions/shared/limits.js';
import { createApiCaller } from '../../testing/createApiCaller.js';
import { fetchIdToken } from '../../testing/createTestUser.js';
import { TEST_LOGINS } from '../testLogins.js';

it.each([
  ['taster', { tastingCount: 21, scanLimit: FREE_SCAN_LIMIT, isCurator: false }],
  ['premium', { tastingCount: 8, scanLimit: PREMIUM_SCAN_LIMIT, isCurator: false }],
  ['curator', { tastingCount: 0, scanLimit: FREE_SCAN_LIMIT, isCurator: true }],
])('seeds the %s login with %j', async (loginName, expectedAccount) => {
  const caller = createApiCaller({ idToken: await fetchIdToken(TEST_LOGINS[loginName]) });

  const { tastings } = await caller.call('getJournalChanges');
  const { scanLimit } = await caller.call('getScanQuota', { utcOffsetMinutes: 0 });
  const isCurator = (await caller.send('listAuditEntries')).status === 200;

  expect({ tastingCount: tastings.length, scanLimit, isCurator }).toEqual(expectedAccount);
});
