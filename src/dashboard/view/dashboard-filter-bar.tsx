import IconFilter from '@tabler/icons-react-native/IconFilter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Filter } from '@core/queries/filters';

import { BookmarkButton } from '../bookmarks/bookmark-button';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDashboard } from '@/hooks/use-dashboard';
import { useDashboardView } from './use-dashboard-view';
import { spacing } from '@/theme/tokens';
import { isGlobalFilter } from '@/utils/filter-scope';

import { ChipScroller } from '@/components/filters/chip-scroller';
import { DateOverlapNotices } from '@/components/filters/date-overlap-notices';
import { FilterChips } from '@/components/filters/filter-chips';
import { FilterSheet } from '@/components/filters/filter-sheet';
import { getFilterPage, type SheetPage } from '@/components/filters/sheet-page';

/** Everything that narrows a dashboard's numbers, with the buttons for its filter sheet and bookmarks. */
export function DashboardFilterBar({ dashboardId }: { dashboardId: string }) {
  const { t } = useTranslation('filters');
  const view = useDashboardView(dashboardId);
  const datasetIds = useDashboard(dashboardId).data?.dashboard.datasetIds ?? [];
  const [page, setPage] = useState<SheetPage | null>(null);
  const { filters } = view;

  function removeFilter(removed: Filter) {
    view.replaceFilters(filters.filter((filter) => filter !== removed));
  }

  return (
    <>
      <View role="toolbar" aria-label={t('title')} style={styles.bar}>
        <ChipScroller isPinnedToEnd={filters.at(-1)?.scope === 'drill'}>
          {view.isReady && filters.length === 0 && (
            <Text variant="small" tone="muted">
              {t('none')}
            </Text>
          )}
          <FilterChips
            filters={filters}
            onPress={(filter) => {
              setPage(filter.scope === 'local' ? getFilterPage(filter) : { name: 'overview' });
            }}
            onRemove={removeFilter}
          />
          {filters.filter((filter) => !isGlobalFilter(filter)).length > 1 && (
            <Chip label={t('clearFilters')} onPress={view.clearFilters} />
          )}
        </ChipScroller>
        <IconButton
          variant="outline"
          icon={IconFilter}
          label={t('title')}
          count={filters.length}
          isDisabled={!view.isReady}
          onPress={() => {
            setPage({ name: 'overview' });
          }}
        />
        <BookmarkButton dashboardId={dashboardId} view={view} />
        <FilterSheet
          page={page}
          onPageChange={setPage}
          source={{ dashboardId }}
          datasetIds={datasetIds}
          filters={filters}
          scope="local"
          onApply={view.replaceFilters}
          getQueries={view.getFilterQueries}
        />
      </View>
      <DateOverlapNotices filters={filters} onRemove={removeFilter} style={styles.overlap} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 6, paddingRight: 14 },
  overlap: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
