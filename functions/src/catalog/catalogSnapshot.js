export async function writeCatalogSnapshot() {}

export async function compactCatalogSnapshot() {}
