import { emptySchema } from '../../shared/schemas/fieldSchemas.js';
import { searchBarsSchema } from '../../shared/schemas/searchSchemas.js';
import { readEntitlement } from '../billing/readEntitlement.js';
import { ApiError } from '../http/ApiError.js';
import { buildHomeShelves } from './buildHomeShelves.js';
import { collectMakers, collectOrigins } from './catalogDirectories.js';

async function searchBars(services, caller, input) {
  if (input.flavorTags?.length > 0 && !(await readEntitlement(services, caller)).isPremium) {
    throw new ApiError('premium_required', 'The flavorTags filter requires Premium');
  }
  return services.catalogIndex.search(input);
}

async function listMakers({ catalogIndex }) {
  const { bars } = await catalogIndex.getCatalog();
  return { makers: collectMakers(bars) };
}

async function listOrigins({ catalogIndex }) {
  const { bars } = await catalogIndex.getCatalog();
  return { origins: collectOrigins(bars) };
}

async function getHomeShelves({ catalogIndex }) {
  const { bars } = await catalogIndex.getCatalog();
  return buildHomeShelves(bars);
}

const catalogRead = { access: 'guest', readsCatalogOnly: true, schema: emptySchema };

export const catalogCalls = {
  searchBars: { ...catalogRead, schema: searchBarsSchema, handle: searchBars },
  listMakers: { ...catalogRead, handle: listMakers },
  listOrigins: { ...catalogRead, handle: listOrigins },
  getHomeShelves: { ...catalogRead, handle: getHomeShelves },
};
