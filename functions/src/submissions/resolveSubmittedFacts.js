import { splitIngredientText } from '../../shared/ingredients/splitIngredientText.js';
import { CURATED_ORIGINS } from '../../shared/origins.js';
import { collectOrigins } from '../catalog/catalogDirectories.js';
import { createOrigin } from '../catalog/catalogIds.js';
import { resolveMaker } from '../catalog/makerRepository.js';
import { createFieldError } from '../http/ApiError.js';

async function resolveMakerFacts(firestore, { makerId, makerName }) {
  const maker = await resolveMaker(firestore, { makerId, makerName });
  if (maker) return { makerId: maker.id, makerName: maker.name, makerCountry: maker.country };
  if (makerId) throw createFieldError('makerId', `must be the id of a maker, received ${makerId}`);
  return {};
}

/** An origin is known if it is in the curated list or on a listed bar. */
async function resolveOrigins(catalogIndex, { originIds, origins }) {
  if (originIds.length === 0 && origins.length === 0) return [];
  const { bars } = await catalogIndex.getCatalog();
  const curatedOrigins = CURATED_ORIGINS.map(({ country, region }) =>
    createOrigin(country, region),
  );
  const knownOrigins = [...curatedOrigins, ...collectOrigins(bars)];

  function findOrigin(field, id, value) {
    const origin = knownOrigins.find((candidate) => candidate.id === id);
    if (!origin) {
      throw createFieldError(field, `must hold known origins, received ${JSON.stringify(value)}`);
    }
    return [id, { id, country: origin.country, region: origin.region }];
  }

  const originsById = new Map([
    ...originIds.map((id) => findOrigin('originIds', id, id)),
    ...origins.map((origin) =>
      findOrigin('origins', createOrigin(origin.country, origin.region).id, origin),
    ),
  ]);
  return [...originsById.values()];
}

/** Returns the bar facts for the parsed fields of the Add bar form. */
export async function resolveSubmittedFacts({ firestore, catalogIndex }, input) {
  const [makerFacts, origins] = await Promise.all([
    resolveMakerFacts(firestore, input),
    resolveOrigins(catalogIndex, input),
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
