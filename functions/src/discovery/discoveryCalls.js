import { z } from 'zod';

import { emptySchema, idSchema } from '../../shared/schemas/fieldSchemas.js';
import { readEntitlement } from '../billing/readEntitlement.js';
import { readVisibleBar } from '../catalog/barRepository.js';
import { toIndexedBar } from '../catalog/catalogChanges.js';
import { ApiError } from '../http/ApiError.js';
import { findSimilarBars } from './findSimilarBars.js';
import { getRecommendations } from './getRecommendations.js';

async function getSimilarBars({ firestore, catalogIndex }, caller, { barId }) {
  const [bar, { bars }] = await Promise.all([
    readVisibleBar(firestore, barId, caller),
    catalogIndex.getCatalog(),
  ]);
  return { similarBars: findSimilarBars(toIndexedBar(bar), bars) };
}

function createPremiumCall(schema, handlePremiumCaller) {
  async function handle(services, caller, input) {
    const { isPremium } = await readEntitlement(services, caller);
    if (!isPremium) throw new ApiError('premium_required', 'This call requires Premium');
    return handlePremiumCaller(services, caller, input);
  }
  return { access: 'guest', schema, handle };
}

export const discoveryCalls = {
  getRecommendations: createPremiumCall(emptySchema, getRecommendations),
  getSimilarBars: createPremiumCall(z.object({ barId: idSchema }), getSimilarBars),
};
