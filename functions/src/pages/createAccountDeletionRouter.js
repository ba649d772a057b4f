import { Router } from 'express';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { recipientSchema, verifyCodeSchema } from '../../shared/schemas/authSchemas.js';
import { findUserByRecipient } from '../auth/authUsers.js';
import { deleteAccount } from '../auth/deleteAccount.js';
import { consumeOneTimeCode } from '../auth/oneTimeCodes.js';
import { sendOneTimeCode } from '../auth/sendOneTimeCode.js';
import { ApiError } from '../http/ApiError.js';
import { getIpAddress } from '../http/authenticateCaller.js';
import { parseInput } from '../http/parseInput.js';
import {
  renderCodeForm,
  renderDeletionResult,
  renderRecipientForm,
} from './accountDeletionPages.js';
import { sendPage } from './sendPage.js';

const PURPOSE = 'accountDeletion';

const formFieldSchema = z.string().catch('');
const formSchema = z.object({
  recipient: formFieldSchema,
  challengeId: formFieldSchema,
  code: formFieldSchema,
});

const PROBLEM_BY_ERROR_CODE = {
  invalid_argument: 'Enter your e-mail address, or your phone number with + and the country code.',
  rate_limited: 'Too many codes were requested. Please try again later.',
  unavailable: "We couldn't send the code just now. Nothing was changed. Please try again.",
};

function toRecipient({ recipient }) {
  return recipient.includes('@') ? { email: recipient } : { phoneNumber: recipient };
}

async function requestCode(services, request, response) {
  const form = formSchema.parse(request.body ?? {});
  try {
    const recipient = parseInput(recipientSchema, toRecipient(form));
    const sender = { ipAddress: getIpAddress(request) };
    const { challengeId } = await sendOneTimeCode(services, sender, PURPOSE, recipient);
    sendPage(response, renderCodeForm({ ...form, challengeId }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const problem = PROBLEM_BY_ERROR_CODE[error.code];
    sendPage(response.status(error.status), renderRecipientForm(services, { ...form, problem }));
  }
}

function renderCodeRefusal(services, form, { details }) {
  const canRetry = details.remainingAttemptCount > 0 || details.fields?.code;
  return canRetry
    ? renderCodeForm({ ...form, problem: "That code isn't right. Check it and try again." })
    : renderRecipientForm(services, { ...form, problem: 'That code has expired. Get a new one.' });
}

async function confirmDeletion(services, request, response) {
  const form = formSchema.parse(request.body ?? {});
  try {
    const attempt = parseInput(verifyCodeSchema, { ...form, ...toRecipient(form) });
    await consumeOneTimeCode(services, PURPOSE, attempt);
    const user = await findUserByRecipient(services.auth, attempt);
    if (user) await deleteAccount(services, { userId: user.uid });
    sendPage(response, renderDeletionResult({ ...form, wasAccountFound: user !== null }));
  } catch (error) {
    if (error.code === 'invalid_argument') {
      sendPage(response.status(error.status), renderCodeRefusal(services, form, error));
      return;
    }
    logger.error('POST /confirm-account-deletion failed', error);
    const problem = "We couldn't finish deleting your account. Get a new code and try again.";
    sendPage(response.status(500), renderRecipientForm(services, { ...form, problem }));
  }
}

/** Lets a user without the app delete their account, by proving their address with a code. */
export function createAccountDeletionRouter(services) {
  return Router({ strict: true })
    .get('/delete-account', (request, response) =>
      sendPage(response, renderRecipientForm(services, {})),
    )
    .post('/delete-account', (request, response) => requestCode(services, request, response))
    .post('/confirm-account-deletion', (request, response) =>
      confirmDeletion(services, request, response),
    );
}
