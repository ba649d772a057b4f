import { StyleSheet, View } from 'react-native';

import { getWrapperDesign } from './getWrapperDesign.js';
import { WrapperLabel } from './WrapperLabel.js';
import { WrapperPattern } from './WrapperPattern.js';

const WIDTH = 100;
const HEIGHT = 170;
const CORNER_RADIUS = 5;
const MAX_THUMBNAIL_HEIGHT = 84;

/** The drawn wrapper of a bar that has no photo. `design` overrides the bar's own. */
export function WrapperIllustration({ bar, height, design = getWrapperDesign(bar), style }) {
  const { palette } = design;
  const scale = height / HEIGHT;
  const isThumbnail = height <= MAX_THUMBNAIL_HEIGHT;
  const frame = {
    width: WIDTH * scale,
    height,
    borderRadius: CORNER_RADIUS * scale,
    backgroundColor: palette.base,
  };

  return (
    <View aria-hidden style={[styles.wrapper, frame, !isThumbnail && styles.shadow, style]}>
      <WrapperPattern
        design={design}
        width={WIDTH}
        height={HEIGHT}
        cornerRadius={CORNER_RADIUS}
        scale={scale}
      />
      <WrapperLabel bar={bar} color={palette.ink} scale={scale} isThumbnail={isThumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', justifyContent: 'center' },
  shadow: { boxShadow: '0 4px 12px rgba(42, 26, 20, 0.22)' },
});
