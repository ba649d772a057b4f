import { formatFact } from '../../domain/describeFacts.js';
import { LinkBarcodeDialog } from '../../components/LinkBarcodeDialog.jsx';
import { MergeBarDialog } from '../../components/MergeBarDialog.jsx';
import { RejectDialog } from './RejectDialog.jsx';

/** Renders the dialog that `review`, from `useReview`, has open. */
export function ReviewDialog({ review, isLink }) {
  const { dialog, closeDialog } = review;
  if (!dialog) return null;
  if (dialog.name === 'reject') {
    return (
      <RejectDialog
        mutation={review.rejection}
        onReject={review.rejectSubmission}
        onClose={closeDialog}
      />
    );
  }
  if (isLink) {
    return (
      <LinkBarcodeDialog
        barcode={formatFact('barcodes', dialog.editedBar.barcodes)}
        initialBar={dialog.otherBar}
        mutation={review.merge}
        onLink={(survivor) => review.mergeSubmission({ survivor })}
        onClose={closeDialog}
      />
    );
  }
  return (
    <MergeBarDialog
      bar={dialog.editedBar}
      otherBar={dialog.otherBar}
      explanation="The contributor’s ratings and notes move to the bar that stays. A merge cannot be undone."
      mutation={review.merge}
      onMerge={review.mergeSubmission}
      onClose={closeDialog}
    />
  );
}
