import { StateMessage } from '../../components/StateMessage.js';
import { useAppStore } from '../../hooks/useRuntime.js';

export function JournalLoadError() {
  const reload = useAppStore('journal', (state) => state.reload);
  return (
    <StateMessage
      isInline
      icon="alert-circle-outline"
      title="Couldn't open your journal"
      message="Nothing was changed. Try again."
      action={{ label: 'Retry', onPress: reload }}
    />
  );
}
