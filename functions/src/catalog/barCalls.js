import { z } from 'zod';

import { idSchema } from '../../shared/schemas/fieldSchemas.js';
import { readEntitlement } from '../billing/readEntitlement.js';
import { readVisibleBar } from './barRepository.js';
import { toBarDetail } from './toBarDetail.js';

async function getBar(services, caller, { barId }) {
  const [bar, entitlement] = await Promise.all([
    readVisibleBar(services.firestore, barId, caller),
    readEntitlement(services, caller),
  ]);
  return { bar: toBarDetail(bar, entitlement) };
}

export const barCalls = {
  getBar: { access: 'guest', schema: z.object({ barId: idSchema }), handle: getBar },
};
