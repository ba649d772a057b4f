import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { createServices } from '../../functions/src/createServices.js';
import { createDevAdapters } from '../functions/createDevAdapters.js';
import { getEmulatorEnvironment, PROJECT_ID } from './addresses.js';

/**
 * Returns the backend's services, connected to the running emulators. Another `projectId` gives
 * an empty Firestore database; `adapters` replace the dev entry point's.
 */
export function connectToEmulators({ projectId = PROJECT_ID, ...adapters } = {}) {
  Object.assign(process.env, getEmulatorEnvironment());
  const firebaseApp = initializeApp({ projectId }, randomUUID());
  return createServices(firebaseApp, { ...createDevAdapters(), ...adapters });
}
