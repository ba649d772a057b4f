import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { TaskButton } from '../../components/TaskButton.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSignInMethods } from '../../hooks/useSignInMethods.js';
import { SPACING } from '../../theme.js';
import { signInWithGoogle, signInWithPasskey } from './signInOperations.js';
import { SIGN_IN_STEPS } from './signInSteps.js';

/** The sign-in methods that need no e-mail address. Those without configuration are hidden. */
export function OtherMethods({ task }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { hasGoogle, hasPasskeys, hasPhoneCodes, hasLoadFailed, reload } = useSignInMethods();
  if (!hasGoogle && !hasPasskeys && !hasPhoneCodes && !hasLoadFailed) return null;

  return (
    <View style={styles.methods}>
      <View aria-hidden style={styles.separator}>
        <Divider bold style={styles.line} />
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          or
        </AppText>
        <Divider bold style={styles.line} />
      </View>
      {hasGoogle && (
        <TaskButton
          task={task}
          name="google"
          mode="outlined"
          icon="google"
          label="Continue with Google"
          onPress={() => task.run('google', (signal) => signInWithGoogle(runtime, signal))}
        />
      )}
      {hasPasskeys && (
        <TaskButton
          task={task}
          name="passkey"
          mode="outlined"
          icon="account-key-outline"
          label="Use a passkey"
          onPress={() => task.run('passkey', (signal) => signInWithPasskey(runtime, signal))}
        />
      )}
      {hasPhoneCodes && (
        <AppButton
          mode="outlined"
          icon="cellphone"
          label="Use a phone number"
          disabled={task.isRunning}
          onPress={() => navigation.navigate(SIGN_IN_STEPS.phoneNumber)}
        />
      )}
      {hasLoadFailed && (
        <Notice
          icon="cloud-off-outline"
          message="Couldn't check for other ways to sign in."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  methods: { gap: SPACING.sm },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  line: { flex: 1 },
});
