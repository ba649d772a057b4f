import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { joinDetails } from '../../domain/formatText.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { RADIUS, SPACING } from '../../theme.js';
import { describeBilling, PLAN_NAMES } from './describePlans.js';

export const PLAN_OPTION_HEIGHT = 62;

export function PlanOption({ plan, badge, isSelected, ...props }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const name = PLAN_NAMES[plan.id];
  const billing = describeBilling(plan);
  const price = <AppText variant="titleMedium">{plan.displayPrice}</AppText>;
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.surface }
    : { borderColor: colors.outlineVariant };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([name, plan.displayPrice, billing, badge])}
      style={[styles.option, colorStyle]}
      {...props}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="titleMedium">{name}</AppText>
          {badge && (
            <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
              <AppText variant="labelSmall" tone="onPrimaryContainer">
                {badge}
              </AppText>
            </View>
          )}
        </View>
        {isLargeText && price}
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {billing}
        </AppText>
      </View>
      {!isLargeText && price}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADIUS.pill },
});
