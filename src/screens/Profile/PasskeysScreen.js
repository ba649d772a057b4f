import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Notice } from '../../components/Notice.js';
import { OfflineNotice } from '../../components/OfflineNotice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { StateMessage } from '../../components/StateMessage.js';
import { TaskButton } from '../../components/TaskButton.js';
import { RADIUS, SPACING } from '../../theme.js';
import { PasskeyRow } from './PasskeyRow.js';
import { usePasskeys } from './usePasskeys.js';
import { useUserOrLeave } from './useUserOrLeave.js';

const EXPLANATION = 'A passkey signs you in with your face, fingerprint or screen lock.';

function PasskeysSkeleton() {
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock height={40} />
      <SkeletonBlock height={76} radius={RADIUS.card} />
      <SkeletonBlock height={52} radius={RADIUS.pill} />
      <SlowNotice />
    </Skeleton>
  );
}

function PasskeyList() {
  const { query, task, addPasskey, removePasskey } = usePasskeys();
  if (!query.data && query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.data) return <PasskeysSkeleton />;

  const { passkeys } = query.data.account;
  return (
    <>
      <OfflineNotice
        subject="your last known passkeys"
        error={query.error}
        onRetry={query.refetch}
      />
      {passkeys.length === 0 ? (
        <StateMessage
          isInline
          icon="account-key-outline"
          title="No passkeys yet"
          message={EXPLANATION}
        />
      ) : (
        <AppText tone="onSurfaceVariant">{EXPLANATION}</AppText>
      )}
      {passkeys.map((passkey) => (
        <PasskeyRow
          key={passkey.id}
          passkey={passkey}
          disabled={task.isRunning}
          onRemove={removePasskey}
        />
      ))}
      {task.name === 'remove' && task.errorMessage && (
        <Notice isError message={task.errorMessage} />
      )}
      <TaskButton task={task} name="add" icon="plus" label="Add a passkey" onPress={addPasskey} />
    </>
  );
}

export function PasskeysScreen() {
  const user = useUserOrLeave();
  return (
    <Screen>
      <ScreenHeader title="Passkeys" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {user && <PasskeyList />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
