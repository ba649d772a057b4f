import { randomUUID } from 'node:crypto';

import { connectToEmulators } from '../backend/connectToEmulators.js';
import { startApiServer } from './startApiServer.js';

/** Like `startApiServer`, with an empty database that accepts the tokens of `createTestUser`. */
export function startEmptyApiServer(adapters) {
  const { auth } = connectToEmulators();
  return startApiServer({ projectId: `demo-${randomUUID()}`, auth, ...adapters });
}
