import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  FLAVOR_FAMILY_LABELS,
  FLAVOR_TAGS,
  getFlavorTag,
} from '../../../functions/shared/flavorTags.js';
import { MAX_FLAVOR_TAG_COUNT } from '../../../functions/shared/limits.js';
import { AppText } from '../../components/AppText.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FlavorPill } from '../../components/FlavorPill.js';
import { Section } from '../../components/Section.js';
import { TopTabs } from '../../components/TopTabs.js';
import { joinDetails } from '../../domain/formatText.js';
import { GUTTER, SPACING } from '../../theme.js';

function listFamilyTabs(selectedKeys) {
  return Object.entries(FLAVOR_FAMILY_LABELS).map(([family, label]) => {
    const selectedCount = selectedKeys.filter((key) => getFlavorTag(key).family === family).length;
    return { value: family, label: joinDetails([label, selectedCount]) };
  });
}

/** Selects flavor tag keys, one family at a time. */
export function FlavorTagPicker({ value: selectedKeys, onChange }) {
  const [family, setFamily] = useState(FLAVOR_TAGS[0].family);
  const isFull = selectedKeys.length >= MAX_FLAVOR_TAG_COUNT;

  function toggleTag(key) {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    onChange(selectedKeys.includes(key) ? otherKeys : [...otherKeys, key]);
  }

  return (
    <Section title="What do you taste?">
      <TopTabs
        tabs={listFamilyTabs(selectedKeys)}
        value={family}
        onChange={setFamily}
        style={styles.tabs}
      />
      <ChipRow>
        {FLAVOR_TAGS.filter((tag) => tag.family === family).map(({ key }) => (
          <FlavorPill
            key={key}
            tagKey={key}
            isSelected={selectedKeys.includes(key)}
            disabled={isFull && !selectedKeys.includes(key)}
            onPress={() => toggleTag(key)}
          />
        ))}
      </ChipRow>
      {isFull && (
        <AppText aria-live="polite" variant="bodySmall" tone="onSurfaceVariant">
          {`That's the most a tasting can hold: ${MAX_FLAVOR_TAG_COUNT} flavors.`}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -GUTTER.detail, marginTop: -SPACING.md },
});
