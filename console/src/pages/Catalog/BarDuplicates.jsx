import { useState } from 'react';
import { useNavigate } from 'react-router';

import { DuplicateList } from '../../components/DuplicateList.jsx';
import { MergeBarDialog } from '../../components/MergeBarDialog.jsx';
import { useApiMutation } from '../../data/useApiMutation.js';

const EXPLANATION =
  'Barcodes, ratings, notes and saved bars move to the bar that stays. A merge cannot be undone.';

export function BarDuplicates({ bar, duplicates, form }) {
  const navigate = useNavigate();
  const [dialog, setDialog] = useState(null);
  const merge = useApiMutation('mergeBars', {
    describeSuccess: ({ bar: survivor }) => `Merged into “${survivor.name}”`,
    onSuccess({ bar: survivor }) {
      form.reset();
      setDialog(null);
      navigate(`/catalog/${survivor.id}`, { replace: true });
    },
  });

  function openDialog(otherBar) {
    merge.reset();
    setDialog({ otherBar });
  }

  return (
    <>
      <DuplicateList
        bar={bar}
        duplicates={duplicates}
        onSelect={openDialog}
        onSearch={() => openDialog()}
      />
      {dialog && (
        <MergeBarDialog
          bar={bar}
          otherBar={dialog.otherBar}
          canSwap
          explanation={
            form.hasEdits() ? `${EXPLANATION} It discards your unsaved changes.` : EXPLANATION
          }
          mutation={merge}
          onMerge={({ duplicate, survivor }) =>
            merge.mutate({ barId: duplicate.id, survivorBarId: survivor.id })
          }
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
