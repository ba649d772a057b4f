import { useTheme } from 'react-native-paper';

import { getFlavorTag } from '../../functions/shared/flavorTags.js';
import { createTint, FLAVOR_FAMILY_COLORS } from '../theme.js';
import { Chip } from './Chip.js';

const TINT_RATIO = 0.15;

export function getFlavorColor(tagKey) {
  return FLAVOR_FAMILY_COLORS[getFlavorTag(tagKey)?.family ?? 'other'];
}

export function getFlavorLabel(tagKey) {
  return getFlavorTag(tagKey)?.label ?? tagKey;
}

/** A flavor tag in its family's color. With `onPress` it is a toggle that shows `isSelected`. */
export function FlavorPill({ tagKey, isSelected = true, onPress, ...props }) {
  const { colors } = useTheme();
  const color = getFlavorColor(tagKey);
  return (
    <Chip
      label={getFlavorLabel(tagKey)}
      dotColor={color}
      isSelected={isSelected}
      selectedColor={createTint(color, colors.background, TINT_RATIO)}
      trailingIcon={onPress && isSelected ? 'check' : undefined}
      onPress={onPress}
      {...props}
    />
  );
}
