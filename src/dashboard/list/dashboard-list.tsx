import type { Dashboard } from '@core/dashboards/dashboards';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-add-button';
import { useWorkspace } from '@/contexts/workspace-context';
import { useMembers } from '@/hooks/use-team';
import { spacing } from '@/theme/tokens';

import { DashboardMenu } from './dashboard-menu';
import { DashboardRow, DeletedDashboardRow } from './dashboard-row';

export function DashboardList({
  dashboards,
  emptyState,
}: {
  dashboards: Dashboard[];
  emptyState: ReactElement;
}) {
  const { t } = useTranslation('editor');
  const { userId } = useWorkspace();
  const [menuDashboardId, setMenuDashboardId] = useState<string | null>(null);
  const members = useMembers().data;

  function getOwnerName({ ownerId }: Dashboard): string | undefined {
    if (ownerId === userId) return undefined;
    if (!members) return t('list.colleague');
    return members.find((member) => member.userId === ownerId)?.displayName ?? t('list.formerMember');
  }

  return (
    <>
      {dashboards.length === 0 ? (
        emptyState
      ) : (
        <FlashList
          data={dashboards}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              {item.archivedAt === null ? (
                <DashboardRow
                  dashboard={item}
                  ownerName={getOwnerName(item)}
                  onOpenMenu={() => setMenuDashboardId(item.id)}
                />
              ) : (
                <DeletedDashboardRow key={item.id} dashboard={item} archivedAt={item.archivedAt} />
              )}
            </View>
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      <DashboardMenu
        selectedDashboard={dashboards.find(({ id }) => id === menuDashboardId) ?? null}
        onClose={() => setMenuDashboardId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
