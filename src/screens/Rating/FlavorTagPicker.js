import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  FLAVOR_FAMILY_LABELS,
  FLAVOR_TAGS,
  getFlavorTag,
} from '../../../functions/shared/flavorTags.js';
import { MAX_FLAVOR_TAG_COUNT } from '../../../functions/shared/limits.js';
import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FlavorPill } from '../../components/FlavorPill.js';
import { Section } from '../../components/Section.js';
import { TopTabs } from '../../components/TopTabs.js';
import { joinDetails } from '../../domain/formatText.js';
import { toggleItem } from '../../domain/toggleItem.js';
import { GUTTER, SPACING } from '../../theme.js';

/** A long family is collapsed, so that the note stays in view on a typical phone. */
const MAX_UNCOLLAPSED_TAG_COUNT = 11;
const COLLAPSED_TAG_COUNT = 7;

function listFamilyTabs(selectedKeys) {
  return Object.entries(FLAVOR_FAMILY_LABELS).map(([family, label]) => {
    const selectedCount = selectedKeys.filter((key) => getFlavorTag(key).family === family).length;
    return { value: family, label: joinDetails([label, selectedCount]) };
  });
}

function listFamilyKeys(family) {
  return FLAVOR_TAGS.filter((tag) => tag.family === family).map(({ key }) => key);
}

/** Selects flavor tag keys, one family at a time. */
export function FlavorTagPicker({ value: selectedKeys, onChange }) {
  const [family, setFamily] = useState(getFlavorTag(selectedKeys[0] ?? FLAVOR_TAGS[0].key).family);
  const [isExpanded, setIsExpanded] = useState(false);
  const isFull = selectedKeys.length >= MAX_FLAVOR_TAG_COUNT;
  const familyKeys = listFamilyKeys(family);
  const isCollapsed = !isExpanded && familyKeys.length > MAX_UNCOLLAPSED_TAG_COUNT;
  const visibleKeys = familyKeys.filter(
    (key, index) => !isCollapsed || index < COLLAPSED_TAG_COUNT || selectedKeys.includes(key),
  );

  return (
    <Section title="What do you taste?">
      <TopTabs
        tabs={listFamilyTabs(selectedKeys)}
        value={family}
        onChange={setFamily}
        style={styles.tabs}
      />
      <ChipRow>
        {visibleKeys.map((key) => (
          <FlavorPill
            key={key}
            tagKey={key}
            isSelected={selectedKeys.includes(key)}
            disabled={isFull && !selectedKeys.includes(key)}
            onPress={() => onChange(toggleItem(selectedKeys, key))}
          />
        ))}
        {visibleKeys.length < familyKeys.length && (
          <Chip
            label="More"
            aria-label="More flavors"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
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
