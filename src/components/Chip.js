import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const HIT_SLOP = { top: 5, bottom: 5 };

/** A pill with optional icons or a dot. Without `onPress` it is static. */
export function Chip({
  label,
  isSelected,
  selectedColor,
  dotColor,
  icon,
  trailingIcon,
  allowFontScaling,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const fillColor = selectedColor ?? colors.primaryContainer;
  const tone = isSelected && !selectedColor ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Container
      {...(props.onPress && {
        hitSlop: HIT_SLOP,
        'aria-label': label,
        'aria-selected': isSelected,
      })}
      style={[
        styles.chip,
        { borderColor: colors.outlineVariant },
        isSelected && { backgroundColor: fillColor, borderColor: fillColor },
        style,
      ]}
      {...props}
    >
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <AppText
        variant="labelMedium"
        tone={tone}
        allowFontScaling={allowFontScaling}
        maxFontSizeMultiplier={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={17} tone={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: 22,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});
