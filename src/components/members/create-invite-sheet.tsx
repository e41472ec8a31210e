import type { Role } from '@core/workspaces/permissions';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { useWrite } from '@/hooks/use-write';
import { callServer } from '@/lib/call-server';

import { RoleOptions } from './role-options';

interface CreateInviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreated: (code: string) => void;
}

export function CreateInviteSheet({ isOpen, onClose, onCreated }: CreateInviteSheetProps) {
  const { t } = useTranslation('teams');
  const { workspaceId } = useWorkspace();
  const [role, setRole] = useState<Role>('viewer');
  const creation = useWrite(() => callServer('createInvite', { workspaceId, role }), {
    onSuccess: ({ code }) => onCreated(code),
  });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={IconUserPlus}
      title={t('invites.invite')}
      subtitle={t('invites.chooseRole')}
      footer={
        <Button label={t('invites.generate')} isBusy={creation.isPending} onPress={() => creation.mutate()} />
      }
    >
      <RoleOptions value={role} onChange={setRole} />
    </Sheet>
  );
}
