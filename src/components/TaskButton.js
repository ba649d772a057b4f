import { StyleSheet, View } from 'react-native';

import { useIsSlow } from '../hooks/useIsSlow.js';
import { SPACING } from '../theme.js';
import { AppButton } from './AppButton.js';
import { Notice } from './Notice.js';

/** The button of the operation `name` of a `useAccountTask`, with its refusal or its progress. */
export function TaskButton({ task, name, isCancellable = true, disabled, ...props }) {
  const isCurrent = task.name === name;
  const isRunning = isCurrent && task.isRunning;
  const isSlow = useIsSlow(isRunning);
  const cancelAction = isCancellable ? { label: 'Cancel', onPress: task.cancel } : undefined;

  return (
    <View style={styles.container}>
      {isCurrent && task.errorMessage && <Notice isError message={task.errorMessage} />}
      <AppButton isLoading={isRunning} disabled={disabled || task.isRunning} {...props} />
      {isSlow && <Notice icon="timer-sand" message="Still working…" action={cancelAction} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
