import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

/** Covers its parent with a design's pattern. The sizes are in wrapper units of `scale` points. */
export function WrapperPattern({
  design: { pattern, palette },
  width,
  height,
  cornerRadius = 0,
  scale,
}) {
  const patternId = useId().replace(/\W/g, '');
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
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
      <Rect width={width} height={height} rx={cornerRadius} fill={`url(#${patternId})`} />
    </Svg>
  );
}
