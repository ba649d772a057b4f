import { Badge, Button, Group, Kbd, Paper, Stack, Title } from '@mantine/core';
import { IconCheck, IconSearch } from '@tabler/icons-react';

import { formatFact } from '../domain/describeFacts.js';
import { ICON_SIZE } from '../theme.js';
import { BarIdentity } from './BarIdentity.jsx';
import { FactList } from './FactList.jsx';
import { ScoreBadge } from './ScoreBadge.jsx';
import { useShortcuts } from './useShortcuts.js';

const COMPARED_FIELDS = ['makerName', 'type', 'cocoaPercent', 'origins', 'barcodes'];

function ComparedValue({ field, bar, duplicate }) {
  const text = formatFact(field, duplicate[field]);
  if (text !== formatFact(field, bar[field])) return text;
  return (
    <Group gap={4} wrap="nowrap" c="var(--color-success)" fw={500}>
      {text}
      <IconCheck size={14} style={{ flex: 'none' }} role="img" aria-label="matches" />
    </Group>
  );
}

function DuplicateCard({ bar, duplicate, shortcutKey, actionLabel, onSelect }) {
  const hasSameBarcode = duplicate.barcodes.some((gtin) => bar.barcodes.includes(gtin));
  return (
    <Paper
      component="article"
      aria-label={duplicate.name}
      withBorder
      p="sm"
      style={{ borderColor: hasSameBarcode && 'var(--mantine-color-error)' }}
    >
      <Stack gap="xs">
        <BarIdentity bar={duplicate} details={formatFact('sources', duplicate.sources)} isLinked>
          <ScoreBadge bar={duplicate} />
        </BarIdentity>
        <FactList
          fields={COMPARED_FIELDS.filter((field) => formatFact(field, duplicate[field]))}
          renderValue={(field) => <ComparedValue field={field} bar={bar} duplicate={duplicate} />}
        />
        <Group justify="space-between" gap="xs">
          <Button
            size="xs"
            variant="light"
            rightSection={
              <Kbd size="xs" aria-hidden>
                {shortcutKey}
              </Kbd>
            }
            onClick={() => onSelect(duplicate)}
          >
            {actionLabel}
          </Button>
          {hasSameBarcode && <Badge color="red">Same barcode</Badge>}
        </Group>
      </Stack>
    </Paper>
  );
}

/** Compares `bar` with `duplicates`. `onSelect` receives one of them; `onSearch` nothing. */
export function DuplicateList({
  bar,
  duplicates,
  actionLabel = 'Merge into this',
  onSelect,
  onSearch,
}) {
  useShortcuts(
    Object.fromEntries(
      duplicates.map((duplicate, index) => [index + 1, () => onSelect(duplicate)]),
    ),
  );
  return (
    <Stack component="section" aria-label="Likely duplicates" gap="sm">
      <Title order={3}>Likely duplicates</Title>
      {duplicates.length === 0 && (
        <Paper bg="var(--color-surface)" p="md" fz="sm" c="dimmed">
          No bar in the catalog looks like this one.
        </Paper>
      )}
      {duplicates.map((duplicate, index) => (
        <DuplicateCard
          key={duplicate.id}
          bar={bar}
          duplicate={duplicate}
          shortcutKey={index + 1}
          actionLabel={actionLabel}
          onSelect={onSelect}
        />
      ))}
      <Button variant="default" leftSection={<IconSearch size={ICON_SIZE} />} onClick={onSearch}>
        Find another bar
      </Button>
    </Stack>
  );
}
