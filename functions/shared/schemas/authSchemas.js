import { z } from 'zod';

import { createTextSchema, idSchema } from './fieldSchemas.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_PASSKEY_COUNT = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_NUMBER_LENGTH = 40;
const MAX_PASSKEY_NAME_LENGTH = 60;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .trim()
  .toLowerCase()
  .pipe(z.email({ error: 'must be an e-mail address' }));

/** Checks only the form; the server also checks the number against its country's numbering plan. */
export const phoneNumberSchema = createTextSchema(MAX_PHONE_NUMBER_LENGTH)
  .transform((text) => text.replace(/[\s().-]/g, ''))
  .pipe(z.e164({ error: 'must be a phone number that starts with + and the country code' }));

export const codeSchema = z
  .string({ error: 'must be a string' })
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), { error: `must have ${CODE_LENGTH} digits` });

export const recipientSchema = z
  .object({ email: emailSchema.nullish(), phoneNumber: phoneNumberSchema.nullish() })
  .refine(({ email, phoneNumber }) => Boolean(email) !== Boolean(phoneNumber), {
    error: 'must have either email or phoneNumber',
  });

export const verifyCodeSchema = recipientSchema.safeExtend({
  challengeId: idSchema,
  code: codeSchema,
});

const base64UrlSchema = z.base64url({ error: 'must be base64url text' });

function createCredentialSchema(responseFields) {
  return z.object({
    id: base64UrlSchema,
    rawId: base64UrlSchema,
    type: z.literal('public-key', { error: 'must be public-key' }),
    response: z.object({ clientDataJSON: base64UrlSchema, ...responseFields }),
  });
}

export const finishPasskeyRegistrationSchema = z.object({
  challengeId: idSchema,
  name: createTextSchema(MAX_PASSKEY_NAME_LENGTH).trim().min(1, { error: 'must not be empty' }),
  credential: createCredentialSchema({ attestationObject: base64UrlSchema }),
});

export const finishPasskeySignInSchema = z.object({
  challengeId: idSchema,
  credential: createCredentialSchema({
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: base64UrlSchema,
  }),
});

export const deletePasskeySchema = z.object({
  passkeyId: z.hash('sha256', { error: 'must be a passkey id' }),
});
