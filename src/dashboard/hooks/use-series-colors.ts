import { useEffect, useMemo } from 'react';

import { getGroupKey } from '@core/queries/group-key';
import type { ChartResult } from '@core/queries/results';

import { rememberSeriesColors, useSeriesColorStore } from '@/stores/series-color-store';
import { assignColorIndexes, type ColorIndexes } from '@/utils/series-colors';

const NO_COLORS: ColorIndexes = new Map();

/** The palette index of each series of a split. It is the same in every chart of that field, whatever the filters. */
export function useSeriesColors({ datasetId, split }: ChartResult, colorCount: number): ColorIndexes {
  const fieldKey = `${datasetId}/${split?.field.name ?? ''}`;
  const known = useSeriesColorStore((fields) => fields.get(fieldKey) ?? NO_COLORS);
  const indexes = useMemo(
    () =>
      assignColorIndexes(
        split?.series.filter(({ other }) => !other).map(getGroupKey) ?? [],
        known,
        colorCount,
      ),
    [split, known, colorCount],
  );
  useEffect(() => rememberSeriesColors(fieldKey, indexes), [fieldKey, indexes]);
  return indexes;
}
