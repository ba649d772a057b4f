const DESCRIPTIONS_BY_REASON = {
  barChanged: () =>
    'Someone else just changed this bar. Their changes are loaded and yours are kept. Check the fields and save again.',
  barUnlisted: () => 'One of these bars has just been merged into another.',
  barcodeTaken: ({ barcode, existingBar }) =>
    `The barcode ${barcode} already belongs to “${existingBar.name}”. Merge the two, or remove the barcode from one.`,
  makerMerged: () => 'One of these makers has just been merged into another.',
  makerNameTaken: ({ existingMaker }) =>
    `“${existingMaker.name}” is already a maker. Merge the two instead.`,
  submissionChanged: () => 'The contributor just edited this submission. Review the new version.',
  submissionDecided: () => 'Another curator has already decided this submission.',
};

const DESCRIPTIONS_BY_CODE = {
  network: 'The server did not answer. Check your connection and try again.',
  internal: 'The server could not finish. It is safe to try again.',
  not_found: 'This is not in the catalog or the queue any more.',
  'auth/invalid-credential': 'The e-mail address or the password is wrong.',
  'auth/user-not-found': 'The e-mail address or the password is wrong.',
  'auth/wrong-password': 'The e-mail address or the password is wrong.',
  'auth/invalid-email': 'Enter a valid e-mail address.',
  'auth/user-disabled': 'This account is disabled.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/network-request-failed': 'Sign-in did not answer. Check your connection and try again.',
};

/** Returns the text that a curator sees for an error of the API or of Firebase Auth. */
export function describeError(error) {
  return (
    DESCRIPTIONS_BY_REASON[error.reason]?.(error) ??
    DESCRIPTIONS_BY_CODE[error.code] ??
    error.message
  );
}
