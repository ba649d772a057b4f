import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { RADIUS, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An inline message with an optional `action` (`{ label, onPress }`). */
export function Notice({ message, isError, icon, action, style }) {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const tone = isError ? 'onErrorContainer' : 'onPrimaryContainer';
  const backgroundColor = isError ? colors.errorContainer : colors.primaryContainer;
  return (
    <View style={[styles.notice, isStacked && styles.stacked, { backgroundColor }, style]}>
      {!isStacked && (
        <Icon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          tone={tone}
        />
      )}
      <AppText
        role="alert"
        aria-live="polite"
        variant="bodySmall"
        tone={tone}
        style={isStacked ? styles.stackedMessage : styles.inlineMessage}
      >
        {message}
      </AppText>
      {action && (
        <Touchable hitSlop={SPACING.lg} onPress={action.onPress}>
          <AppText variant="labelLarge" tone={tone} maxFontSizeMultiplier={1.5}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  stackedMessage: { alignSelf: 'stretch' },
  inlineMessage: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
