async function findUser(auth, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

export function findUserById(auth, userId) {
  return findUser(auth, { uid: userId });
}

export function findUserByRecipient(auth, { email, phoneNumber }) {
  return findUser(auth, email ? { email } : { phoneNumber });
}

export async function findOrCreateUser(auth, { email, phoneNumber }) {
  try {
    return await auth.createUser(email ? { email, emailVerified: true } : { phoneNumber });
  } catch (error) {
    const existingUser = await findUserByRecipient(auth, { email, phoneNumber });
    if (!existingUser) throw error;
    return existingUser;
  }
}
