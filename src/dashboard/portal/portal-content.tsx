import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconStar from '@tabler/icons-react-native/IconStar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { usePortalCatalog } from '@/hooks/use-portal-catalog';
import { usePortalChoices } from '@/hooks/use-portal-choices';
import type { PublishedDashboardsRead } from '@/hooks/use-published-dashboards';
import { useRecentDashboardIds } from '@/hooks/use-recent-dashboards';
import { spacing } from '@/theme/tokens';

import { FindingsSection } from '../findings/findings-section';
import { CardList } from './card-list';
import { ListTabs } from './list-tabs';
import { listPortalLists, searchDashboards } from './portal-lists';

interface PortalContentProps extends Pick<PublishedDashboardsRead, 'remainderRead'> {
  dashboards: Dashboard[];
  /** Trimmed. Unless it is empty, the matches among all dashboards replace the findings and lists. */
  searchText: string;
}

function EmptyList({ isFavorites, searchText }: { isFavorites: boolean; searchText: string }) {
  const { t } = useTranslation(['portal', 'common']);
  const list = isFavorites ? 'favorites' : 'recent';
  const content = searchText
    ? { icon: IconSearch, title: t('common:noMatches'), message: t('noMatches', { searchText }) }
    : {
        icon: isFavorites ? IconStar : IconHistory,
        title: t(`empty.${list}`),
        message: t(`empty.${list}Hint`),
      };
  return <EmptyState tone="neutral" {...content} />;
}

/** The findings, then the cards of one list. Mount it once the user's choices are known. */
export function PortalContent({ dashboards, remainderRead, searchText }: PortalContentProps) {
  const { favoriteIds } = usePortalChoices();
  const lists = listPortalLists(dashboards, { favoriteIds, recentIds: useRecentDashboardIds() });
  const [selectedKey, setSelectedKey] = useState<string>(
    dashboards.some(({ id }) => favoriteIds.includes(id)) || (remainderRead && favoriteIds.length > 0)
      ? 'favorites'
      : 'all',
  );
  const list = lists.find(({ key }) => key === selectedKey) ?? lists.find(({ kind }) => kind === 'all')!;

  const catalogRead = usePortalCatalog(searchText !== '');
  const namesById = new Map(catalogRead.data?.map(({ dashboard, names }) => [dashboard.id, names]));
  const items = searchText
    ? searchDashboards(dashboards, namesById, searchText)
    : list.dashboards.map((dashboard) => ({ dashboard, matchedNames: [] }));
  const pendingRead = searchText && !catalogRead.data ? catalogRead : remainderRead;

  return (
    <CardList
      items={items}
      searchText={searchText}
      header={
        <View style={searchText ? styles.hidden : styles.header}>
          <FindingsSection dashboards={remainderRead ? undefined : dashboards} />
          <ListTabs
            lists={lists}
            selectedKey={list.key}
            showsCount={!remainderRead}
            onSelect={setSelectedKey}
          />
        </View>
      }
      footer={
        <>
          {pendingRead && (
            <ReadBoundary read={pendingRead} isCompact>
              {() => null}
            </ReadBoundary>
          )}
          {!pendingRead && items.length === 0 && (
            <EmptyList isFavorites={list.kind === 'favorites'} searchText={searchText} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs }, hidden: { display: 'none' } });
