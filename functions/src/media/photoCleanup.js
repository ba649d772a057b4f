import { GrpcStatus } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../firestore/deleteQueryResults.js';
import { getPhotoCollection } from './photoRepository.js';

/** Deletes the photo unless it changed since `snapshot`: a submission may have just attached it. */
export async function deleteUnchangedPhoto(snapshot) {
  try {
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) throw error;
  }
}

/** Deletes the uploads that no submission attached before they expired. */
export async function deleteAbandonedPhotos({ firestore, getNow }) {
  const query = getPhotoCollection(firestore).where('expiresAt', '<=', getNow());
  const { docs } = await query.select().get();
  await Promise.all(docs.map(deleteUnchangedPhoto));
}

/** Published photos have no owner and remain. */
export function deleteUserPhotos({ firestore }, userId) {
  return deleteQueryResults(getPhotoCollection(firestore).where('ownerId', '==', userId));
}
