import { MAX_PASSKEY_COUNT } from '../../functions/shared/schemas/authSchemas.js';
import { formatCount } from '../domain/formatText.js';
import { getUserMessage } from './RequestError.js';

const WRONG_LOGIN_MESSAGE = "That e-mail and password don't match. Try again or reset it.";
const WEAK_PASSWORD_MESSAGE = 'That password is too easy to guess. Choose a longer one.';

/** By the server's `reason`, or by the error code of Firebase Auth or an adapter. */
const MESSAGES = {
  'auth/invalid-credential': WRONG_LOGIN_MESSAGE,
  'auth/wrong-password': WRONG_LOGIN_MESSAGE,
  'auth/user-not-found': WRONG_LOGIN_MESSAGE,
  'auth/email-already-in-use': 'That e-mail already has an account. Sign in instead.',
  'auth/invalid-email': 'Enter an e-mail address like name@example.com.',
  'auth/weak-password': WEAK_PASSWORD_MESSAGE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD_MESSAGE,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/operation-not-allowed': "This way of signing in isn't available. Choose another.",
  'auth/account-exists-with-different-credential':
    'That e-mail already has an account. Sign in with an e-mailed code.',
  'auth/network-request-failed': getUserMessage({ code: 'unreachable' }),
  'google/failed': "Google didn't complete the sign-in. Try again or choose another way.",
  'passkey/no-credential':
    'This phone has no Nibnote passkey. Sign in another way, then add one in Profile.',
  'passkey/no-biometrics': 'Set up face or fingerprint unlock on this phone to use passkeys.',
  'passkey/already-registered': 'This phone already has a passkey for your account.',
  'passkey/failed': "This phone couldn't use a passkey just now. Try again.",
  passkey_unknown: 'That passkey no longer belongs to an account. Sign in another way.',
  passkey_rejected: "That passkey wasn't accepted. Try again.",
  passkey_limit: `You can have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
  email_unverified: 'Verify your e-mail address first. The link is in your inbox.',
  code_expired: 'That code no longer works. Send a new one.',
  mail_unavailable: "We can't send codes right now. Try again soon, or sign in another way.",
};

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

function describeWrongCode(remainingAttemptCount) {
  return remainingAttemptCount > 0
    ? `That code isn't right. ${formatCount(remainingAttemptCount, 'attempt')} left.`
    : "That code isn't right, and it was the last attempt. Send a new one.";
}

/** Returns why a sign-in or an account change was refused, in the user's words. */
export function getAccountErrorMessage(error) {
  const { reason, remainingAttemptCount, retryAt, fields } = error.details ?? {};
  if (error.code === 'unauthenticated') return getUserMessage(error);
  if (reason === 'code_incorrect') return describeWrongCode(remainingAttemptCount);
  if (retryAt) return `Too many requests. Try again after ${timeFormat.format(new Date(retryAt))}.`;
  if (fields?.phoneNumber) return "We can't text that number. Check it and its country code.";
  return MESSAGES[reason ?? error.code] ?? getUserMessage(error);
}
