import { INVITE_VALIDITY_DAYS } from '@core/common/limits';
import type { Role } from '@core/workspaces/permissions';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupChips } from '@/components/groups/group-chips';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { useGroups } from '@/hooks/use-groups';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { createInvite } from '@/services/workspaces';

import { RoleOptions } from './role-options';

const RECIPIENTS = ['person', 'team'] as const;
type Recipient = (typeof RECIPIENTS)[number];

interface CreateInviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreated: (code: string) => void;
}

/** Give it a new `key` for each opening, so that it starts on the narrowest invite. */
export function CreateInviteSheet({ isOpen, onClose, onCreated }: CreateInviteSheetProps) {
  const { t } = useTranslation(['teams', 'access']);
  const { workspaceId } = useWorkspace();
  const [role, setRole] = useState<Role>('viewer');
  const [viewerRecipient, setViewerRecipient] = useState<Recipient>('person');
  const recipient = role === 'viewer' ? viewerRecipient : 'person';
  const { data: groups = [] } = useGroups();
  const [groupIds, setGroupIds] = useState<string[]>([]);
  const isOffline = useIsOffline();
  const creation = useWrite(
    () => createInvite({ workspaceId, role, groupIds, maxUses: recipient === 'team' ? null : 1 }),
    {
      onSuccess: ({ code }) => onCreated(code),
    },
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={IconUserPlus}
      title={t('invites.invite')}
      subtitle={t('invites.chooseRole')}
      footer={
        <Button
          label={t('invites.generate')}
          isDisabled={isOffline}
          isBusy={creation.isPending}
          onPress={() => creation.mutate()}
        />
      }
    >
      <RoleOptions value={role} onChange={setRole} />
      <SegmentedField
        label={t('invites.recipient')}
        hint={t(`invites.recipientHints.${role === 'viewer' ? recipient : 'fixed'}`, {
          days: INVITE_VALIDITY_DAYS,
        })}
        options={RECIPIENTS.map((value) => ({
          value,
          label: t(`invites.recipients.${value}`),
          isDisabled: value === 'team' && role !== 'viewer',
        }))}
        value={recipient}
        onChange={setViewerRecipient}
      />
      <GroupChips label={t('access:groups.invite')} groups={groups} value={groupIds} onChange={setGroupIds} />
      <OfflineNotice />
    </Sheet>
  );
}
