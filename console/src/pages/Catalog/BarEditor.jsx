import { Anchor, Breadcrumbs, Button, Container, Grid, Stack, Title } from '@mantine/core';
import { Link } from 'react-router';

import { useBarForm } from '../../barForm/useBarForm.js';
import { ActionBar } from '../../components/ActionBar.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { useShortcuts } from '../../components/useShortcuts.js';
import { useApiMutation } from '../../data/useApiMutation.js';
import { BarDuplicates } from './BarDuplicates.jsx';
import { BarSections } from './BarSections.jsx';
import { BarSummaryCard } from './BarSummaryCard.jsx';

function BarHeading({ bar }) {
  return (
    <Stack gap={6} mb="lg">
      <title>{`${bar.name} · Nibnote console`}</title>
      <Breadcrumbs separatorMargin={8}>
        <Anchor component={Link} to="/catalog" size="sm" fw={500}>
          Catalog
        </Anchor>
        {bar.makerId && (
          <Anchor
            component={Link}
            to={`/catalog?makerId=${bar.makerId}`}
            size="sm"
            fw={500}
            truncate
          >
            {bar.makerName}
          </Anchor>
        )}
      </Breadcrumbs>
      <Title order={1}>{bar.name}</Title>
    </Stack>
  );
}

export function BarEditor({ bar, duplicates }) {
  const form = useBarForm(bar);
  const update = useApiMutation('updateBar', {
    describeSuccess: (response) => `Saved “${response.bar.name}”`,
    onSuccess: form.markSaved,
  });
  const hasEdits = form.hasEdits();

  function saveBar() {
    const changes = form.validateChanges();
    if (changes && hasEdits && !update.isPending) {
      update.mutate({ barId: bar.id, revision: bar.revision, changes });
    }
  }
  useShortcuts({ 'mod+S': saveBar });

  return (
    <>
      <Container size={1180} py="xl" px="lg">
        <BarHeading bar={bar} />
        <Grid gutter="xl">
          <Grid.Col span={{ base: 12, md: 8 }}>
            <BarSections form={form} />
          </Grid.Col>
          <Grid.Col span={{ base: 12, md: 4 }}>
            <Stack gap="xl">
              <BarSummaryCard bar={bar} />
              <BarDuplicates bar={bar} duplicates={duplicates} form={form} />
            </Stack>
          </Grid.Col>
        </Grid>
      </Container>
      <ActionBar
        maxWidth={1140}
        error={update.error}
        status={hasEdits ? 'Unsaved changes' : 'An import never overwrites a field that you edit.'}
      >
        <Button variant="default" disabled={!hasEdits} onClick={form.reset}>
          Revert
        </Button>
        <Button disabled={!hasEdits} loading={update.isPending} onClick={saveBar}>
          Save changes
        </Button>
      </ActionBar>
      <DiscardGuard hasEdits={form.hasEdits} />
    </>
  );
}
