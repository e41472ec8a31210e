import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useWorkspace } from '@/contexts/workspace-context';
import { CardListSkeleton } from '@/dashboard/portal/card-list';
import { EmptyPortal } from '@/dashboard/portal/empty-portal';
import { GlobalFilterBar } from '@/dashboard/portal/global-filter-bar';
import { PortalContent } from '@/dashboard/portal/portal-content';
import { usePortalChoices } from '@/hooks/use-portal-choices';
import { usePublishedDashboards } from '@/hooks/use-published-dashboards';
import { useWasFocused } from '@/hooks/use-was-focused';
import { spacing } from '@/theme/tokens';

export function PortalScreen() {
  const { t } = useTranslation('portal');
  const { workspace } = useWorkspace();
  const read = usePublishedDashboards();
  const hasChoices = usePortalChoices().isReady;
  const wasFocused = useWasFocused();
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  // A link opens its dashboard over the portal, whose cards would be queried unseen. A skeleton would pulse unseen.
  if (!wasFocused) return <Screen title={workspace.name} />;

  if (!read.data?.length) {
    return (
      <Screen title={workspace.name}>
        <ReadBoundary read={read.remainderRead ?? read} skeleton={<CardListSkeleton />}>
          {() => <EmptyPortal />}
        </ReadBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      title={workspace.name}
      isScrollable={false}
      headerAction={
        <IconButton
          icon={isSearching ? IconSearchOff : IconSearch}
          label={t(isSearching ? 'closeSearch' : 'search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
      toolbar={
        <>
          {isSearching && (
            <SearchField
              autoFocus
              placeholder={t('search')}
              value={searchText}
              onChangeText={setSearchText}
              style={styles.search}
            />
          )}
          <GlobalFilterBar dashboards={read.data} />
        </>
      }
    >
      {hasChoices && (
        <PortalContent
          dashboards={read.data}
          remainderRead={read.remainderRead}
          searchText={searchText?.trim() ?? ''}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginTop: spacing.md } });
