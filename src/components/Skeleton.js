import { useEffect } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '../theme.js';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks in `children`. Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({ style, children }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, radius = RADIUS.sm }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
}
