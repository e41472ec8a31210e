import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconUsersGroup from '@tabler/icons-react-native/IconUsersGroup';
import { useTranslation } from 'react-i18next';

import { countGroupMembers, type MemberGroup } from '@core/access/groups';
import type { Member } from '@core/workspaces/workspaces';

import { ExpandableRows } from '@/components/datasets/expandable-rows';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useGroups } from '@/hooks/use-groups';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';

import { GroupSheet } from './group-sheet';

export function GroupsCard({ members }: { members: readonly Member[] }) {
  const { t } = useTranslation(['access', 'teams']);
  const isOffline = useIsOffline();
  const read = useGroups();
  const sheet = useSheetState<MemberGroup | undefined>();

  function renderGroups(groups: MemberGroup[]) {
    if (groups.length === 0) return <Text tone="muted">{t('groups.empty')}</Text>;
    return (
      <ExpandableRows collapsedCount={6}>
        {groups.map((group) => (
          <ListRow
            key={group.id}
            title={group.name}
            value={t('teams:members.count', { count: countGroupMembers(members, group.id) })}
            hasChevron
            onPress={() => sheet.open(group)}
          />
        ))}
      </ExpandableRows>
    );
  }

  return (
    <Card
      icon={IconUsersGroup}
      title={t('groups.title')}
      isPadded={!read.data?.length}
      headerAction={
        <IconButton
          icon={IconPlus}
          label={t('groups.new')}
          isDisabled={isOffline}
          onPress={() => sheet.open(undefined)}
        />
      }
    >
      <ReadBoundary read={read} isCompact>
        {renderGroups}
      </ReadBoundary>
      <GroupSheet
        key={sheet.key}
        {...sheet.control}
        group={sheet.subject}
        otherGroups={read.data?.filter(({ id }) => id !== sheet.subject?.id) ?? []}
        members={members}
      />
    </Card>
  );
}
