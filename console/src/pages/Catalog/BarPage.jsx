import { Container, Grid, Skeleton, Stack } from '@mantine/core';
import { useParams } from 'react-router';

import { QueryState } from '../../components/QueryState.jsx';
import { useApiQuery } from '../../data/useApiQuery.js';
import { BarEditor } from './BarEditor.jsx';

function BarSkeleton() {
  return (
    <Container size={1180} py="xl" px="lg" role="progressbar" aria-label="Loading">
      <Stack gap="lg">
        <Skeleton h={72} w="45%" />
        <Grid gutter="xl">
          <Grid.Col span={8}>
            <Skeleton h={560} radius="lg" />
          </Grid.Col>
          <Grid.Col span={4}>
            <Skeleton h={320} radius="lg" />
          </Grid.Col>
        </Grid>
      </Stack>
    </Container>
  );
}

export function BarPage() {
  const { barId } = useParams();
  const query = useApiQuery('getEditableBar', { barId });
  return (
    <QueryState query={query} skeleton={<BarSkeleton />}>
      {({ bar, duplicates }) => <BarEditor key={bar.id} bar={bar} duplicates={duplicates} />}
    </QueryState>
  );
}
