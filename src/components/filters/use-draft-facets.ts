import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { type FacetsResult, findFacet, type TimelineZoom } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';

import { type FacetsState, type FilterTarget, useFacets } from '@/hooks/use-facets';

import { findSelection } from './selections';
import type { FigureSettings } from './sheet-toolbar';
import type { FilterDraft } from './use-filter-draft';

/** A tap is counted at once; a drag or typing is counted again when it pauses for this long. */
const COUNT_DELAY_MS = 150;

/** By subject: the latest result. It keeps the controls in place while the next is loading or unavailable. */
export type LastFacets = Map<string, FacetsResult>;

interface DraftFacetsOptions {
  /** The field whose page is open. */
  pageField: Field | undefined;
  lastFacets: LastFacets;
}

/** The figures of the filter sheet under `draft`. */
export function useDraftFacets(
  target: FilterTarget & FigureSettings,
  draft: FilterDraft,
  { pageField, lastFacets }: DraftFacetsOptions,
) {
  const [debouncedFilters] = useDebounce(draft.countedFilters, COUNT_DELAY_MS, { leading: true });
  const query = { ...target, ...debouncedFilters };
  const [zoom, setZoom] = useState<TimelineZoom>();
  const zoomState = useMemo(() => ({ zoom, setZoom }), [zoom]);
  // A field beyond the suggested ones keeps its section until the sheet closes, also when it is cleared.
  const [addedFields, setAddedFields] = useState<Field[]>([]);
  const latestRead = useFacets(query, {
    fields: addedFields,
    includeSuggested: true,
    includePeriod: !('datasetId' in target.source),
    zoom,
  });

  const { data: latestData, subject, status } = latestRead;
  useEffect(() => {
    if (latestData) lastFacets.set(subject, latestData);
  }, [lastFacets, subject, latestData]);
  // An answer redraws every section, which must not hold up a finger that is already on the next control.
  const data = useDeferredValue(status === 'error' ? latestData : (latestData ?? lastFacets.get(subject)));
  const read: FacetsState = { ...latestRead, data, isCurrent: latestRead.isCurrent && data === latestData };

  const newFields = (data?.fields.slice(data.suggestedCount) ?? [])
    .filter((field) => findSelection(draft.selections, field) ?? (pageField && findFacet([pageField], field)))
    .filter((field) => !findFacet(addedFields, field));
  if (newFields.length > 0) setAddedFields([...addedFields, ...newFields]);

  return {
    query,
    read,
    zoomState,
    /** False if the figures at hand belong to other filters, and the right ones cannot be fetched. */
    areCountsKnown: latestRead.isCurrent || status === 'loading',
    /** Undefined until the server has counted the draft. */
    preview: read.isCurrent && debouncedFilters === draft.countedFilters ? data : undefined,
  };
}
