import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** A serif heading with an optional `subtitle` and `action` (`{ label, onPress }`), over `children`. */
export function Section({ title, subtitle, action, headingStyle, children }) {
  return (
    <View style={styles.section}>
      <View style={[styles.heading, headingStyle]}>
        <View style={styles.titles}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="bodySmall" tone="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            hitSlop={SPACING.lg}
            onPress={action.onPress}
          >
            <AppText variant="labelLarge" tone="primary" maxFontSizeMultiplier={1.5}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
});
