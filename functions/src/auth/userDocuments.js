export function getUserReference(firestore, userId) {
  return firestore.collection('users').doc(userId);
}

/** Writes `id` and `createdAt` of an Auth `user`, keeping the fields that billing stores. */
export async function storeUserDocument(firestore, user) {
  const fields = { id: user.uid, createdAt: new Date(user.metadata.creationTime).toISOString() };
  await getUserReference(firestore, user.uid).set(fields, { merge: true });
  return fields;
}
