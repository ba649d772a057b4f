import { z } from 'zod';

import { idSchema } from '../../shared/schemas/fieldSchemas.js';
import { readEntitlement } from '../billing/readEntitlement.js';
import { ApiError } from '../http/ApiError.js';
import { isBarVisible, readBar } from './barRepository.js';
import { toBarDetail } from './toBarDetail.js';

async function getBar(services, caller, { barId }) {
  const [bar, entitlement] = await Promise.all([
    readBar(services.firestore, barId),
    readEntitlement(services, caller),
  ]);
  if (!bar || !isBarVisible(bar, caller)) {
    throw new ApiError('not_found', `No bar has barId ${barId}`);
  }
  return { bar: toBarDetail(bar, entitlement) };
}

export const barCalls = {
  getBar: { access: 'guest', schema: z.object({ barId: idSchema }), handle: getBar },
};
