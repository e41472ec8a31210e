import { useCallback, useMemo, useState } from 'react';

import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { pinFilters } from '@core/queries/pinned-filters';

import { useFieldRenames } from '@/contexts/field-renames-context';
import { type FilterScope, getFilterScope, isGlobalFilter } from '@/utils/filter-scope';

import { isEffective, isValidSelection, setSelection } from './selections';

/**
 * An editable copy of `filters`. Controls edit the filters of `scope`, called selections;
 * the inherited filters of other scopes can only be removed.
 */
export function useFilterDraft(filters: Filter[], scope: FilterScope) {
  const initialDraft = useMemo(
    () => ({
      selections: filters.filter((filter) => getFilterScope(filter) === scope),
      inherited: filters.filter((filter) => getFilterScope(filter) !== scope),
    }),
    [filters, scope],
  );
  const [editedDraft, setEditedDraft] = useState<typeof initialDraft>();
  const { selections, inherited } = editedDraft ?? initialDraft;

  const renames = useFieldRenames();

  const select = useCallback(
    (field: Field, selection: Filter | undefined) => {
      setEditedDraft((draft = initialDraft) => ({
        ...draft,
        selections: pinFilters(
          setSelection(draft.selections, field, selection && { ...selection, scope }),
          renames,
        ),
      }));
    },
    [initialDraft, scope, renames],
  );

  const remove = useCallback(
    (removed: Filter) => {
      setEditedDraft((draft = initialDraft) => ({
        selections: draft.selections.filter((filter) => filter !== removed),
        inherited: draft.inherited.filter((filter) => filter !== removed),
      }));
    },
    [initialDraft],
  );

  /** What the server counts: unfinished selections are left out. */
  const countedFilters = useMemo(
    () => ({ filters: inherited, selections: selections.filter(isEffective).filter(isValidSelection) }),
    [inherited, selections],
  );

  const draftFilters = [...inherited, ...selections.filter(isEffective)];
  // An inherited global filter belongs to every dashboard, so only its own chip removes it.
  const retainedFilters = inherited.filter(isGlobalFilter);

  return {
    selections,
    inherited,
    countedFilters,
    /** What Apply applies. */
    filters: draftFilters,
    /** How many of `filters` are removed by `clear`. */
    clearableCount: draftFilters.length - retainedFilters.length,
    invalidField: selections.find((filter) => !isValidSelection(filter))?.field,
    select,
    remove,
    clear: () => {
      setEditedDraft({ selections: [], inherited: retainedFilters });
    },
  };
}

export type FilterDraft = ReturnType<typeof useFilterDraft>;
