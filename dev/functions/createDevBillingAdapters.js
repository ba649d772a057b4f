import { ReceiptError } from '../../functions/src/billing/ReceiptError.js';
import { decodeFakeReceipt } from '../billing/fakeReceipts.js';

function tryDecodeFakeReceipt(receipt) {
  try {
    return decodeFakeReceipt(receipt);
  } catch (error) {
    throw new ReceiptError('rejected', 'token holds invalid JSON', { cause: error });
  }
}

const fakeVerifier = {
  async verifyReceipt(receipt) {
    const purchase = tryDecodeFakeReceipt(receipt);
    if (!purchase) throw new ReceiptError('rejected', 'token must come from createFakeReceipt');
    return { store: receipt.store, ...purchase };
  },
  async verifyNotification() {
    throw new ReceiptError('rejected', 'The fake store sends no notifications');
  },
};

export function createDevBillingAdapters() {
  return { receiptVerifiers: { appStore: fakeVerifier, play: fakeVerifier } };
}
