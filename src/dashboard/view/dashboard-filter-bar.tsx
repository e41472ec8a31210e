import IconFilter from '@tabler/icons-react-native/IconFilter';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasSingleValue } from '@core/access/row-rules';
import type { Filter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';
import { hasPermission } from '@core/workspaces/permissions';

import { RestrictionMark, useRestrictionLabel } from '@/components/access/restriction-mark';
import { ChipScroller } from '@/components/filters/chip-scroller';
import { DateOverlapNotices } from '@/components/filters/date-overlap-notices';
import { FilterChips } from '@/components/filters/filter-chips';
import { FilterSheet } from '@/components/filters/filter-sheet';
import { MainDateNamesContext } from '@/components/filters/main-dates';
import { findSelection } from '@/components/filters/selections';
import { getFilterPage, type SheetPage } from '@/components/filters/sheet-page';
import { IconButton } from '@/components/ui/icon-button';
import { MountOnOpen } from '@/components/ui/mount-on-open';
import { Text } from '@/components/ui/text';
import { useRestrictions } from '@/contexts/restrictions-context';
import { useWorkspace } from '@/contexts/workspace-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { spacing } from '@/theme/tokens';

import { isOpenToViewers } from '@core/dashboards/default-filters';
import { BookmarkButton } from '../bookmarks/bookmark-button';
import { ComparisonChip } from './comparison-controls';
import { ComparisonSheet } from './comparison-sheet';
import { findChosenPeriod } from './period-changes';
import { PeriodStepper } from './period-stepper';
import { PinnedChips } from './pinned-chips';
import { ResetButton, useViewDeviation } from './reset-button';
import type { DashboardView } from './use-dashboard-view';

/** From this window width, divided by the text scale, the period and the chips share a row. */
const MIN_SINGLE_ROW_WIDTH = 660;

interface DashboardFilterBarProps {
  content: DashboardContent;
  view: DashboardView;
  /** Of the datasets on screen. Until they are known, dates are assumed. */
  mainDateNames: string[] | null;
}

/** A dashboard's period, filters and comparison, with the buttons for its filter sheet and bookmarks. */
export const DashboardFilterBar = memo(function DashboardFilterBar(props: DashboardFilterBarProps) {
  const { content, view } = props;
  const { t } = useTranslation('filters');
  const { dashboard } = content;
  const { id: dashboardId, datasetIds } = dashboard;
  const canBuild = hasPermission(useWorkspace().role, 'build');
  const { width, fontScale } = useWindowDimensions();
  const [page, setPage] = useState<SheetPage | null>(null);
  const [isComparisonOpen, setIsComparisonOpen] = useState(false);
  const deviation = useViewDeviation(view, content);
  const isRestricted = useRestrictionLabel(datasetIds) !== null;
  const restrictionsById = useRestrictions();
  const hasDates = props.mainDateNames?.length !== 0;
  const mainDateNames = props.mainDateNames ?? [];

  const { filters } = view;
  const target = { source: { dashboardId }, datasetIds };
  const canFilterBy = (fieldName: string) => canBuild || isOpenToViewers(dashboard, fieldName);
  const pinnedFields = dashboard.defaultView.pinnedFields.filter(
    ({ datasetId, name }) =>
      datasetIds.includes(datasetId) &&
      canFilterBy(name) &&
      !hasSingleValue(restrictionsById.get(datasetId), { name }),
  );
  const selections = filters.filter(({ scope }) => scope === 'local');
  const filtersWithControl = [
    findChosenPeriod(filters),
    ...pinnedFields.map((field) => findSelection(selections, field)),
  ];
  const hasStepper = hasDates || filters.some(isPeriodFilter);
  const chipFilters = filters.filter((filter) => !filtersWithControl.includes(filter));
  const isStepperWide = hasStepper && width / fontScale < MIN_SINGLE_ROW_WIDTH;
  // Compare alone gets no row, since the period's sheet offers it too.
  const hasChips = isRestricted || deviation !== null || pinnedFields.length + chipFilters.length > 0;
  const hasTwoRows = isStepperWide && hasChips;
  const isDrilled = filters.at(-1)?.scope === 'drill';
  // An unused Compare would push the latest drill-down out of view.
  const hasComparisonChip = view.comparison !== undefined || (hasDates && !isDrilled);

  function removeFilter(removed: Filter) {
    view.replaceFilters(filters.filter((filter) => filter !== removed));
  }

  function editFilter(filter: Filter) {
    setPage(
      filter.scope === 'local' && canFilterBy(filter.field) ? getFilterPage(filter) : { name: 'overview' },
    );
  }

  const chips = (
    <>
      <ChipScroller isPinnedToEnd={isDrilled}>
        <RestrictionMark datasetIds={datasetIds} />
        {!hasStepper && filters.length + pinnedFields.length === 0 && (
          <Text variant="small" tone="muted">
            {t('none')}
          </Text>
        )}
        <PinnedChips
          fields={pinnedFields}
          target={target}
          filters={filters}
          onChange={view.replaceFilters}
          onOpenPage={setPage}
        />
        <FilterChips filters={chipFilters} onPress={editFilter} onRemove={removeFilter} />
        {hasComparisonChip && (
          <ComparisonChip
            choice={view.comparison}
            onPress={() => setIsComparisonOpen(true)}
            onRemove={() => view.setComparison(undefined)}
          />
        )}
      </ChipScroller>
      {deviation && <ResetButton view={view} deviation={deviation} />}
    </>
  );

  return (
    <>
      <View
        role="toolbar"
        aria-label={t('title')}
        style={[styles.bar, hasTwoRows && styles.tallBar, !view.isReady && styles.pending]}
      >
        <View style={styles.row}>
          {hasStepper && (
            <PeriodStepper
              view={view}
              mainDateNames={mainDateNames}
              target={target}
              hasDates={hasDates}
              onCompare={() => setIsComparisonOpen(true)}
              style={isStepperWide ? styles.wideStepper : styles.stepper}
            />
          )}
          {!isStepperWide && chips}
          <IconButton
            variant="outline"
            icon={IconFilter}
            label={t('title')}
            count={filters.filter((filter) => filter !== findChosenPeriod(filters)).length}
            isDisabled={!view.isReady}
            onPress={() => setPage({ name: 'overview' })}
          />
          <BookmarkButton content={content} view={view} />
        </View>
        {hasTwoRows && <View style={styles.row}>{chips}</View>}
        <MountOnOpen isOpen={isComparisonOpen}>
          <ComparisonSheet
            isOpen={isComparisonOpen}
            onClose={() => setIsComparisonOpen(false)}
            choice={view.comparison}
            onChange={view.setComparison}
          />
        </MountOnOpen>
        <MountOnOpen isOpen={page !== null}>
          <FilterSheet
            {...target}
            page={page}
            onPageChange={setPage}
            filters={filters}
            scope="local"
            onApply={view.replaceFilters}
            onPreview={view.prefetchFilters}
            getQueries={view.getFilterQueries}
          />
        </MountOnOpen>
      </View>
      <MainDateNamesContext value={mainDateNames}>
        <DateOverlapNotices filters={filters} onRemove={removeFilter} style={styles.overlap} />
      </MainDateNamesContext>
    </>
  );
});

const styles = StyleSheet.create({
  bar: { paddingVertical: 6, paddingRight: 14 },
  tallBar: { paddingBottom: 0 },
  // Until the global filter is known, the period may be another, and a change would overwrite that filter.
  pending: { opacity: 0.5, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stepper: { width: 260, marginLeft: spacing.lg },
  wideStepper: { flex: 1, marginLeft: spacing.lg, marginRight: spacing.xxs },
  overlap: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
