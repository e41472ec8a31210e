import IconFilter from '@tabler/icons-react-native/IconFilter';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { findFacet, type TimelineZoom } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { Sheet } from '@/components/ui/sheet';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import type { DatasetQuery } from '@/hooks/use-dataset-query';
import { type FilterTarget, useFacets } from '@/hooks/use-facets';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useIsViewAvailable } from '@/hooks/use-offline-availability';
import { useRecentFilters } from '@/hooks/use-recent-filters';
import { playHaptic } from '@/lib/haptics';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { FilterScope } from '@/utils/filter-scope';

import { TimelineZoomContext } from './date-timeline';
import { FieldOverview } from './field-overview';
import { FieldPage } from './field-page';
import { FieldSearchPage } from './field-search-page';
import { FilterSheetFooter } from './filter-sheet-footer';
import { MainDateNamesContext } from './main-dates';
import { findSelection } from './selections';
import type { SheetPage } from './sheet-page';
import { type FigureSettings, SheetToolbar } from './sheet-toolbar';
import { CountsKnownContext } from './use-count-labels';
import { FacetMetricContext } from './use-figure-labels';
import { useFilterDraft } from './use-filter-draft';
import { InheritedFiltersContext } from './use-resolved-dates';

/** A tap is counted at once; a drag or typing is counted again when it pauses for this long. */
const COUNT_DELAY_MS = 150;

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
  /** Offers filters by the metrics of a dataset. A dashboard's sheet always offers those of its widgets. */
  allowsMetricFilters?: boolean;
}

/** Edits a draft of `filters` beside live figures. Closing the sheet drops the draft. */
export function FilterSheet({
  page,
  onPageChange,
  source,
  datasetIds,
  filters,
  scope,
  onApply,
  getQueries,
  allowsMetricFilters = false,
}: FilterSheetProps) {
  const { t } = useTranslation('filters');
  const styles = useStyles();
  const { describeField } = useFilterDescriber();
  const isOpen = page !== null;
  const draft = useFilterDraft(filters, scope);
  const isAvailable = useIsViewAvailable(isOpen && getQueries ? getQueries(draft.filters) : []);

  const [debouncedFilters] = useDebounce(draft.countedFilters, COUNT_DELAY_MS, { leading: true });
  const [settings, setSettings] = useState<FigureSettings>({
    metric: 'dashboardId' in source ? 'lead' : allowsMetricFilters ? 'rows' : undefined,
  });
  const query = { source, datasetIds, ...debouncedFilters, ...settings };
  const [zoom, setZoom] = useState<TimelineZoom>();
  const zoomState = useMemo(() => ({ zoom, setZoom }), [zoom]);
  const { recentFilters, addRecentFilters } = useRecentFilters(isOpen);
  // A field beyond the suggested ones keeps its section until the sheet closes, also when it is cleared.
  const [addedFields, setAddedFields] = useState<Field[]>([]);
  const read = useFacets(query, {
    fields: addedFields,
    includeSuggested: true,
    includePeriod: !('datasetId' in source),
    zoom,
    isEnabled: isOpen,
  });
  const fields = read.data?.fields ?? [];
  const mainDateNames = useMemo(
    () => read.data?.fields.filter(({ isMainDate }) => isMainDate).map(({ name }) => name) ?? [],
    [read.data],
  );
  const pageField = page?.name === 'field' ? page.field : undefined;
  const newFields = fields
    .slice(read.data?.suggestedCount)
    .filter((field) => findSelection(draft.selections, field) ?? (pageField && findFacet([pageField], field)))
    .filter((field) => !findFacet(addedFields, field));
  if (isOpen && newFields.length > 0) setAddedFields([...addedFields, ...newFields]);

  const openField = useCallback(
    (field: Field, isSearchFocused = false) => {
      onPageChange({ name: 'field', field, isSearchFocused });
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
    setZoom(undefined);
  }

  function applyDraft() {
    playHaptic('light');
    addRecentFilters(draft.countedFilters.selections.filter((selection) => !filters.includes(selection)));
    onApply(draft.filters);
    close();
  }

  const isOverview = page?.name === 'overview';
  const isPreviewCurrent = read.isCurrent && debouncedFilters === draft.countedFilters;
  return (
    <Sheet
      isOpen={isOpen}
      isScrollable={false}
      icon={IconFilter}
      title={pageField ? describeField(pageField.name) : t(isOverview ? 'title' : 'fields.find')}
      onClose={close}
      onBack={isOverview ? undefined : showOverview}
      footer={
        <>
          <SheetToolbar
            result={read.data}
            settings={settings}
            onSettingsChange={setSettings}
            onShowOverview={isOverview ? undefined : showOverview}
            onFindField={showFieldSearch}
          />
          <FilterSheetFooter
            draft={draft}
            preview={isPreviewCurrent ? read.data : undefined}
            isAvailable={isAvailable}
            onApply={applyDraft}
          />
        </>
      }
    >
      <CountsKnownContext value={read.isCurrent || read.status === 'loading'}>
        <InheritedFiltersContext value={draft.inherited}>
          <MainDateNamesContext value={mainDateNames}>
            <FacetMetricContext value={read.data?.metric}>
              <TimelineZoomContext value={zoomState}>
                {/* The overview stays mounted under the other pages, which keeps its scroll position. */}
                <SheetScrollView
                  aria-hidden={!isOverview}
                  style={!isOverview && styles.covered}
                  contentContainerStyle={styles.overview}
                >
                  <FieldOverview
                    read={read}
                    draft={draft}
                    recentFilters={recentFilters}
                    onOpenField={openField}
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
                        isSortedByName={settings.order === 'name'}
                        onPick={openField}
                      />
                    )}
                  </View>
                )}
              </TimelineZoomContext>
            </FacetMetricContext>
          </MainDateNamesContext>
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
  covered: { opacity: 0 },
  page: { backgroundColor: colors.card },
}));
