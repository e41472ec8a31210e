import IconFilter from '@tabler/icons-react-native/IconFilter';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { findFacet, SUGGESTED_FIELD_COUNT } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { playHaptic } from '@/lib/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import type { DatasetQuery } from '@/hooks/use-dataset-query';
import { type FilterTarget, useFacets } from '@/hooks/use-facets';
import { useIsViewAvailable } from '@/hooks/use-offline-availability';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { FilterScope } from '@/utils/filter-scope';

import { FieldOverview } from './field-overview';
import { FieldPage } from './field-page';
import { FieldSearchPage } from './field-search-page';
import { FilterSheetFooter } from './filter-sheet-footer';
import { findSelection } from './selections';
import type { SheetPage } from './sheet-page';
import { CountsKnownContext } from './use-count-labels';
import { useFilterDraft } from './use-filter-draft';
import { InheritedFiltersContext } from './use-resolved-dates';

/** A tap is counted at once; a drag or typing is counted again when it pauses for this long. */
const COUNT_DELAY_MS = 150;
/** With fewer fields, scrolling is quicker than searching. */
const MIN_SEARCHABLE_FIELDS = 6;

interface FilterSheetProps extends FilterTarget {
  /** Null closes the sheet. */
  page: SheetPage | null;
  onPageChange: (page: SheetPage | null) => void;
  /** The filters in effect, of every scope. */
  filters: Filter[];
  /** The scope of the filters that the controls edit. */
  scope: FilterScope;
  onApply: (filters: Filter[]) => void;
  /** The queries that applying `filters` leads to. Offline, Apply needs their results on the device. */
  getQueries?: (filters: Filter[]) => DatasetQuery[];
}

/** Edits a draft of `filters` beside live counts. Closing the sheet drops the draft. */
export function FilterSheet({
  page,
  onPageChange,
  source,
  datasetIds,
  filters,
  scope,
  onApply,
  getQueries,
}: FilterSheetProps) {
  const { t } = useTranslation('filters');
  const styles = useStyles();
  const isOpen = page !== null;
  const draft = useFilterDraft(filters, scope);
  const isAvailable = useIsViewAvailable(isOpen && getQueries ? getQueries(draft.filters) : []);

  const [debouncedFilters] = useDebounce(draft.countedFilters, COUNT_DELAY_MS, { leading: true });
  const query = { source, datasetIds, ...debouncedFilters };
  // A field beyond the suggested ones keeps its section until the sheet closes, also when it is cleared.
  const [addedFields, setAddedFields] = useState<Field[]>([]);
  const read = useFacets(query, { fields: addedFields, includeSuggested: true, isEnabled: isOpen });
  const fields = read.data?.fields ?? [];
  const pageField = page?.name === 'field' ? page.field : undefined;
  const newFields = fields
    .slice(SUGGESTED_FIELD_COUNT)
    .filter((field) => findSelection(draft.selections, field) ?? (pageField && findFacet([pageField], field)))
    .filter((field) => !findFacet(addedFields, field));
  if (isOpen && newFields.length > 0) setAddedFields([...addedFields, ...newFields]);

  const searchInField = useCallback(
    (field: Field) => {
      onPageChange({ name: 'field', field, isSearchFocused: true });
    },
    [onPageChange],
  );

  function showOverview() {
    Keyboard.dismiss();
    onPageChange({ name: 'overview' });
  }

  function showFieldSearch() {
    onPageChange({ name: 'field-search' });
  }

  function close() {
    onPageChange(null);
    draft.reset();
    setAddedFields([]);
  }

  const isOverview = page?.name === 'overview';
  const isRowCountCurrent = read.isCurrent && debouncedFilters === draft.countedFilters;
  return (
    <Sheet
      isOpen={isOpen}
      isScrollable={false}
      icon={IconFilter}
      title={pageField?.name ?? t(isOverview ? 'title' : 'fields.find')}
      onClose={close}
      onBack={isOverview ? undefined : showOverview}
      headerAction={
        isOverview &&
        fields.length >= MIN_SEARCHABLE_FIELDS && (
          <IconButton icon={IconSearch} label={t('fields.find')} onPress={showFieldSearch} />
        )
      }
      footer={
        <FilterSheetFooter
          filterCount={draft.filters.length}
          clearableCount={draft.clearableCount}
          rowCount={isRowCountCurrent ? (read.data?.rowCount ?? undefined) : undefined}
          invalidField={draft.invalidField}
          isAvailable={isAvailable}
          onClear={draft.clear}
          onApply={() => {
            playHaptic('light');
            onApply(draft.filters);
            close();
          }}
        />
      }
    >
      <CountsKnownContext value={read.isCurrent || read.status === 'loading'}>
        <InheritedFiltersContext value={draft.inherited}>
          {/* The overview stays mounted under the other pages, which keeps its scroll position. */}
          <SheetScrollView
            aria-hidden={!isOverview}

            contentContainerStyle={styles.overview}
          >
            <FieldOverview
              read={read}
              draft={draft}
              onOpenField={searchInField}
              onFindField={showFieldSearch}
            />
          </SheetScrollView>
          {!isOverview && (
            <View style={[StyleSheet.absoluteFill, styles.page]}>
              {page?.name === 'field' ? (
                <FieldPage
                  field={page.field}
                  read={read}
                  query={query}
                  isSearchFocused={page.isSearchFocused ?? false}
                  filters={draft.filters}
                  onRemove={draft.remove}
                  selection={findSelection(draft.selections, page.field)}
                  onChange={(selection) => {
                    draft.select(page.field, selection);
                  }}
                />
              ) : (
                <FieldSearchPage
                  fields={fields}
                  selections={draft.countedFilters.selections}
                  onPick={(field) => {
                    onPageChange({ name: 'field', field });
                  }}
                />
              )}
            </View>
          )}
        </InheritedFiltersContext>
      </CountsKnownContext>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overview: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  page: { backgroundColor: colors.card },
}));
