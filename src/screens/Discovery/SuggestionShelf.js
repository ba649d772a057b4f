import { BarShelf } from '../../components/BarShelf.js';
import { Notice } from '../../components/Notice.js';
import { getUserMessage } from '../../data/RequestError.js';

/** A shelf of `{ bar, reason }` suggestions, which are undefined while loading or after `error`. */
export function SuggestionShelf({ suggestions, error, onRetry, gutter }) {
  if (!suggestions && error) {
    return (
      <Notice
        icon="cloud-off-outline"
        message={getUserMessage(error)}
        action={{ label: 'Retry', onPress: () => onRetry() }}
        style={{ marginHorizontal: gutter }}
      />
    );
  }
  return (
    <BarShelf
      bars={suggestions?.map(({ bar }) => bar)}
      getCaption={({ id }) => suggestions.find(({ bar }) => bar.id === id).reason}
      gutter={gutter}
    />
  );
}
