import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { useBar } from '../../hooks/useBar.js';
import { GUTTER, RADIUS, SPACING } from '../../theme.js';
import { BarDetailContent } from './BarDetailContent.js';

function BarDetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={196} radius={RADIUS.card} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock height={84} radius={RADIUS.card} />
      <SkeletonBlock height={44} />
    </Skeleton>
  );
}

export function BarDetailScreen({ route }) {
  const { summary, bar, error, refetch } = useBar(route.params.barId);
  if (summary)
    return <BarDetailContent summary={summary} bar={bar} error={error} refetch={refetch} />;

  return (
    <Screen>
      <ScreenHeader />
      {error ? (
        <ErrorState title="Couldn't open this bar" error={error} onRetry={refetch} />
      ) : (
        <>
          <BarDetailSkeleton />
          <SlowNotice style={styles.notice} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingHorizontal: GUTTER.detail },
  notice: { margin: GUTTER.detail },
});
