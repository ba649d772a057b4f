import { useState } from 'react';

import { parseBarcode } from '../../../../functions/shared/barcode.js';
import { barChangesSchema } from '../../../../functions/shared/schemas/curationSchemas.js';
import { useBarForm } from '../../barForm/useBarForm.js';
import { useApiMutation } from '../../data/useApiMutation.js';

const DECISION_LABELS = { approved: 'Approved', merged: 'Merged', rejected: 'Rejected' };

function describeDecision({ kind, status, name, barcode }) {
  if (kind === 'newBar') return `${DECISION_LABELS[status]} “${name}”`;
  return `${status === 'rejected' ? 'Rejected' : 'Linked'} barcode ${barcode}`;
}

/** The curator of a barcode link reviews the submitted barcode, not those that the bar has. */
function getProposedBar(submission, bar) {
  if (submission.kind === 'newBar') return bar;
  const revision = submission.submittedAt;
  return { ...bar, barcodes: parseBarcode(submission.barcode).gtins, revision };
}

/** Returns the form, the open dialog and the three decisions of one pending submission. */
export function useReview({ submission, bar, onDone }) {
  const proposedBar = getProposedBar(submission, bar);
  const form = useBarForm(proposedBar);
  const [dialog, setDialog] = useState(null);

  const mutationOptions = {
    describeSuccess: (response) => describeDecision(response.submission),
    onSuccess() {
      form.markSaved();
      onDone();
    },
  };
  const approval = useApiMutation('approveSubmission', mutationOptions);
  const merge = useApiMutation('mergeSubmission', mutationOptions);
  const rejection = useApiMutation('rejectSubmission', mutationOptions);
  const version = { submissionId: submission.id, submittedAt: submission.submittedAt };

  function approveSubmission() {
    const changes = form.validateChanges();
    if (changes && !approval.isPending) approval.mutate({ ...version, changes });
  }

  function openMergeDialog(otherBar) {
    const changes = form.validateChanges();
    if (!changes) return;
    merge.reset();
    const editedBar = { ...proposedBar, ...barChangesSchema.parse(changes) };
    setDialog({ name: 'merge', otherBar, changes, editedBar });
  }

  return {
    proposedBar,
    form,
    dialog,
    approval,
    merge,
    rejection,
    approveSubmission,
    openMergeDialog,
    openRejectDialog: () => setDialog({ name: 'reject' }),
    closeDialog: () => setDialog(null),
    mergeSubmission: ({ survivor }) =>
      merge.mutate({ ...version, changes: dialog.changes, survivorBarId: survivor.id }),
    rejectSubmission: (reviewNote) => rejection.mutate({ ...version, reviewNote }),
  };
}
