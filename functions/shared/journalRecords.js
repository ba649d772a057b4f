/** The two kinds of journal record, by the name of their Firestore collection and API field. */
export const RECORD_KINDS = ['tastings', 'collectionItems'];

/** A user has many tastings of a bar, but one collection item. */
export function getRecordId(kind, record) {
  return kind === 'tastings' ? record.id : record.barId;
}

export function createTombstone(kind, recordId, updatedAt) {
  const idField = kind === 'tastings' ? 'id' : 'barId';
  return { [idField]: recordId, updatedAt, deletedAt: updatedAt };
}

export function createCollectionItem(barId, updatedAt, addedAt = updatedAt) {
  return { barId, addedAt, updatedAt, deletedAt: null };
}

export function isLiveRecord(record) {
  return Boolean(record) && !record.deletedAt;
}

/** Last write wins. At equal `updatedAt` a deletion wins, and otherwise `current` stays. */
export function isNewerRecord(candidate, current) {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return !isLiveRecord(candidate) && isLiveRecord(current);
}
