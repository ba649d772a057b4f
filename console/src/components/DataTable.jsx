import { Group, Pagination, Paper, Table, Text } from '@mantine/core';

import { formatNumber } from '../../../src/domain/formatText.js';

const MIN_TABLE_WIDTH = 720;

/** `columns` are `{ label, ...props of the header cell }`; `children` are the rows. */
export function DataTable({ columns, children }) {
  return (
    <Paper withBorder style={{ overflow: 'hidden' }}>
      <Table.ScrollContainer type="native" minWidth={MIN_TABLE_WIDTH}>
        <Table>
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ label, ...props }) => (
                <Table.Th key={label} {...props}>
                  {label}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>{children}</Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Paper>
  );
}

export function TablePagination({ pageNumber, pageSize, totalCount, onChange }) {
  const firstNumber = formatNumber((pageNumber - 1) * pageSize + 1);
  const lastNumber = formatNumber(Math.min(pageNumber * pageSize, totalCount));

  function openPage(nextPageNumber) {
    onChange(nextPageNumber);
    window.scrollTo(0, 0);
  }

  return (
    <Group justify="space-between">
      <Text size="sm" c="dimmed">
        {firstNumber}–{lastNumber} of {formatNumber(totalCount)}
      </Text>
      <Pagination
        hideWithOnePage
        total={Math.ceil(totalCount / pageSize)}
        value={pageNumber}
        onChange={openPage}
        getControlProps={(control) => ({ 'aria-label': `${control} page` })}
      />
    </Group>
  );
}
