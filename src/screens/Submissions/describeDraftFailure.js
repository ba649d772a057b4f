import { MAX_DAILY_SUBMISSION_COUNT } from '../../../functions/shared/limits.js';
import { getUserMessage, isConnectionError } from '../../data/RequestError.js';

const MESSAGES = {
  invalid_argument: "Some of these details can't be accepted. Check them and submit again.",
  payload_too_large: 'The photo is too large. Take another, or remove it.',
  not_found: 'That bar is no longer in the catalog.',
  rate_limited: `You've reached today's limit of ${MAX_DAILY_SUBMISSION_COUNT}. It resets tomorrow.`,
};
const PHOTO_MESSAGE = "The photo can't be used. Take another, or remove it.";

/** Returns, in the user's words, why a draft was not sent. */
export function describeDraftFailure(failure) {
  const { code, fields, existingBar } = failure;
  if (existingBar) {
    const barName = [existingBar.name, existingBar.makerName].filter(Boolean).join(' by ');
    return existingBar.status === 'pending'
      ? `You already sent this barcode, for ${barName}.`
      : `This barcode is already in the catalog: ${barName}.`;
  }
  if (fields.includes('photo')) return PHOTO_MESSAGE;
  if (isConnectionError(failure)) return 'Not sent yet: the connection failed.';
  return MESSAGES[code] ?? `Not sent yet. ${getUserMessage(failure)}`;
}
