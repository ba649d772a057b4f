import { isDeepStrictEqual } from 'node:util';

/** Returns `{ field, before, after }` for each of `fields` that differs from `record`. */
export function listChanges(record, fields) {
  return Object.entries(fields)
    .filter(([field, value]) => !isDeepStrictEqual(record[field], value))
    .map(([field, value]) => ({ field, before: record[field], after: value }));
}
