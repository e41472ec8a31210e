import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';

import { PullToRefresh } from '@/components/screen/pull-to-refresh';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePrefetchedWidgets } from '@/hooks/use-dashboard';
import { useLatestDashboards, useUnpublishMonitor } from '@/hooks/use-portal-catalog';
import { spacing } from '@/theme/tokens';

import { DashboardCard } from './dashboard-card';
import type { SearchResult } from './portal-lists';

const TWO_COLUMN_MIN_WIDTH = 720;
const CARD_HEIGHT = 180;
const CARD_GAP = spacing.md;
const LIST_PADDING = spacing.lg - CARD_GAP / 2;

interface CardListProps {
  items: SearchResult[];
  /** The list scrolls to its top when this changes. */
  searchText: string;
  /** As wide as the list, without its padding. */
  header: ReactElement;
  footer: ReactElement;
}

function UnpublishListener({ dashboardId }: { dashboardId: string }) {
  useUnpublishMonitor(dashboardId);
  return null;
}

/** Apart from the card, which need not render for every snapshot of the portal's listener. */
function UnpublishMonitor({ dashboardId }: { dashboardId: string }) {
  const isLive = useLatestDashboards().data?.some(({ id }) => id === dashboardId) ?? true;
  return !isLive && <UnpublishListener dashboardId={dashboardId} />;
}

const CardCell = memo(function CardCell({ dashboard, matches }: { dashboard: Dashboard; matches: string }) {
  const { t } = useTranslation('portal');
  usePrefetchedWidgets(dashboard);
  return (
    <View style={styles.cell}>
      {matches !== '' && (
        <Text variant="caption" tone="muted" style={styles.matches}>
          {t('matches', { names: matches })}
        </Text>
      )}
      <DashboardCard dashboard={dashboard} />
      <UnpublishMonitor dashboardId={dashboard.id} />
    </View>
  );
});

function renderCard({ item }: { item: SearchResult }) {
  return <CardCell dashboard={item.dashboard} matches={item.matchedNames.join(', ')} />;
}

/** Only the cards near the viewport are mounted, so only they are queried. */
export function CardList({ items, searchText, header, footer }: CardListProps) {
  const columnCount = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchText]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCard}
      keyExtractor={({ dashboard }) => dashboard.id}
      getItemType={({ dashboard }) => dashboard.leadWidget?.type}
      numColumns={columnCount}
      // A newly published dashboard comes first, and would otherwise appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
    />
  );
}

export function CardListSkeleton() {
  return [0, 1, 2].map((index) => <Skeleton key={index} height={CARD_HEIGHT} />);
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: LIST_PADDING, paddingBottom: spacing.md },
  header: { marginHorizontal: -LIST_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
  matches: { paddingBottom: spacing.xs },
});
