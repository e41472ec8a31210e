import { useTranslation } from 'react-i18next';

import { hasPermission } from '@core/workspaces/permissions';

import { MailCard } from '@/components/mail/mail-card';
import { Screen } from '@/components/screen/screen';
import { Notice } from '@/components/ui/notice';
import { useWorkspace } from '@/contexts/workspace-context';
import { AlertsCard } from '@/dashboard/alerts/alerts-card';
import { LoadNoticesCard } from '@/dashboard/alerts/load-notices-card';
import type { ScreenProps } from '@/lib/routes';

export function AlertsScreen({ route }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation(['alerts', 'shell']);
  const { role, viewedMember } = useWorkspace();
  return (
    <Screen title={t('shell:menu.routes.Alerts')} width="form">
      {viewedMember ? (
        <Notice message={t('personal')} />
      ) : (
        <>
          <AlertsCard linkedAlertId={route.params?.alertId} />
          {hasPermission(role, 'build') && <LoadNoticesCard />}
          <MailCard />
        </>
      )}
    </Screen>
  );
}
