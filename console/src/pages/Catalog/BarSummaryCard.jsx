import { Badge, Group, Paper, Stack, Text } from '@mantine/core';

import { getScoreBand } from '../../../../functions/shared/score.js';
import { FactList } from '../../components/FactList.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { WrapperImage } from '../../components/WrapperImage.jsx';
import { formatFact, getFactLabel, isDisplayedFact } from '../../domain/describeFacts.js';

const SOURCE_FIELDS = ['expertTasting', 'sources'];
const SCORE_SOURCE_LABELS = {
  curator: 'Set by a curator',
  tasting: 'From an expert tasting',
  label: 'Based on the label',
};

function ScoreSummary({ bar }) {
  if (bar.score === null)
    return (
      <Text size="sm" fw={600}>
        Not yet scored
      </Text>
    );
  return (
    <Group gap="xs">
      <ScoreBadge bar={bar} />
      <Text size="sm" fw={600}>
        {getScoreBand(bar.score).label}
      </Text>
      <Text fz={13} c="dimmed">
        {SCORE_SOURCE_LABELS[bar.scoreSource.kind]}
      </Text>
    </Group>
  );
}

function CuratedFields({ fields }) {
  if (fields.length === 0) return null;
  return (
    <div>
      <Text fz={13} c="dimmed" mb={4}>
        Kept when the catalog is imported again
      </Text>
      <Group gap={6}>
        {fields.map((field) => (
          <Badge key={field}>{getFactLabel(field)}</Badge>
        ))}
      </Group>
    </div>
  );
}

/** The bar as it is saved: its image, score and sources. */
export function BarSummaryCard({ bar }) {
  return (
    <Paper withBorder style={{ overflow: 'hidden' }}>
      <WrapperImage bar={bar} width="100%" height={240} fit="contain" radius={0} />
      <Stack gap="sm" p="md">
        <ScoreSummary bar={bar} />
        <FactList
          fields={SOURCE_FIELDS.filter((field) => formatFact(field, bar[field]))}
          renderValue={(field) => formatFact(field, bar[field])}
        />
        <CuratedFields fields={bar.curatedFields.filter(isDisplayedFact)} />
      </Stack>
    </Paper>
  );
}
