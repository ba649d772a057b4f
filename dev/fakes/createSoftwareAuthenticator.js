import { encodeCBOR } from '@levischuck/tiny-cbor';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const CREDENTIAL_ID_BYTES = 16;
const AAGUID_BYTES = 16;
const COORDINATE_BYTES = 32;
const DER_TAGS = { integer: 0x02, sequence: 0x30 };

const encodeText = (text) => new TextEncoder().encode(text);
const concatenate = (...parts) => Uint8Array.from(parts.flatMap((part) => [...part]));
const hashBytes = async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));

function encodeBase64Url(bytes) {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function encodeDerInteger(bytes) {
  const digits = bytes.slice(bytes.findIndex((byte) => byte !== 0));
  const value = digits[0] >= 0x80 ? [0, ...digits] : digits;
  return [DER_TAGS.integer, value.length, ...value];
}

/** Web Crypto returns an ECDSA signature as two raw integers, and WebAuthn expects DER. */
async function signBytes(privateKey, bytes) {
  const algorithm = { name: 'ECDSA', hash: 'SHA-256' };
  const signature = new Uint8Array(await crypto.subtle.sign(algorithm, privateKey, bytes));
  const integers = concatenate(
    encodeDerInteger(signature.slice(0, COORDINATE_BYTES)),
    encodeDerInteger(signature.slice(COORDINATE_BYTES)),
  );
  return concatenate([DER_TAGS.sequence, integers.length], integers);
}

/** Returns the COSE form (RFC 9053) of a P-256 key: type EC2, algorithm ES256, curve, x and y. */
async function encodeCoseKey(publicKey) {
  const point = new Uint8Array(await crypto.subtle.exportKey('raw', publicKey)).slice(1);
  return encodeCBOR(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, point.slice(0, COORDINATE_BYTES)],
      [-3, point.slice(COORDINATE_BYTES)],
    ]),
  );
}

/**
 * Returns a WebAuthn authenticator that holds one discoverable ES256 credential and signs real
 * challenges. Without `origin` it reports the relying party's domain, as iOS does.
 */
export function createSoftwareAuthenticator({ origin, verifiesUser = true } = {}) {
  const userFlags = FLAGS.userPresent | (verifiesUser ? FLAGS.userVerified : 0);
  let credential = null;

  function encodeClientData(type, challenge, rpId) {
    return encodeText(JSON.stringify({ type, challenge, origin: origin ?? `https://${rpId}` }));
  }

  /** The signature counter stays 0, as it does for synced passkeys. */
  async function encodeAuthenticatorData(rpId, flags) {
    return concatenate(await hashBytes(encodeText(rpId)), [flags], [0, 0, 0, 0]);
  }

  function toPublicKeyCredential(clientData, response) {
    const id = encodeBase64Url(credential.id);
    const clientDataJSON = encodeBase64Url(clientData);
    return { id, rawId: id, type: 'public-key', response: { clientDataJSON, ...response } };
  }

  async function createCredential({ challenge, rp, user }) {
    const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
    const { privateKey, publicKey } = await crypto.subtle.generateKey(algorithm, false, ['sign']);
    const id = crypto.getRandomValues(new Uint8Array(CREDENTIAL_ID_BYTES));
    credential = { id, privateKey, userHandle: user.id };

    const authData = concatenate(
      await encodeAuthenticatorData(rp.id, userFlags | FLAGS.hasCredentialData),
      new Uint8Array(AAGUID_BYTES),
      [0, CREDENTIAL_ID_BYTES],
      id,
      await encodeCoseKey(publicKey),
    );
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return toPublicKeyCredential(encodeClientData('webauthn.create', challenge, rp.id), {
      attestationObject: encodeBase64Url(encodeCBOR(attestation)),
    });
  }

  async function signChallenge({ challenge, rpId }) {
    const clientData = encodeClientData('webauthn.get', challenge, rpId);
    const authenticatorData = await encodeAuthenticatorData(rpId, userFlags);
    const signedBytes = concatenate(authenticatorData, await hashBytes(clientData));
    return toPublicKeyCredential(clientData, {
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(await signBytes(credential.privateKey, signedBytes)),
      userHandle: credential.userHandle,
    });
  }

  return { createCredential, signChallenge, hasCredential: () => credential !== null };
}
