import { FLAVOR_FAMILY_LABELS, getFlavorTag } from '../../../../functions/shared/flavorTags.js';
import { getFlavorColor, getFlavorLabel } from '../../../components/FlavorPill.js';
import { createTint } from '../../../theme.js';

const INTENSITY_LABELS = ['None', 'A hint', 'Mild', 'Medium', 'Strong', 'Intense'];

/** Successive flavors of one family get lighter, so that neighbouring petals differ. */
const SHADE_RATIOS = [1, 0.76, 0.58];

function getFamilyIndex({ tag }) {
  return Object.keys(FLAVOR_FAMILY_LABELS).indexOf(getFlavorTag(tag)?.family);
}

/** Returns the flavors of `flavorWheel` grouped by family, each with its label and color. */
export function listPetals(flavorWheel, colors) {
  const flavors = flavorWheel
    .filter(({ intensity }) => intensity > 0)
    .sort(
      (first, second) =>
        getFamilyIndex(first) - getFamilyIndex(second) || second.intensity - first.intensity,
    );

  return flavors.map(({ tag, intensity }, index) => {
    const familyColor = getFlavorColor(tag);
    const shadeIndex = flavors
      .slice(0, index)
      .filter((other) => getFlavorColor(other.tag) === familyColor).length;
    return {
      tag,
      intensity,
      label: getFlavorLabel(tag),
      intensityLabel: INTENSITY_LABELS[Math.round(intensity)],
      color: createTint(
        familyColor,
        colors.onScore,
        SHADE_RATIOS[shadeIndex % SHADE_RATIOS.length],
      ),
    };
  });
}
