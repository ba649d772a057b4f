import * as logger from 'firebase-functions/logger';

import { DAY_MS, HOUR_MS } from '../../shared/durations.js';
import { CODE_LIFETIME_MINUTES } from '../../shared/schemas/authSchemas.js';
import { consumeRateLimit } from '../firestore/consumeRateLimit.js';
import { ApiError, createFieldError } from '../http/ApiError.js';
import { createOneTimeCode } from './oneTimeCodes.js';

const ACTION_BY_PURPOSE = {
  signIn: 'sign in to Nibnote',
  accountDeletion: 'delete your Nibnote account',
};

function listRateLimits({ deviceId, ipAddress }, { email, phoneNumber }) {
  const recipient = email ?? phoneNumber;
  return [
    { name: 'codes an hour per IP address', subject: ipAddress, maxCount: 30, windowMs: HOUR_MS },
    { name: 'codes an hour per device', subject: deviceId, maxCount: 10, windowMs: HOUR_MS },
    { name: 'codes an hour per recipient', subject: recipient, maxCount: 5, windowMs: HOUR_MS },
    { name: 'codes a day per recipient', subject: recipient, maxCount: 10, windowMs: DAY_MS },
    // Text messages are billed, so their total is bounded too.
    {
      name: 'text messages an hour',
      subject: phoneNumber && 'all',
      maxCount: 500,
      windowMs: HOUR_MS,
    },
  ].filter(({ subject }) => subject);
}

async function resolveGatewayAddress(smsGatewayAddress, phoneNumber) {
  if (!smsGatewayAddress) {
    throw createFieldError('phoneNumber', 'is not accepted, because no SMS gateway is configured');
  }
  const { parsePhoneNumberFromString } = await import('libphonenumber-js/min');
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  // The parser drops a national prefix ("+44 0..."), which would give one phone two accounts.
  if (!parsedNumber?.isValid() || parsedNumber.number !== phoneNumber) {
    throw createFieldError('phoneNumber', `must be a valid E.164 number, received ${phoneNumber}`);
  }
  return smsGatewayAddress.replace('{number}', phoneNumber.slice(1));
}

async function deliverCode(mailer, { to, purpose, code }) {
  try {
    await mailer.sendMail({
      to,
      subject: 'Your Nibnote code',
      text:
        `${code} is your code to ${ACTION_BY_PURPOSE[purpose]}. ` +
        `It works for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this.`,
    });
  } catch (error) {
    logger.error(`Sending a code failed with ${error.code} at SMTP command ${error.command}`);
    throw new ApiError('unavailable', 'The SMTP server did not accept the message', {
      reason: 'mail_unavailable',
    });
  }
}

/**
 * Sends a code to `recipient.email` or `recipient.phoneNumber` and returns `{ challengeId }`.
 * It never looks the recipient up, so neither response nor timing reveals an account.
 */
export async function sendOneTimeCode(services, sender, purpose, recipient) {
  const to =
    recipient.email ??
    (await resolveGatewayAddress(services.smsGatewayAddress, recipient.phoneNumber));

  const releaseFunctions = [];
  try {
    for (const rateLimit of listRateLimits(sender, recipient)) {
      releaseFunctions.push(await consumeRateLimit(services, rateLimit));
    }
    const { challengeId, code } = await createOneTimeCode(services, purpose, recipient);
    await deliverCode(services.mailer, { to, purpose, code });
    return { challengeId };
  } catch (error) {
    // Only a sent code counts, so that retrying during an outage does not lock anybody out.
    await Promise.all(releaseFunctions.map((release) => release()));
    throw error;
  }
}
