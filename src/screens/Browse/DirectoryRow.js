import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { ListItem } from '../../components/ListItem.js';
import { Touchable } from '../../components/Touchable.js';
import { Icon } from '../../components/Icon.js';
import { getTileColor } from '../../components/wrapper/getWrapperDesign.js';
import { GUTTER, RADIUS, SPACING } from '../../theme.js';

const INITIAL_SIZE = 44;

/** A maker or origin (`option` from `toOption`), led by its initial on a color of its own. */
export function DirectoryRow({ option, onPress }) {
  const { colors } = useTheme();
  const backgroundColor = getTileColor({ id: option.value }, colors.surface);
  const [initial] = option.label.match(/[\p{L}\p{N}]/u) ?? [''];
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View aria-hidden style={[styles.initial, { backgroundColor }]}>
        <AppText variant="titleLarge" allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      </View>
      <ListItem
        title={option.label}
        subtitle={option.detail}
        accessory={<Icon name="chevron-right" tone="onSurfaceVariant" />}
        style={styles.texts}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER.list,
  },
  initial: {
    width: INITIAL_SIZE,
    height: INITIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
