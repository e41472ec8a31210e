import { FlashList } from '@shopify/flash-list';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { PullToRefresh } from '@/components/screen/pull-to-refresh';
import { spacing } from '@/theme/tokens';
import { filterBySearch } from '@/utils/search';

import { DashboardCard } from './dashboard-card';

const TWO_COLUMN_MIN_WIDTH = 720;
const CARD_HEIGHT = 180;
const CARD_GAP = spacing.md;

function renderCard({ item }: { item: Dashboard }) {
  return (
    <View style={styles.cell}>
      <DashboardCard dashboard={item} />
    </View>
  );
}

/** Only the cards near the viewport are mounted, so only they are queried. */
export function CardList({ dashboards, searchText }: { dashboards: Dashboard[]; searchText: string }) {
  const { t } = useTranslation(['portal', 'common']);
  const columnCount = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;

  return (
    <FlashList
      data={filterBySearch(dashboards, searchText, ({ title }) => title)}
      renderItem={renderCard}
      keyExtractor={({ id }) => id}
      getItemType={({ leadWidget }) => leadWidget?.type}
      numColumns={columnCount}
      // A newly published dashboard comes first, and would otherwise appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon={IconSearch}
          tone="neutral"
          title={t('common:noMatches')}
          message={t('noMatches', { searchText: searchText.trim() })}
        />
      }
    />
  );
}

export function CardListSkeleton() {
  return [0, 1, 2].map((index) => <Skeleton key={index} height={CARD_HEIGHT} />);
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - CARD_GAP / 2, paddingBottom: spacing.md },
  cell: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});
