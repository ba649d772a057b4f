import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ListItem } from '../../components/ListItem.js';
import { SPACING } from '../../theme.js';

const NAME_SEPARATOR = ': ';

/** Lists `ingredientNotes`, each a string of the form "Name: explanation". */
export function IngredientNotes({ ingredientNotes }) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {ingredientNotes.map((note, index) => {
        const [name, ...explanationParts] = note.split(NAME_SEPARATOR);
        return (
          <ListItem
            key={note}
            accessible
            title={name}
            subtitle={explanationParts.join(NAME_SEPARATOR)}
            style={index > 0 && [styles.divided, { borderColor: colors.outlineVariant }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACING.sm },
  divided: { borderTopWidth: 1 },
});
