import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRows } from '@/components/ui/list-row';
import { useWorkspace } from '@/contexts/workspace-context';
import { useNow } from '@/hooks/use-now';
import { countDaysUntilPurge } from '@core/dashboards/dashboard-writes';
import type { Dataset } from '@core/datasets/datasets';
import { canModify } from '@core/workspaces/permissions';

import { DeletedDatasetRow } from './deleted-dataset-row';

/** Lists those of `datasets` that are archived and that the user can still restore. */
export function DeletedDatasetsCard({ datasets }: { datasets: Dataset[] }) {
  const { t } = useTranslation('datasets');
  const actor = useWorkspace();
  const nowMs = useNow();
  const entries = datasets.flatMap((dataset) => {
    const daysUntilPurge = dataset.archivedAt === null ? 0 : countDaysUntilPurge(dataset.archivedAt, nowMs);
    return daysUntilPurge > 0 && canModify(actor, dataset) ? [{ dataset, daysUntilPurge }] : [];
  });

  if (entries.length === 0) return null;
  return (
    <Card title={t('deleted.title')} icon={IconTrash} isPadded={false}>
      <ListRows>
        {entries.map((entry) => (
          <DeletedDatasetRow key={entry.dataset.id} {...entry} />
        ))}
      </ListRows>
    </Card>
  );
}
