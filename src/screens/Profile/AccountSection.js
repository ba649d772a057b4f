import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListItem } from '../../components/ListItem.js';
import { Notice } from '../../components/Notice.js';
import { ROUTES } from '../../constants/routes.js';
import { formatCount } from '../../domain/formatText.js';
import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useAppStore, useRuntime } from '../../hooks/useRuntime.js';
import { useSignInMethods } from '../../hooks/useSignInMethods.js';
import { requestPasswordReset } from '../SignIn/signInOperations.js';
import { ProfileSection } from './ProfileSection.js';

function PasswordItem({ email }) {
  const runtime = useRuntime();
  const task = useAccountTask();

  async function sendLink() {
    await requestPasswordReset(runtime, email);
    runtime.services.snackbar.show({ text: `We sent a link to ${email}.` });
  }

  return (
    <>
      <ListItem
        icon="form-textbox-password"
        title="Set a new password"
        subtitle={task.isRunning ? 'Sending…' : "We'll e-mail you a link"}
        accessory={null}
        onPress={() => task.run('reset', sendLink)}
      />
      {task.errorMessage && <Notice isError message={task.errorMessage} />}
    </>
  );
}

function describeSignOut(unsyncedCount) {
  return unsyncedCount > 0
    ? `Not synced yet: ${formatCount(unsyncedCount, 'change')}. That stays only on this phone, and syncs when you sign in here again.`
    : 'Your journal will be waiting when you sign in again.';
}

function SignOutItem() {
  const signOut = useAppStore('session', (state) => state.signOut);
  const unsyncedCount = useAppStore('journal', (state) => state.unsyncedCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListItem
        icon="logout"
        title="Sign out"
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message={describeSignOut(unsyncedCount)}
          actions={[{ label: 'Yes, sign out', onPress: () => signOut().catch(console.warn) }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AccountSection({ user }) {
  const navigation = useNavigation();
  const { hasPasskeys } = useSignInMethods();

  return (
    <ProfileSection title="Account">
      {hasPasskeys && (
        <ListItem
          icon="account-key-outline"
          title="Passkeys"
          subtitle="Sign in with your face or fingerprint"
          onPress={() => navigation.navigate(ROUTES.passkeys)}
        />
      )}
      {user.email && <PasswordItem email={user.email} />}
      <SignOutItem />
      <ListItem
        icon="trash-can-outline"
        tone="error"
        title="Delete account"
        onPress={() => navigation.navigate(ROUTES.deleteAccount)}
      />
    </ProfileSection>
  );
}
