import { useTheme } from 'react-native-paper';
import Svg, { Circle, G as Group, Path } from 'react-native-svg';

import { createTint } from '../../../theme.js';
import { CORNER_RADIUS, createPetalPath, getLevelRadius } from './wheelGeometry.js';

const RING_LEVELS = [1, 2, 3, 4];
const TRACK_TINT_RATIO = 0.14;

function PetalShape({ path, color }) {
  return (
    <Path
      d={path}
      fill={color}
      stroke={color}
      strokeWidth={2 * CORNER_RADIUS}
      strokeLinejoin="round"
    />
  );
}

/** Every petal lies on a pale track of full length, so the wheel is round with any number. */
export function WheelDrawing({ petals, radius }) {
  const { colors } = useTheme();
  const size = 2 * radius;
  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      {petals.map(({ tag, intensity, color }, index) => (
        <Group key={tag}>
          <PetalShape
            path={createPetalPath(index, petals.length, radius)}
            color={createTint(color, colors.background, TRACK_TINT_RATIO)}
          />
          <PetalShape
            path={createPetalPath(index, petals.length, getLevelRadius(intensity, radius))}
            color={color}
          />
        </Group>
      ))}
      {RING_LEVELS.map((level) => (
        <Circle
          key={level}
          r={getLevelRadius(level, radius)}
          fill="none"
          stroke={colors.background}
          strokeOpacity={0.5}
          strokeWidth={1.25}
        />
      ))}
    </Svg>
  );
}
