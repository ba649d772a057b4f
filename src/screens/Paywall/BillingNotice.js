import { Notice } from '../../components/Notice.js';

const UNREACHABLE_NOTICE = {
  isError: true,
  message: "We couldn't check your purchases. Try again in a moment.",
};

const NOTICES_BY_STATUS = {
  pending: {
    icon: 'clock-outline',
    message: 'Your payment is waiting for approval. Premium starts as soon as it goes through.',
  },
  otherAccount: {
    message: 'Your purchase belongs to another Nibnote account. Restore moves it to this one.',
  },
  deviceLimit: {
    message: 'Your purchase is in use on too many devices. Restore moves it to this one.',
  },
  inactive: { message: 'We found no active purchase for this store account.' },
  unconfirmed: {
    isError: true,
    message: "Your purchase went through, but we couldn't unlock it yet. You won't pay twice.",
  },
  failed: { isError: true, message: "The purchase didn't go through. Try again." },
  rejected: {
    isError: true,
    message: "We couldn't verify your purchase with the store. Try Restore in a moment.",
  },
  offline: { icon: 'wifi-off', message: "You're offline. Connect and try again." },
  storeUnavailable: { isError: true, message: "The store can't be reached. Try again later." },
  unavailable: UNREACHABLE_NOTICE,
  unreachable: UNREACHABLE_NOTICE,
};

/** Success and cancellation need no notice. */
export function hasBillingNotice(status) {
  return status in NOTICES_BY_STATUS;
}

/** Explains a status of the entitlement store. */
export function BillingNotice({ status, style }) {
  return hasBillingNotice(status) && <Notice {...NOTICES_BY_STATUS[status]} style={style} />;
}
