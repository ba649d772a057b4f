import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useViewer } from '../../hooks/useViewer.js';
import { GUTTER } from '../../theme.js';
import { SuggestionShelf } from './SuggestionShelf.js';

export function SimilarBars({ bar }) {
  const { isPremium } = useViewer();
  const { data, error, refetch } = useApiQuery(
    'getSimilarBars',
    { barId: bar.id },
    { enabled: isPremium },
  );
  if (!isPremium || data?.similarBars.length === 0) return null;

  return (
    <Section title="Similar bars">
      <View style={styles.edgeToEdge}>
        <SuggestionShelf
          suggestions={data?.similarBars}
          error={error}
          onRetry={refetch}
          gutter={GUTTER.detail}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -GUTTER.detail } });
