import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { FLAVOR_FAMILY_COLORS, SPACING } from '../../theme.js';
import { WheelDrawing } from './wheel/WheelDrawing.js';

const ILLUSTRATION_RADIUS = 44;

/** The same decoration for every bar; it reveals nothing about this one. */
const ILLUSTRATION_PETALS = Object.entries({
  fruity: 5,
  floral: 3,
  sweet: 4,
  nutty: 2,
  earthy: 4,
}).map(([family, intensity]) => ({ tag: family, intensity, color: FLAVOR_FAMILY_COLORS[family] }));

function describeLockedDetail({ hasFlavorWheel, hasIngredientNotes }) {
  if (!hasFlavorWheel) {
    return {
      title: 'Ingredients explained',
      message: 'See what each one is and why it is in this bar.',
    };
  }
  return hasIngredientNotes
    ? { title: 'Go deeper', message: "See this bar's flavor wheel and what each ingredient does." }
    : { title: 'Go deeper', message: "See this bar's flavor wheel." };
}

export function LockedDetailCard({ bar }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { title, message } = describeLockedDetail(bar);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {bar.hasFlavorWheel && !isLargeText && (
          <View aria-hidden>
            <WheelDrawing petals={ILLUSTRATION_PETALS} radius={ILLUSTRATION_RADIUS} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {message}
          </AppText>
        </View>
      </View>
      <AppButton
        mode="tonal"
        icon="lock-outline"
        label="Unlock with Premium"
        isCompact
        onPress={() => navigation.navigate(ROUTES.paywall, { reason: 'detail' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
