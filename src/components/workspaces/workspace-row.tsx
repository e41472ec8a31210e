import { useTranslation } from 'react-i18next';

import type { Member } from '@core/workspaces/workspaces';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useMemberWorkspace } from '@/hooks/use-memberships';
import { useSwitchWorkspace } from '@/hooks/use-switch-workspace';

import { InitialDisc } from './initial-disc';

export function WorkspaceRow({ member }: { member: Member }) {
  const { t } = useTranslation(['shell', 'common']);
  const { data: workspace, status } = useMemberWorkspace(member);
  const isCurrent = useOptionalWorkspace()?.workspaceId === member.workspaceId;
  const switchWorkspace = useSwitchWorkspace();
  return (
    <ListRow
      title={
        workspace?.name ?? (status === 'loading' ? t('common:loading') : t('workspaces.nameUnavailable'))
      }
      subtitle={t(`common:role.${member.role}`)}
      leading={<InitialDisc name={workspace?.name ?? ''} />}
      trailing={isCurrent && <Badge label={t('workspaces.current')} tone="brand" />}
      hasChevron
      onPress={() => switchWorkspace(member.workspaceId)}
    />
  );
}
