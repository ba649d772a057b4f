import { splitIngredientText } from '../../shared/ingredients/splitIngredientText.js';
import { resolveMaker } from '../catalog/makerRepository.js';
import { createFieldError } from '../http/ApiError.js';

async function resolveMakerFacts(firestore, { makerId, makerName }) {
  const maker = await resolveMaker(firestore, { makerId, makerName });
  if (maker) return { makerId: maker.id, makerName: maker.name, makerCountry: maker.country };
  if (makerId) throw createFieldError('makerId', `must be the id of a maker, received ${makerId}`);
  return {};
}

async function resolveOrigins(catalogIndex, originIds) {
  if (originIds.length === 0) return [];
  const { bars } = await catalogIndex.getCatalog();
  return originIds.map((originId) => {
    const bar = bars.find((candidate) => candidate.originIds.includes(originId));
    if (!bar) throw createFieldError('originIds', `must be ids of origins, received ${originId}`);
    return bar.origins.find((origin) => origin.id === originId);
  });
}

/** Returns the bar facts for the parsed fields of the Add bar form. */
export async function resolveSubmittedFacts({ firestore, catalogIndex }, input) {
  const [makerFacts, origins] = await Promise.all([
    resolveMakerFacts(firestore, input),
    resolveOrigins(catalogIndex, input.originIds),
  ]);
  return {
    name: input.name,
    type: input.type,
    cocoaPercent: input.cocoaPercent,
    origins,
    ...makerFacts,
    ...splitIngredientText(input.ingredients ?? ''),
  };
}
