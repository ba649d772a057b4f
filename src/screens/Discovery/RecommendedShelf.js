import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { LinkCard } from '../../components/LinkCard.js';
import { Section } from '../../components/Section.js';
import { ROUTES } from '../../constants/routes.js';
import { useViewer } from '../../hooks/useViewer.js';
import { GUTTER } from '../../theme.js';
import { describeRecommendationBasis } from './describeRecommendationBasis.js';
import { SuggestionShelf } from './SuggestionShelf.js';
import { useRecommendations } from './useRecommendations.js';

const SHELF_SIZE = 10;

function UnlockedShelf() {
  const navigation = useNavigation();
  const { recommendations, ratedBarCount, error, refetch } = useRecommendations();
  if (recommendations?.length === 0) return null;

  return (
    <Section
      title="Recommended for you"
      subtitle={describeRecommendationBasis(ratedBarCount)}
      headingStyle={styles.inset}
      action={{ label: 'See all', onPress: () => navigation.navigate(ROUTES.recommendations) }}
    >
      <SuggestionShelf
        suggestions={recommendations?.slice(0, SHELF_SIZE)}
        error={error}
        onRetry={refetch}
        gutter={GUTTER.list}
      />
    </Section>
  );
}

export function RecommendedShelf() {
  const navigation = useNavigation();
  const { isPremium } = useViewer();
  if (isPremium) return <UnlockedShelf />;

  return (
    <LinkCard
      icon="lock-outline"
      title="Recommended for you"
      subtitle="Bars picked from your ratings, with Premium"
      style={styles.inset}
      onPress={() => navigation.navigate(ROUTES.paywall, { reason: 'discovery' })}
    />
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: GUTTER.list } });
