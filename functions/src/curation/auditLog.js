import { randomUUID } from 'node:crypto';

import { createFieldError } from '../http/ApiError.js';

const AUDIT_PAGE_SIZE = 50;

function getAuditCollection(firestore) {
  return firestore.collection('auditLog');
}

function toLabel({ id, name }) {
  return { id, name };
}

/**
 * Adds an audit entry to `writer`, so that it commits with the action. `subject` and `survivor`
 * are bars or makers. An entry holds no user id, so account deletion does not rewrite the log.
 * `caller` is null for the operator's script.
 */
export function stageAuditEntry({ firestore, getNow }, caller, writer, entry) {
  const { action, subject, survivor, note = null, changes = [] } = entry;
  const id = randomUUID();
  writer.create(getAuditCollection(firestore).doc(id), {
    id,
    at: getNow().toISOString(),
    curatorEmail: caller?.token.email ?? null,
    action,
    subject: toLabel(subject),
    survivor: survivor ? toLabel(survivor) : null,
    note,
    changes,
  });
}

export async function listAuditEntries({ firestore }, caller, { cursor }) {
  const collection = getAuditCollection(firestore);
  let query = collection.orderBy('at', 'desc').limit(AUDIT_PAGE_SIZE + 1);
  if (cursor) {
    const cursorSnapshot = await collection.doc(cursor).get();
    if (!cursorSnapshot.exists) {
      throw createFieldError('cursor', `must be the id of an entry, received ${cursor}`);
    }
    query = query.startAfter(cursorSnapshot);
  }
  const { docs } = await query.get();
  const entries = docs.slice(0, AUDIT_PAGE_SIZE).map((document) => document.data());
  return { entries, cursor: docs.length > AUDIT_PAGE_SIZE ? entries.at(-1).id : null };
}
