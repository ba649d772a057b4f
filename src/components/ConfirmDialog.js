import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { ModalOverlay } from './ModalOverlay.js';

/** A question that is open while it is rendered. Each of `actions` is the props of an AppButton. */
export function ConfirmDialog({ title, message, actions, cancelLabel = 'Cancel', onCancel }) {
  const { colors } = useTheme();
  return (
    <ModalOverlay onClose={onCancel} style={styles.backdrop}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="headlineSmall">
          {title}
        </AppText>
        {Boolean(message) && <AppText tone="onSurfaceVariant">{message}</AppText>}
        <View style={styles.actions}>
          {actions.map((action) => (
            <AppButton key={action.label} {...action} />
          ))}
          <AppButton mode="text" label={cancelLabel} onPress={onCancel} />
        </View>
      </ScrollView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xxl, paddingBottom: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
