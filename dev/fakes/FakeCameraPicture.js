import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const BAR_WIDTHS = [...'21131221411231213112412113221131412211312'].map(Number);

/** A barcode on a dim shelf, in place of the camera picture. */
export function FakeCameraPicture() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="shelfLight" cx="50%" cy="48%" r="62%">
            <Stop offset="0" stopColor="#75604F" />
            <Stop offset="1" stopColor="#1B1310" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#shelfLight)" />
      </Svg>
      <View style={styles.label}>
        {BAR_WIDTHS.map((width, index) => (
          <View key={index} style={[{ width: width * 2 }, index % 2 === 0 && styles.bar]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  label: {
    height: 108,
    flexDirection: 'row',
    marginBottom: 44,
    padding: 18,
    borderRadius: 6,
    backgroundColor: '#F3EBDD',
    transform: [{ rotate: '-3deg' }],
  },
  bar: { backgroundColor: '#221A16' },
});
