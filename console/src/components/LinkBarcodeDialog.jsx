import { Button, Modal, Paper, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { formatBarDetails } from '../../../src/domain/describeBar.js';
import { BarIdentity } from './BarIdentity.jsx';
import { BarPicker } from './BarPicker.jsx';
import { DialogActions } from './DialogActions.jsx';

/** Lets the curator choose the bar of `barcode`. `onLink(bar)` starts `mutation`. */
export function LinkBarcodeDialog({ barcode, initialBar = null, mutation, onLink, onClose }) {
  const [bar, setBar] = useState(initialBar);
  return (
    <Modal opened onClose={onClose} size="lg" title={`Which bar has ${barcode}?`}>
      {bar ? (
        <Stack>
          <Paper withBorder p="sm" bg="var(--color-surface)">
            <BarIdentity bar={bar} details={formatBarDetails(bar)}>
              <Button variant="subtle" size="xs" onClick={() => setBar(null)}>
                Change
              </Button>
            </BarIdentity>
          </Paper>
          <Text size="sm" c="dimmed">
            From now on, every scan of this barcode opens this bar.
          </Text>
          <DialogActions
            mutation={mutation}
            onCancel={onClose}
            autoFocus
            data-autofocus
            onClick={() => onLink(bar)}
          >
            Link barcode
          </DialogActions>
        </Stack>
      ) : (
        <BarPicker onSelect={setBar} />
      )}
    </Modal>
  );
}
