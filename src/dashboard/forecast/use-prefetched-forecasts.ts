import { useMemo } from 'react';

import type { WidgetResult } from '@core/queries/results';

import { type DatasetQuery, usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';

/** Asks for all forecasts that the `answers` to `queries` omit. Tiles mount at different times, and would each call. */
export function usePrefetchedForecasts(
  queries: readonly DatasetQuery<'widget'>[],
  answers: readonly { data: WidgetResult | undefined }[],
): void {
  // As text, because `answers` is a new array in every render.
  const omissions = answers.map(({ data }) => Number(data !== undefined && 'omitsForecast' in data)).join('');
  usePrefetchedDatasetQueries(
    useMemo(
      () =>
        queries
          .filter((_query, index) => omissions[index] === '1')
          .map((query) => ({ ...query, request: { ...query.request, includesForecast: true } })),
      [queries, omissions],
    ),
  );
}
