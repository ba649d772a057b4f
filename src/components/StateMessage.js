import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { SPACING } from '../theme.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { StateIllustration } from './StateIllustration.js';

const SHORT_SCREEN_HEIGHT = 700;

/**
 * Fills a screen that has no content: an illustration, a message and up to two actions, each the
 * props of an AppButton. `isInline` omits the scroll view, for use inside a list.
 */
export function StateMessage({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isInline,
  children,
}) {
  const isLargeText = useIsLargeText();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  // The message and its action matter more than the picture when they do not all fit.
  const hasIllustration = !isLargeText && !(isInline && isShortScreen);
  const content = (
    <View style={styles.content}>
      {hasIllustration && <StateIllustration icon={icon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="headlineSmall" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="onSurfaceVariant" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
      {action && (
        <View style={styles.actions}>
          <AppButton {...action} />
          {secondaryAction && <AppButton mode="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
  if (isInline) return content;
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
  content: { alignItems: 'center', gap: SPACING.xl, padding: SPACING.xxl },
  texts: { maxWidth: 340, gap: SPACING.sm },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.xs },
});
