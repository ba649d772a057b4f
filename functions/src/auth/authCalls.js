import {
  deletePasskeySchema,
  finishPasskeyRegistrationSchema,
  finishPasskeySignInSchema,
  recipientSchema,
  verifyCodeSchema,
} from '../../shared/schemas/authSchemas.js';
import { emptySchema } from '../../shared/schemas/fieldSchemas.js';
import { requestSignInCode, verifySignInCode } from './codeSignIn.js';
import { deleteAccount } from './deleteAccount.js';
import { getAccount } from './getAccount.js';
import { listPasskeyPlatforms } from './passkeyCeremony.js';
import {
  deletePasskey,
  finishPasskeyRegistration,
  startPasskeyRegistration,
} from './passkeyRegistration.js';
import { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn.js';

function getSignInMethods({ smsGatewayAddress, passkeyConfig }) {
  return {
    hasPhoneCodes: smsGatewayAddress !== null,
    passkeyPlatforms: listPasskeyPlatforms(passkeyConfig),
  };
}

export const authCalls = {
  getSignInMethods: { access: 'guest', schema: emptySchema, handle: getSignInMethods },
  requestSignInCode: { access: 'guest', schema: recipientSchema, handle: requestSignInCode },
  verifySignInCode: { access: 'guest', schema: verifyCodeSchema, handle: verifySignInCode },
  startPasskeySignIn: { access: 'guest', schema: emptySchema, handle: startPasskeySignIn },
  finishPasskeySignIn: {
    access: 'guest',
    schema: finishPasskeySignInSchema,
    handle: finishPasskeySignIn,
  },
  startPasskeyRegistration: {
    access: 'account',
    schema: emptySchema,
    handle: startPasskeyRegistration,
  },
  finishPasskeyRegistration: {
    access: 'account',
    schema: finishPasskeyRegistrationSchema,
    handle: finishPasskeyRegistration,
  },
  deletePasskey: { access: 'account', schema: deletePasskeySchema, handle: deletePasskey },
  getAccount: { access: 'account', schema: emptySchema, handle: getAccount },
  deleteAccount: { access: 'account', schema: emptySchema, handle: deleteAccount },
};
