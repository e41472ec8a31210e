import { ARCHIVE_RETENTION_DAYS } from '@core/common/limits';
import type { Dashboard } from '@core/dashboards/dashboards';
import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { FloatingAddButton } from '@/components/ui/floating-add-button';
import { HorizontalScrollView } from '@/components/ui/horizontal-scroll-view';
import { SearchField } from '@/components/ui/search-field';
import { DashboardList } from '@/dashboard/list/dashboard-list';
import { useDashboardList } from '@/hooks/use-dashboard-list';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme/tokens';
import { filterBySearch } from '@/utils/search';

const TABS = ['all', 'draft', 'published', 'archived'] as const;
type Tab = (typeof TABS)[number];

function filterDashboards(dashboards: Dashboard[], tab: Tab, searchText: string): Dashboard[] {
  return filterBySearch(dashboards, searchText, ({ title }) => title).filter(({ state }) =>
    tab === 'all' ? state !== 'archived' : state === tab,
  );
}

export function DashboardsScreen({ navigation }: ScreenProps<'Dashboards'>) {
  const { t } = useTranslation(['editor', 'common']);
  const read = useDashboardList();
  const isOffline = useIsOffline();
  const [tab, setTab] = useState<Tab>('all');
  const [searchText, setSearchText] = useState('');

  const toolbar = (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <HorizontalScrollView
        role="radiogroup"
        aria-label={t('list.show')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {TABS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`list.tabs.${value}`)}
            isSelected={value === tab}
            onPress={() => setTab(value)}
          />
        ))}
      </HorizontalScrollView>
    </>
  );
  const emptyState = searchText.trim() ? (
    <EmptyState
      icon={IconSearchOff}
      tone="neutral"
      title={t('common:noMatches')}
      message={t('list.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon={tab === 'archived' ? IconTrash : IconLayoutDashboard}
      title={t(`list.empty.${tab}`)}
      message={t(`list.emptyHint.${tab}`, { days: ARCHIVE_RETENTION_DAYS })}
    />
  );

  const addButton = (
    <FloatingAddButton
      label={t('list.create')}
      isDisabled={isOffline}
      onPress={() => navigation.navigate('Editor')}
    />
  );

  return (
    <Screen
      title={t('list.title')}
      width="form"
      isScrollable={false}
      toolbar={toolbar}
      floatingButton={addButton}
    >
      <ReadBoundary read={read}>
        {(dashboards) => (
          <DashboardList dashboards={filterDashboards(dashboards, tab, searchText)} emptyState={emptyState} />
        )}
      </ReadBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
