import { hasPermission } from '@core/workspaces/permissions';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { WorkspaceExitCard } from '@/components/workspaces/workspace-exit-card';
import { WorkspaceForm } from '@/components/workspaces/workspace-form';
import { WorkspaceSummary } from '@/components/workspaces/workspace-summary';
import { useWorkspace } from '@/contexts/workspace-context';

export function WorkspaceSettingsScreen() {
  const { t } = useTranslation('teams');
  const { role } = useWorkspace();
  return (
    <Screen title={t('workspace.title')} width="form">
      <OfflineNotice />
      {hasPermission(role, 'administer') ? <WorkspaceForm /> : <WorkspaceSummary />}
      <WorkspaceExitCard />
    </Screen>
  );
}
