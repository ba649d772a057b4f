import { StyleSheet, View } from 'react-native';

import { ALLERGEN_LABELS } from '../../../functions/shared/ingredients/allergens.js';
import { AppText } from '../../components/AppText.js';
import { Section } from '../../components/Section.js';
import { SPACING } from '../../theme.js';

function AllergenLine({ label, allergenKeys }) {
  if (allergenKeys.length === 0) return null;
  return (
    <AppText>
      <AppText variant="titleSmall">{label}: </AppText>
      {allergenKeys.map((key) => ALLERGEN_LABELS[key].toLowerCase()).join(', ')}
    </AppText>
  );
}

export function IngredientsSection({ bar: { ingredients, allergens } }) {
  if (ingredients.length === 0) return null;
  return (
    <Section title="Ingredients">
      <AppText selectable>{ingredients.join(', ')}</AppText>
      <View style={styles.allergens}>
        <AllergenLine label="Contains" allergenKeys={allergens.contains} />
        <AllergenLine label="May contain" allergenKeys={allergens.mayContain} />
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          Allergies? Always check the wrapper. This list may be incomplete.
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ allergens: { gap: SPACING.xs } });
