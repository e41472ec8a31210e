import type { Role } from '@core/workspaces/permissions';
import type { Member } from '@core/workspaces/workspaces';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconUser from '@tabler/icons-react-native/IconUser';
import IconUserMinus from '@tabler/icons-react-native/IconUserMinus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupChips } from '@/components/groups/group-chips';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useGroups } from '@/hooks/use-groups';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useViewAs } from '@/hooks/use-view-as';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { setMemberGroups } from '@/services/groups';
import { removeMember, setMemberRole } from '@/services/workspaces';

import { RoleOptions } from './role-options';

interface MemberSheetProps {
  member: Member;
  email: string | undefined;
  isOnlyAdmin: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, email, isOnlyAdmin, isOpen, onClose }: MemberSheetProps) {
  const { t } = useTranslation(['teams', 'access', 'common']);
  const { workspaceId, userId, displayName } = member;
  const isSelf = useWorkspace().userId === userId;
  const { formatRelativeTime } = useFormatters();
  const isOffline = useIsOffline();
  const [chosenRole, setChosenRole] = useState<Role | null>(null);
  const { data: groups = [] } = useGroups();
  const [chosenGroupIds, setChosenGroupIds] = useState<string[] | null>(null);
  const { startViewAs } = useViewAs();
  const [isConfirming, setIsConfirming] = useState(false);
  const role = chosenRole ?? member.role;
  const isDirty = role !== member.role || chosenGroupIds !== null;

  function closeSheet() {
    setChosenRole(null);
    setChosenGroupIds(null);
    setIsConfirming(false);
    onClose();
  }

  function finishWith(message: string) {
    closeSheet();
    showToast(message);
  }

  async function saveChanges() {
    // The role comes last, because admins who demote themselves cannot set groups afterwards.
    if (chosenGroupIds) await setMemberGroups({ workspaceId, userId, groupIds: chosenGroupIds });
    if (role !== member.role) await setMemberRole({ workspaceId, userId, role });
  }

  const save = useWrite(saveChanges, {
    onSuccess: () =>
      finishWith(t(role === member.role ? 'access:groups.memberSaved' : 'members.roleChanged')),
  });
  const removal = useWrite(() => removeMember({ workspaceId, userId }), {
    onSuccess: () => finishWith(t('members.removed')),
  });

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        icon={IconUser}
        title={displayName}
        subtitle={t('members.joined', { time: formatRelativeTime(member.joinedAt) })}
        footer={
          <ButtonRow>
            <Button label={t('common:cancel')} variant="outline" onPress={closeSheet} />
            <Button
              label={t('common:save')}
              isDisabled={isOffline || !isDirty}
              isBusy={save.isPending}
              onPress={() => save.mutate()}
            />
          </ButtonRow>
        }
      >
        {email !== undefined && (
          <FormField label={t('account.email')}>
            <Text variant="bodyLarge" selectable>
              {email}
            </Text>
          </FormField>
        )}
        <FormField label={t('members.role')}>
          <RoleOptions value={role} onChange={setChosenRole} isDisabled={isOnlyAdmin} />
        </FormField>
        {isOnlyAdmin && <Notice tone="neutral" message={t('members.onlyAdmin')} />}
        {member.role === 'admin' && role !== 'admin' && (
          <Notice tone="warning" message={t('members.revokesInvites')} />
        )}
        <GroupChips
          label={t('access:groups.title')}
          groups={groups}
          value={chosenGroupIds ?? member.groupIds}
          onChange={setChosenGroupIds}
        />
        <OfflineNotice />
        {!isSelf && (
          <Button
            label={t('access:viewAs.button')}
            icon={IconEye}
            variant="outline"
            isDisabled={isOffline || isDirty}
            onPress={() => startViewAs(member)}
          />
        )}
        {!isSelf && (
          <Button
            label={t('members.remove')}
            icon={IconUserMinus}
            variant="dangerOutline"
            isDisabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('members.removeTitle', { name: displayName })}
        message={t('members.removeMessage')}
        confirmLabel={t('common:remove')}
        isDestructive
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {member.role === 'admin' && <Notice tone="warning" message={t('members.revokesInvites')} />}
      </ConfirmDialog>
    </>
  );
}
