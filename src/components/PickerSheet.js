import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { normalizeText } from '../../functions/shared/normalizeText.js';
import { toggleItem } from '../domain/toggleItem.js';
import { GUTTER, SPACING } from '../theme.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Icon } from './Icon.js';
import { ListItem } from './ListItem.js';
import { SearchField } from './SearchField.js';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

function PickerOption({ option, isSelected, isMultiple, onPress }) {
  const icons = isMultiple
    ? ['checkbox-marked', 'checkbox-blank-outline']
    : ['radiobox-marked', 'radiobox-blank'];
  return (
    <ListItem
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.detail}
      accessory={
        <Icon name={isSelected ? icons[0] : icons[1]} tone={isSelected ? 'primary' : 'outline'} />
      }
      onPress={onPress}
    />
  );
}

/**
 * Picks from `options` (`{ value, label, detail? }`), with a search field when there are many.
 * `onChange` receives the array of selected values. `renderHeader(query)` adds content above the
 * options, such as a loading state or a row that creates one.
 */
export function PickerSheet({
  title,
  options,
  selectedValues,
  isMultiple,
  renderHeader,
  isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT,
  onChange,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const normalizedLabels = useMemo(
    () => options.map(({ label }) => normalizeText(label)),
    [options],
  );
  const normalizedQuery = normalizeText(query.trim());
  const matchingOptions = options.filter((option, index) =>
    normalizedLabels[index].includes(normalizedQuery),
  );

  function toggleValue(value) {
    onChange(isMultiple ? toggleItem(selectedValues, value) : [value]);
    if (!isMultiple) onClose();
  }

  return (
    <BottomSheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchField
          placeholder="Type to filter"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        style={!isSearchable && styles.fittedList}
        contentContainerStyle={styles.options}
        ListHeaderComponent={renderHeader?.(query.trim()) || null}
        ListEmptyComponent={
          normalizedQuery ? (
            <AppText tone="onSurfaceVariant" style={styles.empty}>
              No matches.
            </AppText>
          ) : null
        }
        renderItem={({ item }) => (
          <PickerOption
            option={item}
            isSelected={selectedValues.includes(item.value)}
            isMultiple={isMultiple}
            onPress={() => toggleValue(item.value)}
          />
        )}
      />
      {isMultiple && (
        <View style={styles.actions}>
          <AppButton
            mode="text"
            label="Clear"
            disabled={selectedValues.length === 0}
            onPress={() => onChange([])}
          />
          <AppButton label="Done" onPress={onClose} style={styles.done} />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER.list, marginBottom: SPACING.sm },
  fittedList: { flexGrow: 0 },
  options: { paddingHorizontal: GUTTER.detail },
  empty: { paddingVertical: SPACING.lg },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER.detail,
    paddingTop: SPACING.md,
  },
  done: { flex: 1 },
});
