import { deleteQueryResults } from '../firestore/deleteQueryResults.js';

export async function deleteUserScans({ firestore }, userId) {
  for (const collectionName of ['scanEvents', 'scanQuotas']) {
    await deleteQueryResults(
      firestore.collection(collectionName).where('userOrDeviceId', '==', userId),
    );
  }
}
