import { useTranslation } from 'react-i18next';

import { AccessEditor } from '@/components/access/access-editor';
import { DatasetBoundary } from '@/components/datasets/dataset-boundary';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { useGroups } from '@/hooks/use-groups';
import type { ScreenProps } from '@/lib/routes';

export function DatasetAccessScreen({ route }: ScreenProps<'DatasetAccess'>) {
  const { t } = useTranslation('access');
  const groupsRead = useGroups();
  return (
    <DatasetBoundary datasetId={route.params.datasetId} requiresOwner>
      {(dataset) =>
        groupsRead.data ? (
          <AccessEditor dataset={dataset} groups={groupsRead.data} />
        ) : (
          <Screen title={t('dataset.title')}>
            <ReadBoundary read={groupsRead}>{() => null}</ReadBoundary>
          </Screen>
        )
      }
    </DatasetBoundary>
  );
}
