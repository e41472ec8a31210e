import type { Role } from '@core/workspaces/permissions';
import type { Member } from '@core/workspaces/workspaces';
import IconUser from '@tabler/icons-react-native/IconUser';
import IconUserMinus from '@tabler/icons-react-native/IconUserMinus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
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
  const { t } = useTranslation(['teams', 'common']);
  const { workspaceId, userId, displayName } = member;
  const isSelf = useWorkspace().userId === userId;
  const { formatRelativeTime } = useFormatters();
  const isOffline = useIsOffline();
  const [chosenRole, setChosenRole] = useState<Role | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const role = chosenRole ?? member.role;

  function closeSheet() {
    setChosenRole(null);
    setIsConfirming(false);
    onClose();
  }

  function finishWith(message: string) {
    closeSheet();
    showToast(message);
  }

  const roleChange = useWrite(() => setMemberRole({ workspaceId, userId, role }), {
    onSuccess: () => finishWith(t('members.roleChanged')),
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
              isDisabled={isOffline || role === member.role}
              isBusy={roleChange.isPending}
              onPress={() => roleChange.mutate()}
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
        <RoleOptions value={role} onChange={setChosenRole} isDisabled={isOnlyAdmin} />
        {isOnlyAdmin && <Notice tone="neutral" message={t('members.onlyAdmin')} />}
        {member.role === 'admin' && role !== 'admin' && (
          <Notice tone="warning" message={t('members.revokesInvites')} />
        )}
        <OfflineNotice />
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
