import { Modal, Select, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { formatCount, joinDetails } from '../../../../src/domain/formatText.js';
import { DialogActions } from '../../components/DialogActions.jsx';
import { MergeDirection } from '../../components/MergeDirection.jsx';
import { useApiMutation } from '../../data/useApiMutation.js';

const MAX_OPTION_COUNT = 50;

function MakerIdentity({ maker }) {
  if (!maker)
    return (
      <Text size="sm" c="dimmed">
        Choose a maker above
      </Text>
    );
  return (
    <>
      <Text size="sm" fw={600}>
        {maker.name}
      </Text>
      <Text fz={13} c="dimmed">
        {joinDetails([maker.country, formatCount(maker.barCount, 'bar')])}
      </Text>
    </>
  );
}

export function MergeMakerDialog({ maker, makers, onClose }) {
  const [otherMakerId, setOtherMakerId] = useState(null);
  const [isSwapped, setSwapped] = useState(false);
  const merge = useApiMutation('mergeMakers', {
    describeSuccess: (response) => `Merged into “${response.maker.name}”`,
    onSuccess: onClose,
  });
  const otherMakers = makers.filter(({ id }) => id !== maker.id);
  const otherMaker = otherMakers.find(({ id }) => id === otherMakerId);
  const [duplicate, survivor] = isSwapped ? [otherMaker, maker] : [maker, otherMaker];
  return (
    <Modal opened onClose={onClose} size="lg" title="Merge makers">
      <Stack>
        <Select
          label={`Which maker is the same as ${maker.name}?`}
          searchable
          data-autofocus
          nothingFoundMessage="No makers found"
          limit={MAX_OPTION_COUNT}
          data={otherMakers.map(({ id, name }) => ({ value: id, label: name }))}
          value={otherMakerId}
          onChange={setOtherMakerId}
        />
        <MergeDirection
          duplicate={<MakerIdentity maker={duplicate} />}
          survivor={<MakerIdentity maker={survivor} />}
          onSwap={() => setSwapped(!isSwapped)}
        />
        <Text size="sm" c="dimmed">
          The duplicate’s bars move to the maker that stays, in later imports too. A merge cannot be
          undone.
        </Text>
        <DialogActions
          mutation={merge}
          onCancel={onClose}
          disabled={!otherMaker}
          onClick={() => merge.mutate({ makerId: duplicate.id, survivorMakerId: survivor.id })}
        >
          Merge
        </DialogActions>
      </Stack>
    </Modal>
  );
}
