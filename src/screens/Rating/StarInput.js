import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  MAX_RATING,
  MIN_RATING,
  RATING_STEP,
} from '../../../functions/shared/schemas/journalSchemas.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { getStarIcon, STAR_POSITIONS } from '../../components/Stars.js';
import { useServices } from '../../hooks/useRuntime.js';

const STAR_WIDTH = 54;
const DRAG_THRESHOLD = 6;
/** A finger that first moves this far vertically is scrolling, and must not change the rating. */
const SCROLL_THRESHOLD = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function limitRating(rating) {
  return Math.min(MAX_RATING, Math.max(MIN_RATING, rating));
}

/** The left half of a star selects the half step. */
function getRatingAt(x) {
  return limitRating(Math.ceil(x / STAR_WIDTH / RATING_STEP) * RATING_STEP);
}

/** Sets a rating by tap, by drag, or by a screen reader's adjustment. `value` may be null. */
export function StarInput({ value, error, onChange }) {
  const { haptics } = useServices();

  function changeRating(rating) {
    if (rating === value) return;
    haptics.playSelection();
    onChange(rating);
  }

  function adjustRating({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP;
    changeRating(limitRating((value ?? 0) + step));
  }

  const handleTouch = ({ x }) => changeRating(getRatingAt(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_THRESHOLD).onStart(handleTouch),
  );

  return (
    <View style={styles.input}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Rating"
          aria-valuetext={value === null ? 'Not rated' : `${value} stars`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={adjustRating}
          style={styles.stars}
        >
          {STAR_POSITIONS.map((position) => (
            <View key={position} style={styles.star}>
              <Icon name={getStarIcon(value, position)} size={48} tone="star" />
            </View>
          ))}
        </View>
      </GestureDetector>
      {error ? (
        <AppText role="alert" aria-live="polite" tone="error" isCentered>
          {error}
        </AppText>
      ) : (
        <AppText
          aria-hidden
          variant={value ? 'titleMedium' : 'bodyMedium'}
          tone={value ? 'onSurface' : 'onSurfaceVariant'}
          isCentered
        >
          {value ?? 'Tap or slide to rate'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
  stars: { flexDirection: 'row' },
  star: { width: STAR_WIDTH, height: STAR_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
