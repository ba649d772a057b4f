import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative icon, hidden from screen readers. `tone` is a key of the theme's colors. */
export function Icon({ name, size = 22, tone = 'onSurface', color, style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={style}
    />
  );
}
