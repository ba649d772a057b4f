import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { MIN_TOUCH_SIZE, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A row with an icon and two lines. With `onPress`, `accessory` defaults to a chevron. */
export function ListItem({ icon, title, subtitle, tone, accessory, style, ...props }) {
  const isLargeText = useIsLargeText();
  const Container = props.onPress ? Touchable : View;
  const defaultAccessory = props.onPress && <Icon name="chevron-right" tone="onSurfaceVariant" />;
  return (
    <Container style={[styles.item, style]} {...props}>
      {icon && !isLargeText && <Icon name={icon} size={24} tone={tone ?? 'primary'} />}
      <View style={styles.texts}>
        <AppText variant="titleSmall" tone={tone}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory === undefined ? defaultAccessory : accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
});
