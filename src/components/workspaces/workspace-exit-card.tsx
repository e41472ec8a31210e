import { foldSearchText } from '@core/common/search-text';
import { hasPermission } from '@core/workspaces/permissions';
import IconDoorExit from '@tabler/icons-react-native/IconDoorExit';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { callServer } from '@/lib/call-server';

/** Both actions end the membership, on which the navigator returns to the workspace picker by itself. */
export function WorkspaceExitCard() {
  const { t } = useTranslation(['teams', 'common']);
  const { workspace, workspaceId, userId, role } = useWorkspace();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'leave' | 'delete' | null>(null);
  const [typedName, setTypedName] = useState('');
  const departure = useWrite(() => callServer('removeMember', { workspaceId, userId }));
  const deletion = useWrite(() => callServer('deleteWorkspace', { workspaceId }));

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
        {hasPermission(role, 'administer') && (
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
      />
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
