import { useFocusEffect, useNavigation } from '@react-navigation/native';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import { Fragment, type PropsWithChildren, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPermission, type Permission } from '@core/workspaces/permissions';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useCacheScope } from '@/contexts/cache-scope-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useSelectedWorkspace } from '@/hooks/use-selected-workspace';
import { showToast } from '@/lib/toast';
import { selectWorkspace, useSessionStore } from '@/stores/session-store';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';

/** Waits for the selected workspace, or opens the picker if there is none. */
function MissingWorkspace() {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const read = useSelectedWorkspace();
  const hasNoWorkspace = read.data === null;

  useFocusEffect(
    useCallback(() => {
      if (!hasNoWorkspace) return;
      if (useSessionStore.getState().selection) showToast(t('access.workspaceClosed'), { tone: 'info' });
      selectWorkspace(null);
      navigation.reset({ routes: [{ name: 'WorkspacePicker' }] });
    }, [hasNoWorkspace, navigation, t]),
  );

  return (
    <Screen title={t('appName')}>
      <ReadBoundary read={read}>{() => null}</ReadBoundary>
    </Screen>
  );
}

function RoleRefusal() {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon={IconShieldLock}
        tone="neutral"
        title={t('access.title')}
        message={t('access.message')}
      >
        <Button
          label={t('access.openPortal')}
          onPress={() => navigation.reset({ routes: [{ name: 'Portal' }] })}
        />
      </EmptyState>
    </Screen>
  );
}

/** Draws a screen only for a member with `permission`, and mounts it afresh in each workspace. */
export function WorkspaceGuard({ permission, children }: PropsWithChildren<{ permission: Permission }>) {
  const activeWorkspace = useOptionalWorkspace();
  const cacheScope = useCacheScope();
  if (!activeWorkspace) return <MissingWorkspace />;
  if (!hasPermission(activeWorkspace.role, permission)) return <RoleRefusal />;
  // A screen that viewers share may hold a sheet of rows, which has to close when the member's access changes.
  // The other screens may hold unsaved work.
  return (
    <Fragment key={permission === 'view' ? cacheScope : activeWorkspace.workspaceId}>{children}</Fragment>
  );
}
