export function getBarRevision(bar) {
  return bar.changedAt.valueOf();
}

/** Returns a stored bar as curators see it: every fact, but not who submitted it. */
export function toEditableBar(bar) {
  const { authorId, changedAt, importState, ...fields } = bar;
  return { ...fields, revision: getBarRevision(bar) };
}
