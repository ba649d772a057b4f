import { z } from 'zod';

const STORAGE_KEY = 'sessionUser.v1';

const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  isEmailVerified: z.boolean(),
});

export function toSessionUser({ uid, email, phoneNumber, emailVerified }) {
  return { id: uid, email, phoneNumber, isEmailVerified: emailVerified };
}

/**
 * Returns who was signed in when the app last ran, or null. Firebase Auth knows too, but tells
 * only after a network request. Both are in secure storage, so they survive a reinstall together.
 */
export async function readStoredUser(secureStorage) {
  try {
    return userSchema.nullable().parse(JSON.parse(await secureStorage.getItem(STORAGE_KEY)));
  } catch (error) {
    console.warn(`Skipped the unreadable record ${STORAGE_KEY}: ${error.name}`);
    return null;
  }
}

export function writeStoredUser(secureStorage, user) {
  return user
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(user))
    : secureStorage.removeItem(STORAGE_KEY);
}
