import { useEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 160;

/**
 * A dimmed native modal that is open while it is rendered. It fades in by itself and closes at
 * once, because iOS refuses to present a modal while the previous one is still animating out.
 */
export function ModalOverlay({ onClose, style, children }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <Animated.View
        style={[styles.overlay, { backgroundColor: colors.backdrop }, style, fadeStyle]}
      >
        {children}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1 } });
