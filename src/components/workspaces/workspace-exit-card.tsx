import { foldSearchText } from '@core/common/search-text';
import { hasPermission } from '@core/workspaces/permissions';
import IconDoorExit from '@tabler/icons-react-native/IconDoorExit';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { deleteWorkspace, removeMember } from '@/services/workspaces';

/** Both actions end the membership, on which the navigator returns to the workspace picker by itself. */
export function WorkspaceExitCard() {
  const { t } = useTranslation(['teams', 'common']);
  const { workspace, workspaceId, userId, role } = useWorkspace();
  const isAdmin = hasPermission(role, 'administer');
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'leave' | 'delete' | null>(null);
  const [typedName, setTypedName] = useState('');
  const departure = useWrite(() => removeMember({ workspaceId, userId }), { onSuccess: closeDialog });
  const deletion = useWrite(() => deleteWorkspace({ workspaceId }), { onSuccess: closeDialog });

  function closeDialog() {
    setOpenDialog(null);
    setTypedName('');
  }

  return (
    <Card isPadded={false}>
      <ListRows>
        <ListRow
          icon={IconDoorExit}
          title={t('workspace.leave')}
          isDestructive
          isDisabled={isOffline}
          onPress={() => setOpenDialog('leave')}
        />
        {isAdmin && (
          <ListRow
            icon={IconTrash}
            title={t('workspace.delete')}
            isDestructive
            isDisabled={isOffline}
            onPress={() => setOpenDialog('delete')}
          />
        )}
      </ListRows>
      <ConfirmDialog
        isOpen={openDialog === 'leave'}
        title={t('workspace.leaveTitle', { name: workspace.name })}
        message={t('workspace.leaveMessage')}
        confirmLabel={t('workspace.leaveConfirm')}
        isDestructive
        isBusy={departure.isPending}
        onConfirm={() => departure.mutate(undefined, { onError: closeDialog })}
        onCancel={closeDialog}
      >
        {isAdmin && <Notice tone="warning" message={t('workspace.leaveRevokesInvites')} />}
      </ConfirmDialog>
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t('workspace.deleteTitle', { name: workspace.name })}
        message={t('workspace.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isBusy={deletion.isPending}
        isConfirmDisabled={foldSearchText(typedName.trim()) !== foldSearchText(workspace.name)}
        onConfirm={() => deletion.mutate()}
        onCancel={closeDialog}
      >
        <TextField
          label={t('workspace.deleteConfirmation')}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
        />
      </ConfirmDialog>
    </Card>
  );
}
