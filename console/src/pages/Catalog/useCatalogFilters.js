import { useSearchParams } from 'react-router';

/** Keeps the filters in the URL, so that Back returns from a bar to the same results. */
export function useCatalogFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);

  /** Any change but that of `page` returns to the first page. */
  function setFilters(changes) {
    const entries = Object.entries({ ...filters, page: null, ...changes });
    setSearchParams(
      entries.filter(([, value]) => value),
      { replace: true, flushSync: true },
    );
  }

  const { query = '', type = '', makerId = null, sort = 'relevance', page = 1 } = filters;
  return { query, type, makerId, sort, pageNumber: Number(page), setFilters };
}
