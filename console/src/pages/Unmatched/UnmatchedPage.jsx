import { ActionIcon, Button, CopyButton, Group, Progress, Table, Text } from '@mantine/core';
import { IconBarcode, IconCheck, IconCopy } from '@tabler/icons-react';
import { useState } from 'react';
import { Link } from 'react-router';

import { formatDate, formatNumber } from '../../../../src/domain/formatText.js';
import { DataTable } from '../../components/DataTable.jsx';
import { LinkBarcodeDialog } from '../../components/LinkBarcodeDialog.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryState } from '../../components/QueryState.jsx';
import { StateMessage } from '../../components/StateMessage.jsx';
import { useApiMutation } from '../../data/useApiMutation.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { formatTimeAgo } from '../../domain/formatTime.js';

const COLUMNS = [
  { label: 'Barcode', w: 220 },
  { label: 'Scans' },
  { label: 'Shoppers', w: 120 },
  { label: 'Last scanned', w: 160 },
  { label: 'Actions', w: 290, ta: 'right' },
];

function CopyBarcodeButton({ barcode }) {
  return (
    <CopyButton value={barcode}>
      {({ copied, copy }) => (
        <ActionIcon
          variant="subtle"
          c="dimmed"
          aria-label={copied ? 'Copied' : 'Copy barcode'}
          onClick={copy}
        >
          {copied ? <IconCheck size={16} /> : <IconCopy size={16} />}
        </ActionIcon>
      )}
    </CopyButton>
  );
}

function BarcodeRow({ entry, maxScanCount, onLink }) {
  const { barcode, scanCount, shopperCount, lastScannedAt, submissionId } = entry;
  return (
    <Table.Tr>
      <Table.Td>
        <Group gap={6} wrap="nowrap">
          <Text size="sm" fw={600}>
            {barcode}
          </Text>
          <CopyBarcodeButton barcode={barcode} />
        </Group>
      </Table.Td>
      <Table.Td>
        <Group gap="sm" wrap="nowrap">
          <Text size="sm" miw={28}>
            {formatNumber(scanCount)}
          </Text>
          <Progress flex={1} value={(100 * scanCount) / maxScanCount} aria-hidden />
        </Group>
      </Table.Td>
      <Table.Td>{formatNumber(shopperCount)}</Table.Td>
      <Table.Td c="dimmed">{formatTimeAgo(lastScannedAt)}</Table.Td>
      <Table.Td>
        <Group gap="xs" justify="end" wrap="nowrap">
          {submissionId && (
            <Button component={Link} to={`/queue/${submissionId}`} size="xs" variant="light">
              Review submission
            </Button>
          )}
          <Button size="xs" variant="default" onClick={() => onLink(barcode)}>
            Link to a bar
          </Button>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

function BarcodeTable({ barcodes, onLink }) {
  if (barcodes.length === 0) {
    return (
      <StateMessage
        icon={IconBarcode}
        title="Every scan found its bar"
        text="A barcode appears here when a shopper scans it and the catalog has no match."
      />
    );
  }
  return (
    <DataTable columns={COLUMNS}>
      {barcodes.map((entry) => (
        <BarcodeRow
          key={entry.barcode}
          entry={entry}
          maxScanCount={barcodes[0].scanCount}
          onLink={onLink}
        />
      ))}
    </DataTable>
  );
}

function AddBarcodeDialog({ barcode, onClose }) {
  const addition = useApiMutation('addBarcode', {
    describeSuccess: ({ bar }) => `Linked to “${bar.name}”`,
    onSuccess: onClose,
  });
  return (
    <LinkBarcodeDialog
      barcode={barcode}
      mutation={addition}
      onLink={(bar) => addition.mutate({ barId: bar.id, barcode })}
      onClose={onClose}
    />
  );
}

export function UnmatchedPage() {
  const query = useApiQuery('listUnmatchedBarcodes');
  const [selectedBarcode, setSelectedBarcode] = useState(null);
  const period = query.data ? `since ${formatDate(query.data.since)}` : 'recently';
  return (
    <Page
      title="Unmatched barcodes"
      description={`What shoppers scanned most ${period} without finding a bar.`}
    >
      <QueryState query={query}>
        {({ barcodes }) => <BarcodeTable barcodes={barcodes} onLink={setSelectedBarcode} />}
      </QueryState>
      {selectedBarcode && (
        <AddBarcodeDialog barcode={selectedBarcode} onClose={() => setSelectedBarcode(null)} />
      )}
    </Page>
  );
}
