import { getUserMessage, isConnectionError } from '../data/RequestError.js';
import { StateMessage } from './StateMessage.js';

/** The state of a screen whose request failed: the cause and Retry. */
export function ErrorState({ title = "Couldn't load this", error, onRetry, isInline }) {
  return (
    <StateMessage
      icon={isConnectionError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title}
      message={getUserMessage(error)}
      action={{ label: 'Retry', onPress: () => onRetry() }}
      isInline={isInline}
    />
  );
}
