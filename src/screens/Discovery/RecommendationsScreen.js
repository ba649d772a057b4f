import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { BarRowsSkeleton } from '../../components/BarRow.js';
import { ErrorState } from '../../components/ErrorState.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { StateMessage } from '../../components/StateMessage.js';
import { ROUTES } from '../../constants/routes.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { GUTTER, SPACING } from '../../theme.js';
import { describeRecommendationBasis } from './describeRecommendationBasis.js';
import { PremiumGate } from './PremiumGate.js';
import { SuggestionList } from './SuggestionList.js';
import { useRecommendations } from './useRecommendations.js';

function RecommendationList({ navigation }) {
  const { recommendations, ratedBarCount, error, refetch } = useRecommendations();
  const refreshControl = usePullToRefresh(refetch);
  const openBar = useOpenBar();

  if (!recommendations && error) {
    return <ErrorState title="Couldn't load your picks" error={error} onRetry={refetch} />;
  }
  if (!recommendations) {
    return (
      <>
        <SlowNotice style={styles.header} />
        <BarRowsSkeleton />
      </>
    );
  }
  if (recommendations.length === 0) {
    return (
      <StateMessage
        icon="compass-outline"
        title="Nothing left to suggest"
        message="You have tasted every bar in the catalog."
        action={{ label: 'Add a bar', onPress: () => navigation.navigate(ROUTES.addBar) }}
      />
    );
  }
  return (
    <SuggestionList
      suggestions={recommendations}
      onPressBar={openBar}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice subject="your saved picks" error={error} onRetry={refetch} />
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {describeRecommendationBasis(ratedBarCount)}
          </AppText>
        </View>
      }
    />
  );
}

export function RecommendationsScreen({ navigation }) {
  return (
    <Screen>
      <ScreenHeader title="Recommended for you" />
      <PremiumGate
        icon="compass-outline"
        title="Bars picked for your taste"
        message="Premium learns from your ratings and tells you why each bar fits."
      >
        <RecommendationList navigation={navigation} />
      </PremiumGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginHorizontal: GUTTER.list, marginBottom: SPACING.sm },
});
