import { useState } from 'react';

import type { FacetContext, FacetSource, FacetsResult, TimelineZoom } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';

import type { ReadState } from '@/lib/read-state';

import { useDatasetQuery } from './use-dataset-query';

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

export interface FacetsState extends ReadState<FacetsResult> {
  /** False while `data` holds the counts of earlier filters. */
  isCurrent: boolean;
}

/** Keeps the last result while the next one is loading or out of reach, so that controls stay in place. */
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
  const [lastRead, setLastRead] = useState(read);
  if (read.data && read.data !== lastRead.data) setLastRead(read);
  const lastResult = lastRead.subject === read.subject ? lastRead.data : undefined;

  return {
    ...read,
    data: read.status === 'error' ? read.data : (read.data ?? lastResult),
    isCurrent: read.data !== undefined && !read.isStale,
  };
}
