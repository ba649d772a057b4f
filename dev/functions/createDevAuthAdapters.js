import { createSmtpMailer } from '../../functions/src/adapters/createSmtpMailer.js';
import { getPorts, LOOPBACK_HOST } from '../backend/addresses.js';
import { DEV_SMS_GATEWAY_ADDRESS } from '../mail/inbox.js';

export function createDevAuthAdapters() {
  return {
    mailer: createSmtpMailer({
      from: 'codes@example.test',
      host: LOOPBACK_HOST,
      port: getPorts().smtp,
    }),
    operator: { name: 'the operator of this development server', email: 'operator@example.test' },
    smsGatewayAddress: DEV_SMS_GATEWAY_ADDRESS,
    passkeyConfig: {
      domain: 'nibnote.example.test',
      ios: { appId: 'DEVTEAM000.test.example.nibnote' },
      android: {
        packageName: 'test.example.nibnote',
        fingerprints: [Array(32).fill('AB').join(':')],
      },
    },
  };
}
