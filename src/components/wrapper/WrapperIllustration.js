import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { getWrapperDesign } from './getWrapperDesign.js';
import { WrapperLabel } from './WrapperLabel.js';

const WIDTH = 100;
const HEIGHT = 170;
const CORNER_RADIUS = 5;
const MAX_THUMBNAIL_HEIGHT = 84;

/** The drawn wrapper of a bar that has no photo. `design` overrides the bar's own. */
export function WrapperIllustration({ bar, height, design = getWrapperDesign(bar), style }) {
  const patternId = useId().replace(/\W/g, '');
  const { pattern, palette } = design;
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
      <Svg
        width={frame.width}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <Pattern
            id={patternId}
            width={pattern.width}
            height={pattern.height}
            patternUnits="userSpaceOnUse"
          >
            {pattern.fill ? (
              <Path d={pattern.fill} fill={palette.accent} />
            ) : (
              <Path
                d={pattern.stroke}
                fill="none"
                stroke={palette.accent}
                strokeWidth={pattern.strokeWidth}
              />
            )}
          </Pattern>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} rx={CORNER_RADIUS} fill={`url(#${patternId})`} />
      </Svg>
      <WrapperLabel bar={bar} color={palette.ink} scale={scale} isThumbnail={isThumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', justifyContent: 'center' },
  shadow: { boxShadow: '0 4px 12px rgba(42, 26, 20, 0.22)' },
});
