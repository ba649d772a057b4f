/** `describe` for tests that read the real catalog; they run only when CATALOG_DIRECTORY is set. */
export const describeWithRealCatalog = process.env.CATALOG_DIRECTORY ? describe : describe.skip;
