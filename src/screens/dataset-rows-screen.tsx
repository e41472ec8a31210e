import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DatasetBoundary } from '@/components/datasets/dataset-boundary';
import { StoredRowsEditor } from '@/components/datasets/grid/stored-rows-editor';
import { RowFinder } from '@/components/datasets/rows/row-finder';
import { Screen } from '@/components/screen/screen';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ScreenProps } from '@/lib/routes';
import { getEditableRows } from '@/services/datasets';
import type { Dataset } from '@core/datasets/datasets';

const EDITOR_BY_MODE = { add: StoredRowsEditor, edit: SnapshotEditor, find: RowFinder };

export function DatasetRowsScreen({ route }: ScreenProps<'DatasetRows'>) {
  const { datasetId, mode } = route.params;
  const Editor = EDITOR_BY_MODE[mode];
  return (
    <DatasetBoundary datasetId={datasetId} requiresOwner>
      {(dataset) => <Editor dataset={dataset} />}
    </DatasetBoundary>
  );
}

function SnapshotEditor({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation('datasets');
  const getErrorMessage = useErrorMessage();
  // Read once per visit: the edits are found by comparing the grid with the rows that it started from.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['editable-rows', dataset.id],
    queryFn: () => getEditableRows({ datasetId: dataset.id }),
    staleTime: 'static',
    gcTime: 0,
  });

  if (data) return <StoredRowsEditor dataset={dataset} storedRows={data.rows} />;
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
