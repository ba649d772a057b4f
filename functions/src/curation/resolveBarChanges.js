import { createOrigin } from '../catalog/catalogIds.js';
import { resolveMaker } from '../catalog/makerRepository.js';
import { createFieldError } from '../http/ApiError.js';
import { findPhotoReference } from '../media/photoRepository.js';

/** `maker` may be null, for a bar without one. */
export function toMakerFacts(maker) {
  return {
    makerId: maker?.id ?? null,
    makerName: maker?.name ?? null,
    makerCountry: maker?.country ?? null,
  };
}

export async function resolveMakerFacts(firestore, { makerId, makerName }) {
  return toMakerFacts(await resolveMaker(firestore, { makerId, makerName }));
}

function resolveOrigins(originNames) {
  const origins = originNames.map(({ country, region }) => createOrigin(country, region));
  return [...new Map(origins.map((origin) => [origin.id, origin])).values()];
}

/** Returns the bar facts for `changes`, as parsed by `barChangesSchema`. */
export async function resolveBarChanges(firestore, { makerName, origins, ...facts }) {
  // An upload belongs to one submission or bar, and is deleted with it.
  if (findPhotoReference(firestore, facts.imageUrl)) {
    throw createFieldError('changes.imageUrl', 'must not be the URL of an uploaded photo');
  }
  return {
    ...facts,
    ...(makerName !== undefined && (await resolveMakerFacts(firestore, { makerName }))),
    ...(origins && { origins: resolveOrigins(origins) }),
  };
}
