import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { SPACING } from '../../theme.js';

const SKELETON_WIDTHS = ['52%', '38%', '64%', '45%', '58%', '34%', '48%', '60%'];

/** The skeleton or the error of a `directory` (from `useMakers` or `useOrigins`) without entries. */
export function DirectoryLoadState({ directory, style }) {
  if (directory.error) {
    return <ErrorState isInline error={directory.error} onRetry={directory.refetch} />;
  }
  return (
    <View style={style}>
      <SlowNotice />
      <Skeleton>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="28%" height={11} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.md } });
