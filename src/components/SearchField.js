import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_QUERY_LENGTH } from '../../functions/shared/limits.js';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme.js';
import { Icon } from './Icon.js';
import { IconAction } from './IconAction.js';

/** A rounded search input with a round clear button. `placeholder` is also its label. */
export function SearchField({ value, onChangeText, placeholder, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, style]}>
      <Icon name="magnify" tone="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: colors.onSurface }]}
        {...props}
      />
      {value !== '' && (
        <IconAction
          icon="close-circle"
          label="Clear search"
          size={20}
          tone="onSurfaceVariant"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
