import { getPorts, LOOPBACK_HOST } from '../backend/addresses.js';

export const DEV_SMS_GATEWAY_ADDRESS = '{number}@sms.example.test';

/** Returns the messages that the local SMTP server received for a recipient, oldest first. */
export async function fetchMessages({ email, phoneNumber }) {
  const to = email ?? DEV_SMS_GATEWAY_ADDRESS.replace('{number}', phoneNumber.slice(1));
  const inboxUrl = `http://${LOOPBACK_HOST}:${getPorts().inbox}`;
  const response = await fetch(`${inboxUrl}/?to=${encodeURIComponent(to)}`);
  return JSON.parse(await response.text());
}

export async function fetchLatestCode(recipient) {
  const messages = await fetchMessages(recipient);
  return /^\d+/.exec(messages.at(-1).text)[0];
}
