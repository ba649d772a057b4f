import { Button, SegmentedControl, Select, Table } from '@mantine/core';
import { IconSearch } from '@tabler/icons-react';
import { useNavigate } from 'react-router';

import { BAR_TYPE_LABELS } from '../../../../functions/shared/barTypes.js';
import { PAGE_SIZE } from '../../../../functions/shared/limits.js';
import { TYPE_OPTIONS } from '../../barForm/LabelFields.jsx';
import { BarIdentity } from '../../components/BarIdentity.jsx';
import { DataTable, TablePagination } from '../../components/DataTable.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryState } from '../../components/QueryState.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { SearchInput } from '../../components/SearchInput.jsx';
import { StateMessage } from '../../components/StateMessage.jsx';
import { useBarSearch } from '../../data/useBarSearch.js';
import { useMakers } from '../../data/useDirectories.js';
import { formatFact } from '../../domain/describeFacts.js';
import { formatDate } from '../../../../src/domain/formatText.js';
import { useCatalogFilters } from './useCatalogFilters.js';

const MAX_MAKER_OPTION_COUNT = 50;

const SORT_OPTIONS = [
  { value: 'relevance', label: 'Best match' },
  { value: 'score', label: 'Highest score' },
  { value: 'newest', label: 'Newest' },
];

const COLUMNS = [
  { label: 'Bar', w: '38%' },
  { label: 'Origins' },
  { label: 'Type', w: 100 },
  { label: 'Cocoa', w: 100 },
  { label: 'Added', w: 140 },
  { label: 'Score', w: 90 },
];

function CatalogFilters({ type, makerId, sort, setFilters }) {
  const makers = useMakers().data?.makers ?? [];
  return (
    <>
      <SegmentedControl
        aria-label="Type"
        data={[{ value: '', label: 'All' }, ...TYPE_OPTIONS]}
        value={type}
        onChange={(value) => setFilters({ type: value })}
      />
      <Select
        aria-label="Maker"
        placeholder="Any maker"
        searchable
        clearable
        w={200}
        limit={MAX_MAKER_OPTION_COUNT}
        data={makers.map(({ id, name }) => ({ value: id, label: name }))}
        value={makerId}
        onChange={(value) => setFilters({ makerId: value })}
      />
      <Select
        aria-label="Sort"
        w={150}
        allowDeselect={false}
        data={SORT_OPTIONS}
        value={sort}
        onChange={(value) => setFilters({ sort: value })}
      />
    </>
  );
}

function BarRow({ bar }) {
  const navigate = useNavigate();
  function openBar(event) {
    // The name is a link, which handles its own clicks.
    if (!event.target.closest('a')) navigate(`/catalog/${bar.id}`);
  }
  return (
    <Table.Tr style={{ cursor: 'pointer' }} onClick={openBar}>
      <Table.Td py={8}>
        <BarIdentity bar={bar} details={bar.makerName} isLinked />
      </Table.Td>
      <Table.Td>{formatFact('origins', bar.origins)}</Table.Td>
      <Table.Td>{BAR_TYPE_LABELS[bar.type]}</Table.Td>
      <Table.Td>{formatFact('cocoaPercent', bar.cocoaPercent)}</Table.Td>
      <Table.Td c="dimmed">{formatDate(bar.createdAt)}</Table.Td>
      <Table.Td>
        <ScoreBadge bar={bar} />
      </Table.Td>
    </Table.Tr>
  );
}

function SearchResults({ bars, totalCount, filters: { pageNumber, setFilters }, onClear }) {
  if (bars.length === 0) {
    return (
      <StateMessage
        icon={IconSearch}
        title="No bars found"
        text="Nothing in the catalog matches this search."
      >
        <Button variant="light" onClick={onClear}>
          Show all bars
        </Button>
      </StateMessage>
    );
  }
  return (
    <>
      <DataTable columns={COLUMNS}>
        {bars.map((bar) => (
          <BarRow key={bar.id} bar={bar} />
        ))}
      </DataTable>
      <TablePagination
        pageNumber={pageNumber}
        pageSize={PAGE_SIZE}
        totalCount={totalCount}
        onChange={(page) => setFilters({ page })}
      />
    </>
  );
}

export function CatalogPage() {
  const filters = useCatalogFilters();
  const { query, type, makerId, sort, pageNumber, setFilters } = filters;
  const search = useBarSearch(query, {
    type: type || null,
    makerIds: makerId && [makerId],
    sort,
    pageNumber,
  });
  const clearFilters = () => setFilters({ query: null, type: null, makerId: null });
  const controls = (
    <>
      <SearchInput
        label="Search by name, maker or barcode"
        flex={1}
        miw={260}
        value={query}
        onChange={(text) => setFilters({ query: text })}
      />
      <CatalogFilters {...filters} />
    </>
  );
  return (
    <Page
      title="Catalog"
      description="Open a bar to edit it, or to merge it with a duplicate."
      controls={controls}
    >
      <QueryState query={search}>
        {(results) => <SearchResults {...results} filters={filters} onClear={clearFilters} />}
      </QueryState>
    </Page>
  );
}
