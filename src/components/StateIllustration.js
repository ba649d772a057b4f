import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { RADIUS, WRAPPER_LABEL_COLORS, WRAPPER_PALETTES } from '../theme.js';
import { Icon } from './Icon.js';

const SIZE = 148;
const CHOCOLATE_COLORS = { bar: '#55291A', square: '#74402A' };
const SQUARE_POSITIONS = [
  [49, 26],
  [76, 26],
  [49, 50],
  [76, 50],
];

/** A half-unwrapped bar, with `icon` on a badge to say what the state is about. */
export function StateIllustration({ icon }) {
  const { colors } = useTheme();
  const [palette] = WRAPPER_PALETTES;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 148 148">
        <Circle cx={74} cy={74} r={70} fill={colors.primaryContainer} />
        <G transform="rotate(-10 74 74)">
          <Rect x={45} y={22} width={58} height={100} rx={5} fill={CHOCOLATE_COLORS.bar} />
          {SQUARE_POSITIONS.map(([x, y]) => (
            <Rect
              key={`${x},${y}`}
              x={x}
              y={y}
              width={23}
              height={20}
              rx={3}
              fill={CHOCOLATE_COLORS.square}
            />
          ))}
          <Path d="M42 70l10-7 9 6 12-8 11 7 10-6 12 6v14H42z" fill={WRAPPER_LABEL_COLORS.paper} />
          <Path d="M42 77h64v44a5 5 0 0 1-5 5H47a5 5 0 0 1-5-5z" fill={palette.base} />
          <Rect x={57} y={90} width={34} height={22} rx={3} fill={palette.accent} />
        </G>
      </Svg>
      <View
        style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}
      >
        <Icon name={icon} size={24} tone="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: 0,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
});
