import { deleteQueryResults } from '../firestore/deleteQueryResults.js';
import { deleteUserPhotos } from '../media/photoCleanup.js';
import { queryUserSubmissions } from './submissionRepository.js';

/** `authorId` is not indexed in memory and derives nothing, so the bar needs no rebuild. */
function releaseBar(snapshot) {
  if (snapshot.get('status') === 'published') return snapshot.ref.update({ authorId: null });
  return snapshot.ref.delete();
}

/** Deletes the user's submissions, pending bars and photos. Published bars lose their author. */
export async function deleteUserSubmissions(services, userId) {
  const { firestore } = services;
  // Submissions go first, so that no curator can publish a bar or photo that is being deleted.
  await deleteQueryResults(queryUserSubmissions(firestore, userId));
  const bars = await firestore
    .collection('bars')
    .where('authorId', '==', userId)
    .select('status')
    .get();
  await Promise.all([...bars.docs.map(releaseBar), deleteUserPhotos(services, userId)]);
}
