import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BarShelf } from '../../components/BarShelf.js';
import { ErrorState } from '../../components/ErrorState.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { SCAN_BUTTON_CLEARANCE, ScanButton } from '../../components/ScanButton.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { StateMessage } from '../../components/StateMessage.js';
import { TabHeader } from '../../components/TabHeader.js';
import { ROUTES } from '../../constants/routes.js';
import { HOME_CACHE_ENTRY } from '../../data/cachedResponses.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { GUTTER, SPACING } from '../../theme.js';
import { RecommendedShelf } from '../Discovery/RecommendedShelf.js';
import { OriginShelf } from './OriginShelf.js';
import { ScanCountChip } from './ScanCountChip.js';

function HomeShelves({ navigation }) {
  const {
    data: shelves,
    error,
    refetch,
  } = useApiQuery('getHomeShelves', {}, { isPublic: true, cacheEntry: HOME_CACHE_ENTRY });
  const refreshControl = usePullToRefresh(refetch);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  function renderShelf(title, sort, bars) {
    if (bars?.length === 0) return null;
    const onPress = () => navigation.navigate(ROUTES.barList, { title, sort });
    return (
      <Section title={title} headingStyle={styles.inset} action={{ label: 'See all', onPress }}>
        <BarShelf bars={bars} />
      </Section>
    );
  }

  if (!shelves && error) {
    return <ErrorState title="Couldn't load the catalog" error={error} onRetry={refetch} />;
  }
  if (shelves?.newest.length === 0) {
    return (
      <StateMessage
        icon="plus"
        title="The catalog is empty"
        message="Be the first to add a bar."
        action={{ label: 'Add a bar', onPress: () => navigation.navigate(ROUTES.addBar) }}
      />
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      contentContainerStyle={styles.shelves}
    >
      {shelves ? (
        <OfflineNotice
          subject="saved shelves"
          error={error}
          onRetry={refetch}
          style={styles.inset}
        />
      ) : (
        <SlowNotice style={styles.inset} />
      )}
      {renderShelf('Top scored', 'score', shelves?.topScored)}
      <RecommendedShelf />
      <OriginShelf originShelves={shelves?.origins} headingStyle={styles.inset} />
      {renderShelf('New in catalog', 'newest', shelves?.newest)}
    </ScrollView>
  );
}

export function HomeScreen({ navigation }) {
  return (
    <Screen>
      <TabHeader title="Nibnote">
        <ScanCountChip />
      </TabHeader>
      <HomeShelves navigation={navigation} />
      <ScanButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: { gap: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SCAN_BUTTON_CLEARANCE },
  inset: { marginHorizontal: GUTTER.list },
});
