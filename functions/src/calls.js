import { authCalls } from './auth/authCalls.js';
import { billingCalls } from './billing/billingCalls.js';
import { barCalls } from './catalog/barCalls.js';
import { catalogCalls } from './catalog/catalogCalls.js';
import { curationCalls } from './curation/curationCalls.js';
import { discoveryCalls } from './discovery/discoveryCalls.js';
import { journalCalls } from './journal/journalCalls.js';
import { mediaCalls } from './media/mediaCalls.js';
import { scanCalls } from './scans/scanCalls.js';
import { submissionCalls } from './submissions/submissionCalls.js';

/** Every API call by name. `createCallHandler` documents the shape of a call. */
export const calls = {
  ...authCalls,
  ...barCalls,
  ...billingCalls,
  ...catalogCalls,
  ...curationCalls,
  ...discoveryCalls,
  ...journalCalls,
  ...mediaCalls,
  ...scanCalls,
  ...submissionCalls,
};
