import { v5 as createNameBasedUuid } from 'uuid';

import { splitWords } from '../../shared/normalizeText.js';

/** Stored ids derive from this namespace and from the keys below; neither may change. */
const CATALOG_NAMESPACE = '5d0c7a5e-3b1f-4c86-9a57-8f2e6d41b0c3';

export function createCatalogId(key) {
  return createNameBasedUuid(key, CATALOG_NAMESPACE);
}

/** Spellings that differ only in case, accents, spaces or punctuation get the same id. */
export function createMakerId(makerName) {
  return createCatalogId(`maker:${splitWords(makerName).join('')}`);
}

export function createOrigin(country, region = null) {
  const key = [country, region ?? ''].map((name) => splitWords(name).join('')).join('/');
  return { id: createCatalogId(`origin:${key}`), country, region };
}
