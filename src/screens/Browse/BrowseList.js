import { useState } from 'react';

import { StateMessage } from '../../components/StateMessage.js';
import { useBarSearch } from '../../hooks/useBarSearch.js';
import { BarResultList } from '../Search/BarResultList.js';
import { ResultSortBar } from '../Search/ResultSortBar.js';
import { useAddBar } from '../Search/useAddBar.js';

/** The bars that pass `filters`, below `renderHeader(results)` and a sort menu. */
export function BrowseList({ filters, initialSort = 'score', renderHeader }) {
  const [sort, setSort] = useState(initialSort);
  const results = useBarSearch({ ...filters, sort });
  const addBar = useAddBar();
  return (
    <BarResultList
      results={results}
      header={
        <>
          {renderHeader?.(results)}
          <ResultSortBar results={results} sort={sort} onChange={setSort} />
        </>
      }
      emptyState={
        <StateMessage
          isInline
          icon="plus"
          title="No bars here yet"
          message="Know one that belongs here? Add it to the catalog."
          action={{ label: 'Add a bar', onPress: addBar }}
        />
      }
    />
  );
}
