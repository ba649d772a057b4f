import { createReporter } from './createReporter.js';
import { planImport } from './merge/planImport.js';
import { readCatalogRecords } from './readCatalogRecords.js';

/** Returns the bars, in their stored form, that importing `paths` into an empty database gives. */
export async function parseCatalog(
  paths,
  { keepsImageUrls = false, reporter = createReporter() } = {},
) {
  const entries = await readCatalogRecords(paths, { keepsImageUrls, reporter });
  const emptyDatabase = { storedBars: [], makerOverrides: new Map() };
  const plans = planImport(entries, { ...emptyDatabase, now: new Date(), reporter });
  return plans.map(([{ bar }]) => bar);
}
