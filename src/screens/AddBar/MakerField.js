import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { splitWords } from '../../../functions/shared/normalizeText.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { TextField } from '../../components/TextField.js';
import { joinDetails } from '../../domain/formatText.js';
import { useMakers } from '../../hooks/useDirectories.js';
import { SPACING } from '../../theme.js';

const MAX_SUGGESTION_COUNT = 4;

function toSearchText(name) {
  return ` ${splitWords(name).join(' ')}`;
}

/** Returns the catalog's makers with the most bars first; undefined until they have loaded. */
function useSearchableMakers() {
  const { entries: makers } = useMakers();
  return useMemo(
    () =>
      makers
        ?.map((maker) => ({ ...maker, searchText: toSearchText(maker.name) }))
        .sort((first, second) => second.barCount - first.barCount),
    [makers],
  );
}

/** `suggestions` is undefined while there is nothing to search for, or nothing to search in. */
function getHint(selectedMaker, suggestions) {
  if (selectedMaker) return joinDetails(['In the catalog', selectedMaker.country]);
  return suggestions?.length === 0 ? "We'll add this as a new maker." : undefined;
}

/** A text field that suggests the catalog's makers. Any other name, also offline, is accepted. */
export function MakerField({ form, editable }) {
  const { control, setValue, setFocus } = form;
  const { field, fieldState } = useController({ control, name: 'makerName' });
  const { ref, value, onChange, onBlur } = field;
  const makerId = useWatch({ control, name: 'makerId' });
  const makers = useSearchableMakers();

  const searchText = toSearchText(value);
  const isSearching = makerId === null && searchText.trim() !== '';
  const suggestions = isSearching
    ? makers?.filter((maker) => maker.searchText.includes(searchText))
    : undefined;
  const selectedMaker = makers?.find(({ id }) => id === makerId);

  function changeMaker(id, name) {
    setValue('makerId', id);
    onChange(name);
  }

  function selectMaker({ id, name }) {
    changeMaker(id, name);
    setFocus('name');
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Maker"
        placeholder="Find or add one"
        hint={getHint(selectedMaker, suggestions)}
        error={fieldState.error?.message}
        value={value}
        editable={editable}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(name) => changeMaker(null, name)}
        onSubmitEditing={() => setFocus('name')}
        onBlur={onBlur}
      />
      {suggestions?.length > 0 && (
        <ChipRow>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((maker) => (
            <Chip key={maker.id} label={maker.name} onPress={() => selectMaker(maker)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
