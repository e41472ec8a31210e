import { useMemo } from 'react';

import type { WidgetResult } from '@core/queries/results';

import { type DatasetQuery, type DatasetQueryState, useDatasetQuery } from '@/hooks/use-dataset-query';
import { useIsOffline } from '@/hooks/use-is-offline';

import { isChartResult } from '../groups';

export interface MissingForecast {
  reason: 'loading' | 'failed' | 'offline';
  retry: () => void;
}

/** Asks for a widget's forecast once its other figures have arrived, and adds it to them. */
export function useForecast(
  { request, ...options }: DatasetQuery<'widget'>,
  { data: result, isStale }: DatasetQueryState<WidgetResult>,
): { result: WidgetResult | undefined; missingForecast?: MissingForecast } {
  const chart = result && isChartResult(result) && result.omitsForecast ? result : undefined;
  const read = useDatasetQuery<'widget'>(
    // Without a forecast, the key stays the same under every filter and creates no cache entry.
    chart ? { ...request, includesForecast: true } : { ...request, filters: [] },
    { ...options, isEnabled: chart !== undefined && !isStale },
  );
  const { error, retry } = read;
  const isOffline = useIsOffline();
  // Figures that still answer the previous filters keep the forecast for those.
  const answer = read.isStale === isStale ? read.data : undefined;

  return useMemo(() => {
    if (!chart) return { result };
    const isSameData = answer?.datasetVersion === chart.datasetVersion && answer.today === chart.today;
    if (isSameData && isChartResult(answer)) {
      return { result: { ...chart, forecast: answer.forecast, forecastNotes: answer.forecastNotes } };
    }
    const pendingReason = isOffline ? 'offline' : 'loading';
    return { result, missingForecast: { reason: error ? 'failed' : pendingReason, retry } };
  }, [result, chart, answer, isOffline, error, retry]);
}
