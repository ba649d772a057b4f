import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { BarRowsSkeleton } from '../../components/BarRow.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LinkCard } from '../../components/LinkCard.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { SCAN_BUTTON_CLEARANCE } from '../../components/ScanButton.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { StateMessage } from '../../components/StateMessage.js';
import { ROUTES } from '../../constants/routes.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { GUTTER, SPACING } from '../../theme.js';
import { DraftRow } from './DraftRow.js';
import { SubmissionRow } from './SubmissionRow.js';
import { useSubmissions } from './useSubmissions.js';

/** Drafts come first. The draft of an edited submission takes that submission's row. */
function listItems(drafts, submissions) {
  const sortedDrafts = Object.values(drafts).sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  return [
    ...sortedDrafts.map((draft) => ({ id: draft.id, draft })),
    ...submissions
      .filter(({ id }) => !(id in drafts))
      .map((submission) => ({ id: submission.id, submission })),
  ];
}

function renderItem({ item: { draft, submission } }) {
  return draft ? <DraftRow draft={draft} /> : <SubmissionRow submission={submission} />;
}

function EmptyList({ isLoaded, error, onRetry, onAddBar }) {
  if (isLoaded) {
    return (
      <StateMessage
        isInline
        icon="barcode-scan"
        title="Found a bar we don't know?"
        message="Add it, and the next shopper's scan will find it. You can follow its review here."
        action={{ label: 'Add a bar', onPress: onAddBar }}
      />
    );
  }
  if (error) {
    return (
      <ErrorState isInline title="Couldn't load your submissions" error={error} onRetry={onRetry} />
    );
  }
  return (
    <>
      <BarRowsSkeleton rowCount={4} />
      <SlowNotice style={styles.header} />
    </>
  );
}

/** The Submissions tab of My Bars. */
export function SubmissionList() {
  const navigation = useNavigation();
  const { userId } = useViewer();
  const drafts = useAppStore('submission', (state) => state.drafts);
  const { submissions, error, refresh } = useSubmissions();
  const refreshControl = usePullToRefresh(refresh);
  const items = listItems(drafts, submissions ?? []);
  const openForm = () => navigation.navigate(ROUTES.addBar);

  const header = (
    <View style={styles.header}>
      <OfflineNotice subject="what's saved on this phone" error={error} onRetry={refresh} />
      <LinkCard
        icon="plus-circle-outline"
        title="Add a bar"
        subtitle="Help the next shopper's scan find it"
        onPress={openForm}
      />
    </View>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ draft }) => (draft ? 'draft' : 'submission')}
      renderItem={renderItem}
      ListHeaderComponent={items.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyList
          isLoaded={userId === null || submissions !== null}
          error={error}
          onRetry={refresh}
          onAddBar={openForm}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingBottom: SCAN_BUTTON_CLEARANCE },
  header: { gap: SPACING.md, marginHorizontal: GUTTER.list, marginBottom: SPACING.sm },
});
