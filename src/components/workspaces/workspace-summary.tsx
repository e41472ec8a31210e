import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { useWorkspace } from '@/contexts/workspace-context';
import { useFormatters } from '@/i18n/use-formatters';

import { formatTimeZone } from './time-zone-options';

export function WorkspaceSummary() {
  const { t } = useTranslation(['teams', 'shell']);
  const { name, weekStart, fiscalYearStartMonth, timeZone } = useWorkspace().workspace;
  const { formatMonthName } = useFormatters();
  return (
    <Card title={name} description={t('workspace.adminsOnly')} isPadded={false}>
      <ListRows>
        <ListRow title={t('workspace.weekStart')} value={t(`workspace.weekdays.${weekStart}`)} />
        <ListRow title={t('workspace.fiscalYear')} value={formatMonthName(fiscalYearStartMonth)} />
        <ListRow title={t('shell:workspaces.timeZone')} value={formatTimeZone(timeZone)} />
      </ListRows>
    </Card>
  );
}
