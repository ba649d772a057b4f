import { Paper, Stack, Text } from '@mantine/core';

import { BarcodesInput } from '../../barForm/LabelFields.jsx';
import { BarIdentity } from '../../components/BarIdentity.jsx';
import { FactList } from '../../components/FactList.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { formatFact } from '../../domain/describeFacts.js';

const LISTED_FIELDS = ['type', 'origins', 'barcodes', 'ingredients', 'flavorNotes', 'sources'];

export function BarcodeLinkFields({ bar, form }) {
  return (
    <Stack>
      <BarcodesInput form={form} label="Scanned barcode" />
      <Text size="sm" c="dimmed">
        A contributor says that it is on the wrapper of this bar:
      </Text>
      <Paper bg="var(--color-surface)" p="md">
        <Stack gap="sm">
          <BarIdentity bar={bar} isLinked>
            <ScoreBadge bar={bar} />
          </BarIdentity>
          <FactList
            fields={LISTED_FIELDS}
            renderValue={(field) => formatFact(field, bar[field]) || 'None yet'}
          />
        </Stack>
      </Paper>
    </Stack>
  );
}
