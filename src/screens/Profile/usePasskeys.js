import { useAccountTask } from '../../hooks/useAccountTask.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useRuntime } from '../../hooks/useRuntime.js';

const PASSKEY_NAME_BY_PLATFORM = { ios: 'Apple device', android: 'Android device' };

export function usePasskeys() {
  const { api, services } = useRuntime();
  const query = useApiQuery('getAccount');
  const task = useAccountTask();

  async function registerPasskey(signal) {
    const { challengeId, options } = await api.call('startPasskeyRegistration', {}, { signal });
    const credential = await services.passkeys.createCredential(options);
    if (!credential) return;
    const name = PASSKEY_NAME_BY_PLATFORM[services.passkeys.platform];
    // No signal: the phone now holds the passkey, so the server has to learn of it.
    await api.call('finishPasskeyRegistration', { challengeId, credential, name });
    await query.refetch();
    services.snackbar.show({ text: 'Passkey added' });
  }

  async function deletePasskey(passkeyId) {
    await api.call('deletePasskey', { passkeyId });
    await query.refetch();
    services.snackbar.show({ text: 'Passkey removed' });
  }

  return {
    query,
    task,
    addPasskey: () => task.run('add', registerPasskey),
    removePasskey: (passkeyId) => task.run('remove', () => deletePasskey(passkeyId)),
  };
}
