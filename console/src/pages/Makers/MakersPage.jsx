import { Anchor, Avatar, Button, Group, Table, Text } from '@mantine/core';
import { IconSearch } from '@tabler/icons-react';
import { useState } from 'react';
import { Link } from 'react-router';

import { normalizeText } from '../../../../functions/shared/normalizeText.js';
import { formatCount, joinDetails } from '../../../../src/domain/formatText.js';
import { DataTable, TablePagination } from '../../components/DataTable.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryState } from '../../components/QueryState.jsx';
import { SearchInput } from '../../components/SearchInput.jsx';
import { StateMessage } from '../../components/StateMessage.jsx';
import { useMakers } from '../../data/useDirectories.js';
import { EditMakerDialog } from './EditMakerDialog.jsx';
import { MergeMakerDialog } from './MergeMakerDialog.jsx';

const MAKERS_PER_PAGE = 50;
const COLUMNS = [
  { label: 'Maker', w: '42%' },
  { label: 'Country' },
  { label: 'Bars', w: 140 },
  { label: 'Actions', w: 190, ta: 'right' },
];

function MakerRow({ maker, onOpenDialog }) {
  return (
    <Table.Tr>
      <Table.Td py={8}>
        <Group gap="sm" wrap="nowrap">
          <Avatar color="cocoa" ff="heading" size={34} radius="md" aria-hidden>
            {[...maker.name][0]}
          </Avatar>
          <Text size="sm" fw={600}>
            {maker.name}
          </Text>
        </Group>
      </Table.Td>
      <Table.Td>{maker.country}</Table.Td>
      <Table.Td>
        <Anchor component={Link} to={`/catalog?makerId=${maker.id}`} size="sm" fw={500}>
          {formatCount(maker.barCount, 'bar')}
        </Anchor>
      </Table.Td>
      <Table.Td py={8}>
        <Group gap="xs" justify="end" wrap="nowrap">
          <Button size="xs" variant="default" onClick={() => onOpenDialog({ name: 'edit', maker })}>
            Edit
          </Button>
          <Button
            size="xs"
            variant="default"
            onClick={() => onOpenDialog({ name: 'merge', maker })}
          >
            Merge
          </Button>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

function MakerTable({ makers, onOpenDialog }) {
  const [requestedPageNumber, setPageNumber] = useState(1);
  if (makers.length === 0) {
    return (
      <StateMessage
        icon={IconSearch}
        title="No makers found"
        text="Try a shorter name, or a country."
      />
    );
  }
  const pageNumber = Math.min(requestedPageNumber, Math.ceil(makers.length / MAKERS_PER_PAGE));
  const pageMakers = makers.slice((pageNumber - 1) * MAKERS_PER_PAGE, pageNumber * MAKERS_PER_PAGE);
  return (
    <>
      <DataTable columns={COLUMNS}>
        {pageMakers.map((maker) => (
          <MakerRow key={maker.id} maker={maker} onOpenDialog={onOpenDialog} />
        ))}
      </DataTable>
      <TablePagination
        pageNumber={pageNumber}
        pageSize={MAKERS_PER_PAGE}
        totalCount={makers.length}
        onChange={setPageNumber}
      />
    </>
  );
}

export function MakersPage() {
  const query = useMakers();
  const [text, setText] = useState('');
  const [dialog, setDialog] = useState(null);
  const matchesText = ({ name, country }) =>
    normalizeText(joinDetails([name, country])).includes(normalizeText(text.trim()));
  const dialogProps = {
    maker: dialog?.maker,
    makers: query.data?.makers,
    onClose: () => setDialog(null),
  };
  return (
    <Page
      title="Makers"
      description="Correct a name or country, or merge two spellings of one maker. Changes show within five seconds."
      controls={
        <SearchInput label="Search by name or country" w={360} value={text} onChange={setText} />
      }
    >
      <QueryState query={query}>
        {({ makers }) => (
          <MakerTable key={text} makers={makers.filter(matchesText)} onOpenDialog={setDialog} />
        )}
      </QueryState>
      {dialog?.name === 'edit' && <EditMakerDialog {...dialogProps} />}
      {dialog?.name === 'merge' && <MergeMakerDialog {...dialogProps} />}
    </Page>
  );
}
