import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconQrcode from '@tabler/icons-react-native/IconQrcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@core/workspaces/workspaces';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRows } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { CreateWorkspaceSheet } from '@/components/workspaces/create-workspace-sheet';
import { WorkspaceRow } from '@/components/workspaces/workspace-row';
import { useSession } from '@/contexts/session-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useMemberships } from '@/hooks/use-memberships';
import type { ScreenProps } from '@/lib/routes';

function WorkspaceList({ memberships }: { memberships: Member[] }) {
  const { t } = useTranslation('shell');
  if (memberships.length === 0) {
    return (
      <EmptyState
        icon={IconBuilding}
        title={t('workspaces.emptyTitle')}
        message={t('workspaces.emptyMessage')}
      />
    );
  }
  return (
    <Card isPadded={false}>
      <ListRows>
        {[...memberships]
          .sort((first, second) => first.joinedAt - second.joinedAt)
          .map((member) => (
            <WorkspaceRow key={member.workspaceId} member={member} />
          ))}
      </ListRows>
    </Card>
  );
}

export function WorkspacePickerScreen({ navigation }: ScreenProps<'WorkspacePicker'>) {
  const { t } = useTranslation('shell');
  const { userId, email } = useSession();
  const read = useMemberships(userId);
  const isOffline = useIsOffline();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title={t('workspaces.title')}
      width="form"
      footer={
        <>
          <Button
            label={t('workspaces.create')}
            icon={IconPlus}
            isDisabled={isOffline}
            onPress={() => setIsCreating(true)}
          />
          <Button
            label={t('workspaces.join')}
            icon={IconQrcode}
            variant="outline"
            isDisabled={isOffline}
            onPress={() => navigation.navigate('JoinWorkspace')}
          />
        </>
      }
    >
      <ReadBoundary read={read} skeleton={<Skeleton height={64} />}>
        {(memberships) => <WorkspaceList memberships={memberships} />}
      </ReadBoundary>
      <Text variant="caption" tone="muted" align="center">
        {t('workspaces.signedInAs', { email })}
      </Text>
      <CreateWorkspaceSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
