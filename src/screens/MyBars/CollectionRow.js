import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { BarRow } from '../../components/BarRow.js';
import { FlavorDots } from '../../components/FlavorDots.js';
import { Icon } from '../../components/Icon.js';
import { Stars } from '../../components/Stars.js';
import { SPACING } from '../../theme.js';
import { SyncMarker } from './SyncMarker.js';

const SWIPE_THRESHOLD = 72;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from My Bars' }];

/** The swipe reveals it. Screen readers use the row's own action instead. */
function RemoveLabel() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.remove, { backgroundColor: colors.error }]}>
      <Icon name="trash-can-outline" tone="onError" />
      <AppText variant="labelSmall" tone="onError" maxFontSizeMultiplier={1.4}>
        Remove
      </AppText>
    </View>
  );
}

/** A row of My Bars, removable by swipe or by a screen reader's action. */
export const CollectionRow = memo(function CollectionRow({
  bar,
  latestTasting,
  syncState,
  onPress,
  onRemove,
}) {
  const swipeableRef = useRef(null);

  // FlashList recycles a row for another bar, which must not inherit the closing animation.
  useLayoutEffect(() => swipeableRef.current?.reset(), [bar.id]);

  // No row stays open: `reset` leaves an open row's tap handler enabled, which blocks presses.
  function removeBar() {
    swipeableRef.current.close();
    onRemove(bar);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={() => <RemoveLabel />}
      onSwipeableWillOpen={removeBar}
    >
      <BarRow
        bar={bar}
        onPress={onPress}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeBar}
      >
        <View style={styles.details}>
          {latestTasting && <Stars rating={latestTasting.rating} />}
          <FlavorDots tagKeys={(latestTasting ?? bar).flavorTags} />
          <SyncMarker syncState={syncState} />
        </View>
      </BarRow>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  remove: { width: 88, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
