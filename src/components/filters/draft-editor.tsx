import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { SheetFooter } from '@/components/ui/sheet-footer';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import type { DatasetQuery } from '@/hooks/use-dataset-query';
import type { FilterTarget } from '@/hooks/use-facets';
import { useIsViewAvailable } from '@/hooks/use-offline-availability';
import { useRecentFilters } from '@/hooks/use-recent-filters';
import { playHaptic } from '@/lib/haptics';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { FilterScope } from '@/utils/filter-scope';
import { getFilterListSignature } from '@/utils/filter-signature';

import { TimelineZoomContext } from './date-timeline';
import { DraftSummary } from './draft-summary';
import { FieldOverview } from './field-overview';
import { FieldPage } from './field-page';
import { FieldSearchPage } from './field-search-page';
import { FilterSheetFooter } from './filter-sheet-footer';
import { MainDateNamesContext } from './main-dates';
import { findSelection } from './selections';
import type { SheetPage } from './sheet-page';
import { type FigureSettings, SheetToolbar } from './sheet-toolbar';
import { CountsKnownContext } from './use-count-labels';
import { type LastFacets, useDraftFacets } from './use-draft-facets';
import { FacetMetricContext } from './use-figure-labels';
import { useFilterDraft } from './use-filter-draft';
import { InheritedFiltersContext } from './use-resolved-dates';

export interface DraftEditorProps extends FilterTarget {
  /** Null closes the sheet. */
  onPageChange: (page: SheetPage | null) => void;
  /** The filters in effect, of every scope. */
  filters: Filter[];
  /** The scope of the filters that the controls edit. */
  scope: FilterScope;
  onApply: (filters: Filter[]) => void;
  /** Called with a changed draft once it is counted, so that what Apply will show can load meanwhile. */
  onPreview?: (filters: Filter[]) => void;
  /** The queries that applying `filters` leads to. Offline, Apply needs their results on the device. */
  getQueries?: (filters: Filter[]) => DatasetQuery[];
}

/** What the sheet keeps between openings, and needs for its header. */
interface SheetStateProps {
  page: SheetPage;
  lastFacets: LastFacets;
  settings: FigureSettings;
  onSettingsChange: (settings: FigureSettings) => void;
  onShowOverview: () => void;
}

/** The pages and footer of the open filter sheet. */
export function DraftEditor({
  source,
  datasetIds,
  filters,
  scope,
  page,
  lastFacets,
  settings,
  getQueries,
  onPageChange,
  onSettingsChange,
  onShowOverview,
  onApply,
  onPreview,
}: DraftEditorProps & SheetStateProps) {
  const styles = useStyles();
  const draft = useFilterDraft(filters, scope);
  const isAvailable = useIsViewAvailable(getQueries?.(draft.filters) ?? []);
  const { recentFilters, addRecentFilters } = useRecentFilters();
  const { query, read, zoomState, areCountsKnown, preview } = useDraftFacets(
    { source, datasetIds, ...settings },
    draft,
    { pageField: page.name === 'field' ? page.field : undefined, lastFacets },
  );
  const reportPreview = useEffectEvent(() => {
    if (getFilterListSignature(draft.filters) !== getFilterListSignature(filters)) onPreview?.(draft.filters);
  });
  useEffect(() => {
    if (preview) reportPreview();
  }, [preview]);

  const fields = read.data?.fields;
  const mainDateNames = useMemo(
    () => fields?.filter(({ isMainDate }) => isMainDate).map(({ name }) => name) ?? [],
    [fields],
  );

  const openField = useCallback(
    (field: Field, isSearchFocused = false) => {
      onPageChange({ name: 'field', field, isSearchFocused });
    },
    [onPageChange],
  );

  function showFieldSearch() {
    onPageChange({ name: 'field-search' });
  }

  function applyDraft() {
    playHaptic('light');
    addRecentFilters(draft.countedFilters.selections.filter((selection) => !filters.includes(selection)));
    onApply(draft.filters);
    onPageChange(null);
  }

  const isOverview = page.name === 'overview';
  const pages = (
    <View style={styles.pages}>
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
          {page.name === 'field' ? (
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
              fields={fields ?? []}
              selections={draft.countedFilters.selections}
              isSortedByName={settings.order === 'name'}
              onPick={openField}
            />
          )}
        </View>
      )}
    </View>
  );

  return (
    <CountsKnownContext value={areCountsKnown}>
      <DraftSummary result={read.data} isCurrent={preview !== undefined} {...draft.countedFilters} />
      <InheritedFiltersContext value={draft.inherited}>
        <MainDateNamesContext value={mainDateNames}>
          <FacetMetricContext value={read.data?.metric}>
            <TimelineZoomContext value={zoomState}>{pages}</TimelineZoomContext>
          </FacetMetricContext>
        </MainDateNamesContext>
      </InheritedFiltersContext>
      <SheetFooter>
        <SheetToolbar
          result={read.data}
          settings={settings}
          onSettingsChange={onSettingsChange}
          onShowOverview={isOverview ? undefined : onShowOverview}
          onFindField={showFieldSearch}
        />
        <FilterSheetFooter draft={draft} preview={preview} isAvailable={isAvailable} onApply={applyDraft} />
      </SheetFooter>
    </CountsKnownContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pages: { flex: 1 },
  overview: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  covered: { opacity: 0 },
  page: { backgroundColor: colors.card },
}));
