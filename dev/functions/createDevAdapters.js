import { getBackendUrls } from '../backend/addresses.js';
import { createDevAuthAdapters } from './createDevAuthAdapters.js';
import { createDevBillingAdapters } from './createDevBillingAdapters.js';
import { createDevConsoleAdapters } from './createDevConsoleAdapters.js';
import { createDevMediaAdapters } from './createDevMediaAdapters.js';

export function createDevAdapters() {
  return {
    publicUrl: getBackendUrls().apiUrl,
    ...createDevAuthAdapters(),
    ...createDevBillingAdapters(),
    ...createDevConsoleAdapters(),
    ...createDevMediaAdapters(),
  };
}
