import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { LinkCard } from '../../components/LinkCard.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Section } from '../../components/Section.js';
import { StatRow } from '../../components/StatRow.js';
import { formatNumber } from '../../domain/formatText.js';
import { listLiveRecords } from '../../domain/journalEntries.js';
import { useJournal } from '../../hooks/useJournal.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';
import { describeImportError, describeImportResult } from './describeImport.js';
import { useBackup } from './useBackup.js';

const EXPORT_OPTIONS = [
  {
    extension: 'json',
    icon: 'archive-arrow-up-outline',
    title: 'Export backup',
    subtitle: 'A JSON file you can import later',
  },
  {
    extension: 'csv',
    icon: 'table-large',
    title: 'Export spreadsheet',
    subtitle: 'A CSV file for Excel, Numbers or Sheets',
  },
];

export function BackupScreen() {
  const journal = useJournal();
  const requireAccount = useRequireAccount();
  const { exporting, importing } = useBackup();
  const tastingCount = listLiveRecords(journal.tastings).length;
  const barCount = listLiveRecords(journal.collectionItems).length;
  const isEmpty = tastingCount + barCount === 0;
  const isBusy = exporting.isPending || importing.isPending;

  return (
    <Screen>
      <ScreenHeader title="Export and import" />
      <ScreenScrollView>
        <AppText role="heading" variant="headlineMedium">
          Yours to keep
        </AppText>
        <Card>
          <StatRow
            stats={[
              { label: 'Tastings', value: formatNumber(tastingCount) },
              { label: 'Bars', value: formatNumber(barCount) },
            ]}
          />
        </Card>
        <Section
          title="Export"
          subtitle={
            isEmpty ? 'Rate or save a bar first.' : 'Both files include your private notes.'
          }
        >
          {exporting.isError && (
            <Notice
              isError
              message="The file couldn't be exported. Check your phone's free space and try again."
            />
          )}
          {EXPORT_OPTIONS.map(({ extension, ...option }) => (
            <LinkCard
              key={extension}
              {...option}
              disabled={isEmpty || isBusy}
              onPress={() => exporting.mutate(extension)}
            />
          ))}
        </Section>
        <Section
          title="Import"
          subtitle="Adds to your journal. Anything you changed since stays as it is."
        >
          {importing.error && <Notice isError message={describeImportError(importing.error)} />}
          {importing.data && (
            <Notice icon="check-circle-outline" message={describeImportResult(importing.data)} />
          )}
          <LinkCard
            icon="archive-arrow-down-outline"
            title="Import backup"
            subtitle="Choose a JSON file from Nibnote"
            disabled={isBusy}
            accessory={importing.isPending ? <ActivityIndicator size={20} /> : undefined}
            onPress={() => requireAccount('journal', () => importing.mutate())}
          />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
