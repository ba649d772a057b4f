import { memoizeByReference } from '../../../functions/shared/memoizeByReference.js';

/**
 * Returns a string that changes when the server's copy of the journal's tastings does, whether by
 * a confirmed write or by another device. A queued or rejected write leaves it unchanged.
 */
export const getSyncedTastingsVersion = memoizeByReference((tastingEntriesById) => {
  const updateTimes = [...tastingEntriesById.values()]
    .map(({ record, write }) => (write ? write.baseUpdatedAt : record.updatedAt))
    .filter((updatedAt) => updatedAt !== null);
  const latestTime = updateTimes.reduce((latest, time) => (time > latest ? time : latest), '');
  return `${updateTimes.length}/${latestTime}`;
});
