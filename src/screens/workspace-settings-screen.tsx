import { hasPermission } from '@core/permissions';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { WorkspaceExitCard } from '@/components/workspaces/workspace-exit-card';
import { WorkspaceForm } from '@/components/workspaces/workspace-form';
import { WorkspaceSummary } from '@/components/workspaces/workspace-summary';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { Screen } from '@/navigation/screen';

export function WorkspaceSettingsScreen() {
  const { t } = useTranslation('teams');
  const { role } = useWorkspace();
  const isOffline = useIsOffline();
  return (
    <Screen title={t('workspace.title')} width="form">
      {isOffline && <Notice tone="neutral" message={t('offline')} />}
      {hasPermission(role, 'administer') ? <WorkspaceForm /> : <WorkspaceSummary />}
      <WorkspaceExitCard />
    </Screen>
  );
}
