import { once } from 'node:events';
import { createServer } from 'node:net';

import { getPorts, LOOPBACK_HOST } from '../../../../dev/backend/addresses.js';
import { createAuthAdapters } from '../createAuthAdapters.js';
import { createSmtpMailer } from '../createSmtpMailer.js';

const FINGERPRINT = Array(32).fill('0A').join(':');
const MESSAGE = { to: 'taster@example.test', subject: 'Subject', text: 'Text' };
const REQUIRED_ENVIRONMENT = {
  OPERATOR_NAME: 'Operator',
  OPERATOR_EMAIL: 'operator@example.test',
  MAIL_FROM: 'codes@example.test',
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_USER: 'user',
  SMTP_PASSWORD: 'password',
};

function createAdapters(environment) {
  return createAuthAdapters({ ...REQUIRED_ENVIRONMENT, ...environment });
}

describe('createAuthAdapters', () => {
  it('leaves phone codes and passkeys off by default', () => {
    expect(createAdapters()).toMatchObject({ smsGatewayAddress: null, passkeyConfig: null });
  });

  it('enables passkeys only on the configured platform', () => {
    const { passkeyConfig } = createAdapters({
      PASSKEY_DOMAIN: 'example.test',
      ANDROID_PACKAGE_NAME: 'test.example',
      ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    });
    expect(passkeyConfig).toEqual({
      domain: 'example.test',
      ios: null,
      android: { packageName: 'test.example', fingerprints: [FINGERPRINT, FINGERPRINT] },
    });
  });

  it.each([
    [{ OPERATOR_NAME: '' }, 'OPERATOR_NAME is not set'],
    [{ SMS_GATEWAY_ADDRESS: 'sms@example.test' }, 'SMS_GATEWAY_ADDRESS is invalid'],
    [{ PASSKEY_DOMAIN: 'https://example.test' }, 'PASSKEY_DOMAIN is invalid'],
    [{ ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' }, 'ANDROID_CERTIFICATE_FINGERPRINTS is invalid'],
  ])('refuses %j', (environment, expectedMessage) => {
    expect(() => createAdapters(environment)).toThrow(expectedMessage);
  });

  it('sends nothing to an SMTP server without TLS', async () => {
    const { mailer } = createAdapters({ SMTP_PORT: String(getPorts().smtp) });
    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  });
});

describe('createSmtpMailer', () => {
  it.each([
    ['closes the connection', (socket) => socket.destroy(), 'ECONNECTION'],
    ['never answers', (socket) => socket.resume(), 'ETIMEDOUT'],
  ])('rejects when the server %s', async (description, handleConnection, code) => {
    const server = createServer(handleConnection).listen(0, LOOPBACK_HOST).unref();
    await once(server, 'listening');
    const { port } = server.address();
    const mailer = createSmtpMailer({ host: LOOPBACK_HOST, port, greetingTimeout: 500 });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code });
    server.close();
  });
});
