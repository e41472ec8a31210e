import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { useWorkspace } from '@/contexts/workspace-context';

import { formatTimeZone } from './time-zone-options';

export function WorkspaceSummary() {
  const { t } = useTranslation(['teams', 'shell']);
  const { name, weekStart, timeZone } = useWorkspace().workspace;
  return (
    <Card title={name} description={t('workspace.adminsOnly')} isPadded={false}>
      <ListRows>
        <ListRow title={t('workspace.weekStart')} value={t(`workspace.weekdays.${weekStart}`)} />
        <ListRow title={t('shell:workspaces.timeZone')} value={formatTimeZone(timeZone)} />
      </ListRows>
    </Card>
  );
}
