import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { MAX_VALUE_PAGES, type ValueCount, VALUES_PER_PAGE } from '@core/api/facets';
import type { QueryRequest } from '@core/api/queries';

import { useDatasetQueries, useDatasetQuery } from './use-dataset-query';
import type { FacetQuery } from './use-facets';

const SEARCH_DELAY_MS = 200;

/** Rows that arrive between two pages can move a value onto both. */
function removeDuplicates(values: ValueCount[]): ValueCount[] {
  return [...new Map(values.map((entry) => [entry.value, entry])).values()];
}

type ValueCriteria = Pick<QueryRequest<'values'>, 'field' | 'type' | 'onlySelected' | 'entries'>;

/** The values that meet `criteria` and contain `searchText`, loaded page by page. */
export function useValueSearch(
  { datasetIds, ...context }: FacetQuery,
  criteria: ValueCriteria,
  searchText = '',
) {
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const [paging, setPaging] = useState({ search, pageCount: 1 });
  const pageCount = paging.search === search ? paging.pageCount : 1;

  function createRequest(pageIndex: number): QueryRequest<'values'> {
    return { kind: 'values', ...context, ...criteria, search, pageIndex };
  }

  const firstPage = useDatasetQuery(createRequest(0), { datasetIds });
  const laterPages = useDatasetQueries(
    Array.from({ length: pageCount - 1 }, (_, index) => ({ request: createRequest(index + 1), datasetIds })),
  );
  const lastPage = laterPages.at(-1) ?? firstPage;
  const matchCount = firstPage.data?.matchCount ?? 0;
  const hasMore = !criteria.entries && pageCount * VALUES_PER_PAGE < matchCount;

  return {
    search,
    values: removeDuplicates([firstPage, ...laterPages].flatMap((page) => page.data?.values ?? [])),
    matchCount,
    notFound: firstPage.data?.notFound,
    metric: firstPage.data?.metric,
    /** False while `values` answers an earlier search. */
    isCurrent: search === searchText.trim() && firstPage.status === 'ready',
    /** The read of the page that was requested last. */
    lastPage,
    /** More values match than paging can reach. */
    isTruncated: hasMore && pageCount === MAX_VALUE_PAGES,
    loadNextPage: () => {
      if (hasMore && pageCount < MAX_VALUE_PAGES && lastPage.status === 'ready') {
        setPaging({ search, pageCount: pageCount + 1 });
      }
    },
  };
}

export type ValueSearch = ReturnType<typeof useValueSearch>;
