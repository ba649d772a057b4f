import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '../theme.js';
import { AppText } from './AppText.js';
import { IconAction } from './IconAction.js';
import { ModalOverlay } from './ModalOverlay.js';

/**
 * A sheet that is open while it is rendered. It is a native modal, so it also covers modal screens.
 * It fits its `children`, which must scroll if they can overflow; `isTall` fills the screen.
 */
export function BottomSheet({ title, isTall, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.filled}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[
            styles.backdrop,
            { minHeight: insets.top + SPACING.xxl },
            !isTall && styles.filled,
          ]}
        />
        <View
          style={[
            styles.sheet,
            isTall && styles.filled,
            {
              backgroundColor: colors.background,
              borderColor: colors.outlineVariant,
              paddingBottom: Math.max(insets.bottom, SPACING.lg),
            },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="titleLarge" style={styles.filled}>
              {title}
            </AppText>
            <IconAction icon="close" label={`Close ${title}`} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  filled: { flex: 1 },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER.detail,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
