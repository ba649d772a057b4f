import { randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { fetchLatestCode, fetchMessages } from '../../../../dev/mail/inbox.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import {
  createRandomEmail,
  createRandomPhoneNumber,
} from '../../../../dev/testing/createRandomRecipient.js';
import { createTestUser, fetchIdToken } from '../../../../dev/testing/createTestUser.js';
import { registerPasskey } from '../../../../dev/testing/registerPasskey.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { waitUntil } from '../../../../dev/testing/waitUntil.js';
import { MINUTE_MS, SECOND_MS } from '../../../shared/durations.js';

const START_TIME = new Date('2030-01-01T12:00:00Z');

jest.mock('firebase-functions/logger');

let server;
let guest;

beforeAll(async () => {
  server = await startApiServer();
});
beforeEach(() => {
  server.services.getNow = () => START_TIME;
  guest = createApiCaller({ apiUrl: server.apiUrl });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

/** Requests a code and returns the body of the matching verifySignInCode request. */
async function requestCode(recipient = { email: createRandomEmail() }) {
  const { challengeId } = await guest.call('requestSignInCode', recipient);
  return { ...recipient, challengeId, code: await fetchLatestCode(recipient) };
}

function toWrongAttempt(attempt) {
  return { ...attempt, code: attempt.code === '000000' ? '000001' : '000000' };
}

async function signInWithCode(recipient) {
  const { customToken } = await guest.call('verifySignInCode', await requestCode(recipient));
  return server.services.auth.getUser(jwt.decode(customToken).uid);
}

async function sendAttempt(attempt) {
  const { body } = await guest.send('verifySignInCode', attempt);
  return body.error?.reason ?? 'accepted';
}

function sendInParallel(count, send) {
  return Promise.all(Array.from({ length: count }, send));
}

describe('a sign-in code', () => {
  it('creates a verified account for a new e-mail address', async () => {
    const email = createRandomEmail();
    expect(await signInWithCode({ email })).toMatchObject({ email, emailVerified: true });
  });

  it('reaches a phone through the gateway, and opens the same account each time', async () => {
    const phoneNumber = createRandomPhoneNumber();
    const { uid } = await signInWithCode({ phoneNumber });
    expect(await signInWithCode({ phoneNumber })).toMatchObject({ uid, phoneNumber });
  });

  it('opens a verified password account and keeps its password', async () => {
    const user = await createTestUser();
    expect((await signInWithCode({ email: user.email })).uid).toBe(user.userId);
    await expect(fetchIdToken(user)).resolves.toEqual(expect.any(String));
  });

  it('is stored without the code, the recipient or the challenge id', async () => {
    const { challengeId } = await requestCode();
    const { docs } = await server.services.firestore.collection('oneTimeCodes').get();
    expect(docs.map(({ id }) => id)).not.toContain(challengeId);
    expect(Object.keys(docs[0].data()).sort()).toEqual([
      'codeHash',
      'expiresAt',
      'remainingAttemptCount',
    ]);
  });

  it('is accepted once among parallel requests', async () => {
    const attempt = await requestCode();
    const outcomes = await sendInParallel(6, () => sendAttempt(attempt));
    expect(outcomes.sort()).toEqual(['accepted', ...Array(5).fill('code_expired')]);
  });

  it('is accepted on the fifth attempt', async () => {
    const attempt = await requestCode();
    await sendInParallel(4, () => sendAttempt(toWrongAttempt(attempt)));
    expect(await sendAttempt(attempt)).toBe('accepted');
  });

  it('allows five of twelve parallel attempts and then refuses the right code', async () => {
    const attempt = await requestCode();
    const outcomes = await sendInParallel(12, () => sendAttempt(toWrongAttempt(attempt)));
    expect(outcomes.filter((outcome) => outcome === 'code_incorrect')).toHaveLength(5);
    expect(await sendAttempt(attempt)).toBe('code_expired');
  });

  it.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'code_expired'],
  ])('after %i ms is %s', async (ageMs, expectedOutcome) => {
    const attempt = await requestCode();
    server.services.getNow = () => new Date(START_TIME.getTime() + ageMs);
    expect(await sendAttempt(attempt)).toBe(expectedOutcome);
  });

  it('does not open the account of another address', async () => {
    const { email } = await createTestUser();
    expect(await sendAttempt({ ...(await requestCode()), email })).toBe('code_incorrect');
  });
});

describe('the first code sign-in to an unverified account', () => {
  it('invalidates the password and its sessions', async () => {
    const registrant = await createTestUser({ isEmailVerified: false, apiUrl: server.apiUrl });
    // Firebase records a revocation to the second.
    const nextSecondMs = (jwt.decode(registrant.idToken).iat + 1) * SECOND_MS;
    await waitUntil(() => expect(Date.now()).toBeGreaterThan(nextSecondMs));

    const user = await signInWithCode({ email: registrant.email });

    expect(user).toMatchObject({ uid: registrant.userId, emailVerified: true });
    await expect(fetchIdToken(registrant)).rejects.toThrow(/INVALID_/);
    expect((await registrant.send('getAccount')).status).toBe(401);
  });

  it('removes the passkeys and the phone number that were added before', async () => {
    const { auth, firestore } = server.services;
    const registrant = await createTestUser({ apiUrl: server.apiUrl });
    await registerPasskey(registrant);
    const phoneNumber = createRandomPhoneNumber();
    await auth.updateUser(registrant.userId, { emailVerified: false, phoneNumber });

    const user = await signInWithCode({ email: registrant.email });

    expect(user.phoneNumber).toBeUndefined();
    expect(await firestore.collection(`users/${user.uid}/passkeys`).listDocuments()).toEqual([]);
  });
});

describe('requestSignInCode', () => {
  it('answers alike for a known and an unknown address', async () => {
    const expectedResponse = { status: 200, body: { challengeId: expect.any(String) } };
    for (const email of [(await createTestUser()).email, createRandomEmail()]) {
      expect(await guest.send('requestSignInCode', { email })).toEqual(expectedResponse);
    }
  });

  it('sends five codes an hour to one address, whatever its case and the device', async () => {
    const email = createRandomEmail();
    const responses = await sendInParallel(7, (_item, index) =>
      createApiCaller({ apiUrl: server.apiUrl }).send('requestSignInCode', {
        email: index % 2 === 0 ? email : email.toUpperCase(),
      }),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect(await fetchMessages({ email })).toHaveLength(5);
  });

  it('sends ten codes an hour for one device', async () => {
    await sendInParallel(10, () => requestCode());
    const { body } = await guest.send('requestSignInCode', { email: createRandomEmail() });
    expect(body.error).toMatchObject({ code: 'rate_limited', retryAt: '2030-01-01T13:00:00.000Z' });
  });

  it('sends thirty codes an hour for one IP address', async () => {
    jest.spyOn(server.services.mailer, 'sendMail').mockResolvedValue();
    const statuses = [];
    for (let index = 0; index < 31; index += 1) {
      const response = await fetch(`${server.apiUrl}/requestSignInCode`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Device-Id': randomUUID(),
          'X-Forwarded-For': `192.0.2.${index}, ${guest.deviceId}`,
        },
        body: JSON.stringify({ email: createRandomEmail() }),
      });
      statuses.push(response.status);
    }
    expect(statuses).toEqual([...Array(30).fill(200), 429]);
  });

  it.each([
    [{}, 'body'],
    [{ email: 'a@example.test', phoneNumber: '+12025550123' }, 'body'],
    [{ email: 'a@example.test\r\nBcc: b@example.test' }, 'email'],
    [{ email: 'a@example.test, b@example.test' }, 'email'],
    [{ phoneNumber: '202 555 0123' }, 'phoneNumber'],
    [{ phoneNumber: '+1 202 555 012' }, 'phoneNumber'],
    [{ phoneNumber: '+44 (0)20 7946 0958' }, 'phoneNumber'],
  ])('refuses %j', async (recipient, field) => {
    const { status, body } = await guest.send('requestSignInCode', recipient);
    expect(status).toBe(400);
    expect(body.error.fields).toHaveProperty(field);
  });

  it('refuses and hides phone codes without a gateway', async () => {
    jest.replaceProperty(server.services, 'smsGatewayAddress', null);
    const { status } = await guest.send('requestSignInCode', { phoneNumber: '+12025550123' });
    expect(status).toBe(400);
    expect(await guest.call('getSignInMethods')).toMatchObject({ hasPhoneCodes: false });
  });
});

describe('while the SMTP server is down', () => {
  function failMailDelivery() {
    return jest.spyOn(server.services.mailer, 'sendMail').mockRejectedValue(new Error('refused'));
  }

  it('a request gets 503 and does not count toward the limits', async () => {
    const email = createRandomEmail();
    const sendMail = failMailDelivery();
    for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
      expect(await guest.send('requestSignInCode', { email })).toMatchObject({
        status: 503,
        body: { error: { reason: 'mail_unavailable' } },
      });
    }
    sendMail.mockRestore();
    expect(await signInWithCode({ email })).toMatchObject({ email });
  });

  it('a code that was sent earlier still works', async () => {
    const attempt = await requestCode();
    failMailDelivery();
    await guest.send('requestSignInCode', { email: attempt.email });
    expect(await sendAttempt(attempt)).toBe('accepted');
  });
});
