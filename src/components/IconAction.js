import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An icon-only button. `label` is what a screen reader announces. */
export function IconAction({ icon, label, tone, color, size = 24, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
