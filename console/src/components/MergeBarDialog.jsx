import { Modal, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { findInheritedFacts } from '../../../functions/shared/curation/findInheritedFacts.js';
import { useApiQuery } from '../data/useApiQuery.js';
import { formatFact } from '../domain/describeFacts.js';
import { BarIdentity } from './BarIdentity.jsx';
import { BarPicker } from './BarPicker.jsx';
import { DialogActions } from './DialogActions.jsx';
import { FactList } from './FactList.jsx';
import { MergeDirection } from './MergeDirection.jsx';
import { QueryState } from './QueryState.jsx';

function InheritedFacts({ duplicate, survivor }) {
  const facts = findInheritedFacts(duplicate, survivor);
  const fields = Object.keys(facts);
  if (fields.length === 0) return null;
  return (
    <Stack gap={6}>
      <Text size="sm" fw={600}>
        “{survivor.name}” will have
      </Text>
      <FactList fields={fields} renderValue={(field) => formatFact(field, facts[field])} />
    </Stack>
  );
}

function MergeConfirmation({ bar, otherBar, canSwap, explanation, mutation, onMerge, onClose }) {
  const [isSwapped, setSwapped] = useState(false);
  const [duplicate, survivor] = isSwapped ? [otherBar, bar] : [bar, otherBar];
  return (
    <Stack>
      <MergeDirection
        duplicate={<BarIdentity bar={duplicate} />}
        survivor={<BarIdentity bar={survivor} />}
        onSwap={canSwap && (() => setSwapped(!isSwapped))}
      />
      <InheritedFacts duplicate={duplicate} survivor={survivor} />
      <Text size="sm" c="dimmed">
        {explanation}
      </Text>
      <DialogActions
        mutation={mutation}
        onCancel={onClose}
        autoFocus
        data-autofocus
        onClick={() => onMerge({ duplicate, survivor })}
      >
        Merge
      </DialogActions>
    </Stack>
  );
}

function PickedBarConfirmation({ barId, ...props }) {
  const query = useApiQuery('getEditableBar', { barId });
  return (
    <QueryState query={query}>
      {({ bar }) => <MergeConfirmation otherBar={bar} {...props} />}
    </QueryState>
  );
}

/**
 * Confirms the merge of `bar` into `otherBar`; without one, the curator first picks it.
 * `onMerge({ duplicate, survivor })` starts `mutation`.
 */
export function MergeBarDialog({ otherBar, ...props }) {
  const { bar, onClose } = props;
  const [pickedBarId, setPickedBarId] = useState(null);
  const isPicking = !otherBar && !pickedBarId;
  return (
    <Modal
      opened
      onClose={onClose}
      size="lg"
      title={isPicking ? 'Which bar is it?' : 'Merge these bars?'}
    >
      {isPicking && (
        <BarPicker
          initialText={bar.makerName ?? bar.name}
          excludedBarId={bar.id}
          onSelect={({ id }) => setPickedBarId(id)}
        />
      )}
      {pickedBarId && <PickedBarConfirmation barId={pickedBarId} {...props} />}
      {otherBar && <MergeConfirmation otherBar={otherBar} {...props} />}
    </Modal>
  );
}
