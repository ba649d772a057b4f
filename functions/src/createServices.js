import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createCatalogIndex } from './catalog/createCatalogIndex.js';

/**
 * Returns the object that every handler receives: the Firebase clients, the clock, the catalog
 * index and the entry point's `adapters`, which include `publicUrl`, the URL of the function.
 */
export function createServices(firebaseApp, adapters) {
  const firestore = getFirestore(firebaseApp);
  return {
    auth: getAuth(firebaseApp),
    firestore,
    getNow: () => new Date(),
    catalogIndex: createCatalogIndex(firestore),
    ...adapters,
  };
}
