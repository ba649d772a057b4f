/**
 * A receipt that could not be verified. `status` is "rejected" when the receipt is invalid, and
 * "unavailable" when a later attempt may succeed.
 */
export class ReceiptError extends Error {
  constructor(status, message, options) {
    super(message, options);
    this.name = 'ReceiptError';
    this.status = status;
  }
}
