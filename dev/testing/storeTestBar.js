import { randomUUID } from 'node:crypto';

import { stageBarWrite } from '../../functions/src/catalog/barRepository.js';
import { buildBar } from '../../functions/src/catalog/buildBar.js';
import { createMakerId } from '../../functions/src/catalog/catalogIds.js';

/** Stores a bar with a random id and the given `facts`, and returns it. */
export async function storeTestBar(firestore, { makerName = 'Test Maker', ...facts } = {}) {
  const bar = buildBar({
    id: randomUUID(),
    name: 'Test Bar',
    type: 'dark',
    makerId: createMakerId(makerName),
    makerName,
    createdAt: '2020-01-01T00:00:00.000Z',
    ...facts,
  });
  const batch = firestore.batch();
  stageBarWrite(firestore, batch, { bar });
  await batch.commit();
  return bar;
}
