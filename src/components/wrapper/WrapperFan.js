import { StyleSheet, View } from 'react-native';

import { WRAPPER_PALETTES } from '../../theme.js';
import { WrapperIllustration } from './WrapperIllustration.js';
import { WRAPPER_PATTERNS } from './wrapperPatterns.js';

/** In paint order. `side` is -1 for left, 1 for right and 0 for the center. */
const WRAPPERS = [
  { side: -1, designIndex: 1, makerName: 'Small batch', cocoaPercent: 70, country: 'Peru' },
  { side: 1, designIndex: 2, makerName: 'Bean to bar', cocoaPercent: 75, country: 'Tanzania' },
  { side: 0, designIndex: 0, makerName: 'Single origin', cocoaPercent: 72, country: 'Madagascar' },
];

/** Three fanned-out wrappers, the app's key picture. */
export function WrapperFan({ height }) {
  return (
    <View aria-hidden style={[styles.fan, { height: height * 1.08, width: height * 1.45 }]}>
      {WRAPPERS.map(({ side, designIndex, country, ...bar }) => (
        <WrapperIllustration
          key={side}
          bar={{ ...bar, origins: [{ country }] }}
          design={{
            pattern: WRAPPER_PATTERNS[designIndex],
            palette: WRAPPER_PALETTES[designIndex],
          }}
          height={side === 0 ? height : height * 0.86}
          style={{
            position: 'absolute',
            top: side === 0 ? 0 : height * 0.16,
            transform: [{ translateX: side * height * 0.4 }, { rotate: `${side * 12}deg` }],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fan: { alignItems: 'center', alignSelf: 'center' } });
