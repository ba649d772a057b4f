import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../hooks/useRuntime.js';
import { requestCode } from './signInOperations.js';
import { SIGN_IN_STEPS } from './signInSteps.js';

/** Returns a function that sends a code to a recipient as the operation `code` of `task`. */
export function useCodeRequest(task) {
  const runtime = useRuntime();
  const navigation = useNavigation();

  return (recipient) =>
    task.run('code', async (signal) => {
      const { challengeId } = await requestCode(runtime, recipient, signal);
      navigation.navigate(SIGN_IN_STEPS.code, { recipient, challengeId });
    });
}
