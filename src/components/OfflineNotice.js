import { useAppStore } from '../hooks/useRuntime.js';
import { Notice } from './Notice.js';

/** Explains that `subject` comes from the device, while offline or after a failed refresh. */
export function OfflineNotice({ subject, error, onRetry, style }) {
  const isOnline = useAppStore('connectivity', (state) => state.isOnline);
  if (isOnline && !error) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message={`${isOnline ? "Couldn't refresh." : "You're offline."} Showing ${subject}.`}
      action={isOnline && onRetry ? { label: 'Retry', onPress: () => onRetry() } : undefined}
      style={style}
    />
  );
}
