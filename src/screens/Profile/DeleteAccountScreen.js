import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListItem } from '../../components/ListItem.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { TaskButton } from '../../components/TaskButton.js';
import { ROUTES } from '../../constants/routes.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { deleteAccount } from '../../stores/accountDeletion.js';
import { SPACING } from '../../theme.js';
import { useUserOrLeave } from './useUserOrLeave.js';

const DELETED_DATA = [
  { icon: 'star-outline', title: 'Your ratings and private notes' },
  { icon: 'bookmark-multiple-outline', title: 'Your collection and scan history' },
  {
    icon: 'tray-arrow-up',
    title: 'Your submissions',
    subtitle: 'Approved bars stay in the catalog, with no link to you',
  },
  { icon: 'account-key-outline', title: 'Your sign-in details and passkeys' },
];

export function DeleteAccountScreen({ navigation }) {
  const runtime = useRuntime();
  const user = useUserOrLeave();
  const task = useAccountTask();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    task.run('delete', async () => {
      await deleteAccount(runtime);
      runtime.services.snackbar.show({ text: 'Your account was deleted.' });
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <ScreenScrollView>
        <View style={styles.group}>
          <AppText role="heading" variant="headlineMedium">
            This can&apos;t be undone
          </AppText>
          <AppText tone="onSurfaceVariant">
            Everything below is removed from our servers and this phone.
          </AppText>
        </View>
        <Card style={styles.list}>
          {DELETED_DATA.map((item) => (
            <ListItem key={item.title} {...item} />
          ))}
        </Card>
        <Notice message="This doesn't cancel a subscription. Cancel it in the App Store or Google Play. You can still restore your purchases." />
        <View style={[styles.group, styles.actions]}>
          <AppButton
            mode="tonal"
            label="Export my journal first"
            disabled={task.isRunning}
            onPress={() => navigation.navigate(ROUTES.backup)}
          />
          <TaskButton
            task={task}
            name="delete"
            isCancellable={false}
            mode="destructive"
            label="Delete my account"
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </ScreenScrollView>
      {isConfirming && user && (
        <ConfirmDialog
          title="Delete your account?"
          message={`${user.email ?? user.phoneNumber} and its journal will be gone for good.`}
          actions={[{ label: 'Delete permanently', mode: 'destructive', onPress: confirmDeletion }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  list: { gap: 0, paddingVertical: SPACING.sm },
  actions: { marginTop: 'auto' },
});
