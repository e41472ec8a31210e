import type { FacetContext, FacetSource, FacetsResult, TimelineZoom } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';

import { type DatasetQueryState, useDatasetQuery } from './use-dataset-query';

/** What is being filtered. */
export interface FilterTarget {
  source: FacetSource;
  /** Counts are read again when one of these datasets changes. */
  datasetIds: readonly string[];
}

export type FacetQuery = FilterTarget & FacetContext;

interface FacetOptions {
  fields: Field[];
  includeSuggested?: boolean;
  includePeriod?: boolean;
  zoom?: TimelineZoom;
  isEnabled?: boolean;
}

export interface FacetsState extends DatasetQueryState<FacetsResult> {
  /** False while `data` holds the counts of earlier filters. */
  isCurrent: boolean;
}

export function useFacets(
  { datasetIds, ...context }: FacetQuery,
  { fields, isEnabled = true, ...options }: FacetOptions,
): FacetsState {
  const read = useDatasetQuery(
    {
      kind: 'facets',
      ...context,
      fields: fields.map(({ name, type }) => ({ name, type })),
      ...options,
    },
    { datasetIds, isEnabled },
  );
  return { ...read, isCurrent: read.data !== undefined && !read.isStale };
}
