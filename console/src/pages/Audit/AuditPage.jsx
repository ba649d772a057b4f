import { Button } from '@mantine/core';
import { IconHistory } from '@tabler/icons-react';
import { useInfiniteQuery } from '@tanstack/react-query';

import { DataTable } from '../../components/DataTable.jsx';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryState } from '../../components/QueryState.jsx';
import { StateMessage } from '../../components/StateMessage.jsx';
import { useServices } from '../../data/useServices.js';
import { AuditRow } from './AuditRow.jsx';

const COLUMNS = [
  { label: 'Action', w: 220 },
  { label: 'Details' },
  { label: 'When and who', w: 240 },
];

function AuditTable({ query }) {
  const entries = query.data.pages.flatMap((page) => page.entries);
  if (entries.length === 0) {
    return (
      <StateMessage
        icon={IconHistory}
        title="Nothing recorded yet"
        text="The first decision or edit will appear here."
      />
    );
  }
  return (
    <>
      <DataTable columns={COLUMNS}>
        {entries.map((entry) => (
          <AuditRow key={entry.id} entry={entry} />
        ))}
      </DataTable>
      <ErrorAlert error={query.error} />
      {query.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          Show older entries
        </Button>
      )}
    </>
  );
}

export function AuditPage() {
  const { callApi } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['listAuditEntries'],
    queryFn: ({ pageParam, signal }) =>
      callApi('listAuditEntries', { cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
  });
  return (
    <Page
      title="Audit log"
      description="Every decision, edit and merge, newest first. Contributors are never named."
    >
      <QueryState query={query}>{() => <AuditTable query={query} />}</QueryState>
    </Page>
  );
}
