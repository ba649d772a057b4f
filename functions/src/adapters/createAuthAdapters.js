import { z } from 'zod';

import { parseEnvironment } from '../../shared/parseEnvironment.js';
import { createSmtpMailer } from './createSmtpMailer.js';

export const AUTH_SECRETS = ['SMTP_PASSWORD'];

const SMTP_SUBMISSION_PORT = 587;
const SMTP_IMPLICIT_TLS_PORT = 465;

const fingerprintsSchema = z
  .string()
  .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(
    z.array(
      z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, {
        error: 'expected SHA-256 fingerprints as colon-separated hexadecimal bytes',
      }),
    ),
  );

const environmentSchema = z.object({
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),
  MAIL_FROM: z.email(),
  SMTP_HOST: z.hostname(),
  SMTP_PORT: z.coerce.number().int().positive().default(SMTP_SUBMISSION_PORT),
  SMTP_USER: z.string(),
  SMTP_PASSWORD: z.string(),
  SMS_GATEWAY_ADDRESS: z
    .string()
    .regex(/^[^@]*\{number\}[^@]*@[^@]+$/, { error: 'expected a form like {number}@example.com' })
    .optional(),
  PASSKEY_DOMAIN: z.hostname().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintsSchema.optional(),
});

function createPasskeyConfig(settings) {
  const { PASSKEY_DOMAIN: domain, APPLE_TEAM_ID: teamId, APPLE_BUNDLE_ID: bundleId } = settings;
  const { ANDROID_PACKAGE_NAME: packageName } = settings;
  const { ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints } = settings;
  if (!domain) return null;
  return {
    domain,
    ios: teamId && bundleId ? { appId: `${teamId}.${bundleId}` } : null,
    android: packageName && fingerprints ? { packageName, fingerprints } : null,
  };
}

/** `smsGatewayAddress` and `passkeyConfig` are null when that sign-in method is not configured. */
export function createAuthAdapters(environment) {
  const settings = parseEnvironment(environmentSchema, environment);
  return {
    mailer: createSmtpMailer({
      from: { name: 'Nibnote', address: settings.MAIL_FROM },
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      secure: settings.SMTP_PORT === SMTP_IMPLICIT_TLS_PORT,
      requireTLS: true,
      auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    }),
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
    smsGatewayAddress: settings.SMS_GATEWAY_ADDRESS ?? null,
    passkeyConfig: createPasskeyConfig(settings),
  };
}
