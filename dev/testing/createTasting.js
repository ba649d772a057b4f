import { randomUUID } from 'node:crypto';

import { FEATURED_BARS } from '../sampleCatalog/featuredBars.js';

/** Returns a valid tasting, by default of the Sambirano Valley bar and stamped now. */
export function createTasting({ updatedAt = new Date().toISOString(), ...fields } = {}) {
  return {
    id: randomUUID(),
    barId: FEATURED_BARS.sambirano.id,
    rating: 4,
    flavorTags: [],
    note: '',
    buyAgain: null,
    createdAt: updatedAt,
    updatedAt,
    deletedAt: null,
    ...fields,
  };
}
