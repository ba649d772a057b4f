import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';

/** iOS names the cause in `error.code`, and Android in `error.message`. */
const CANCELLATION_PATTERN = /user_?cancelled/i;
const ERROR_CODE_PATTERNS = [
  ['passkey/no-credential', /NoCredentials/],
  ['passkey/no-biometrics', /biometric/i],
  ['passkey/already-registered', /InvalidState/],
];

async function runCeremony(ceremony, options) {
  try {
    return await ceremony(options);
  } catch (cause) {
    const description = `${cause.code} ${cause.message}`;
    if (CANCELLATION_PATTERN.test(description)) return null;
    const [code] = ERROR_CODE_PATTERNS.find(([, pattern]) => pattern.test(description)) ?? [];
    const error = new Error(`The passkey request failed with ${description}`, { cause });
    throw Object.assign(error, { code: code ?? 'passkey/failed' });
  }
}

/**
 * `createCredential` and `signChallenge` take WebAuthn options as JSON and resolve to the
 * credential, or to null when the user cancels. They reject with a `passkey/...` error code.
 */
export const passkeys = {
  platform: Platform.OS,
  isSupported,
  createCredential: (options) => runCeremony(create, options),
  signChallenge: (options) => runCeremony(get, options),
};
