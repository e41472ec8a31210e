import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DatasetBoundary } from '@/components/datasets/dataset-boundary';
import { StoredRowsEditor } from '@/components/datasets/grid/stored-rows-editor';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { getEditableRows } from '@/services/datasets';
import type { ScreenProps } from '@/lib/routes';
import { Screen } from '@/components/screen/screen';
import type { Dataset } from '@core/datasets/datasets';

export function DatasetRowsScreen({ route }: ScreenProps<'DatasetRows'>) {
  const { datasetId, mode } = route.params;
  return (
    <DatasetBoundary datasetId={datasetId} requiresOwner>
      {(dataset) =>
        mode === 'edit' ? <SnapshotEditor dataset={dataset} /> : <StoredRowsEditor dataset={dataset} />
      }
    </DatasetBoundary>
  );
}

function SnapshotEditor({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation('datasets');
  const getErrorMessage = useErrorMessage();
  // Read once per visit: a refetch would move the expected version past changes that the grid does not show.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['editable-rows', dataset.id],
    queryFn: () => getEditableRows({ datasetId: dataset.id }),
    staleTime: 'static',
    gcTime: 0,
  });

  if (data) return <StoredRowsEditor dataset={dataset} snapshot={data} />;
  return (
    <Screen title={t('rows.edit')}>
      {error && !isFetching ? (
        <ErrorState
          title={t('rows.unavailable')}
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <Spinner isCentered size="large" />
      )}
    </Screen>
  );
}
