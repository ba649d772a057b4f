/** Deletes every document that `query` matches. */
export async function deleteQueryResults(query) {
  const snapshot = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...snapshot.docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
