import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatasetBoundary } from '@/components/datasets/dataset-boundary';
import { FileImport } from '@/components/datasets/import/file-import';
import type { LoadModeState } from '@/components/datasets/import/import-review';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasetLimits } from '@/hooks/use-dataset-limits';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import { pickDataFile } from '@/services/data-files';
import { FileUpload } from '@/services/file-upload';
import { usePickedFileStore } from '@/services/picked-file';
import { MAX_FIELDS_PER_DATASET, MAX_FILE_BYTES } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';

export function DatasetImportScreen({ route }: ScreenProps<'DatasetImport'>) {
  const datasetId = route.params?.datasetId;
  if (datasetId === undefined) return <ImportFlow returnsToEditor={route.params?.next === 'editor'} />;
  return (
    <DatasetBoundary datasetId={datasetId} requiresOwner>
      {(dataset) => <ImportFlow dataset={dataset} />}
    </DatasetBoundary>
  );
}

function ImportFlow({ dataset, returnsToEditor }: { dataset?: Dataset; returnsToEditor?: boolean }) {
  const { t } = useTranslation('imports');
  const { formatBytes } = useFormatters();
  const { workspaceId } = useWorkspace();
  const isOffline = useIsOffline();
  const [upload, setUpload] = useState(() => {
    const { file } = usePickedFileStore.getState();
    return file && new FileUpload(workspaceId, file);
  });
  useEffect(() => usePickedFileStore.setState({ file: null }), []);
  const [mode, setMode] = useState<LoadModeState['mode']>(null);
  const limits = useDatasetLimits();
  const pick = useWrite(pickDataFile, {
    onSuccess: (file) => {
      if (!file) return;
      setUpload(new FileUpload(workspaceId, file));
      // Adding repeated rows was agreed for the previous file only.
      if (mode === 'append') setMode(null);
    },
  });

  function resetImport() {
    setUpload(null);
    showToast(t('cancelled'), { tone: 'info' });
  }

  if (upload)
    return (
      <FileImport
        key={upload.key}
        upload={upload}
        dataset={dataset}
        returnsToEditor={returnsToEditor}
        mode={mode}
        onChangeMode={setMode}
        onChangeFile={pick.mutate}
        onCancelled={resetImport}
      />
    );

  return (
    <Screen title={t('title')} width="form">
      <EmptyState
        icon={IconFileSpreadsheet}
        title={t('introTitle')}
        message={dataset ? t('introExisting', { name: dataset.name }) : t('introNew')}
      >
        <Button label={t('choose')} isBusy={pick.isPending} isDisabled={isOffline} onPress={pick.mutate} />
        <OfflineNotice />
      </EmptyState>
      <Text variant="small" tone="muted" align="center">
        {limits &&
          t('limits', {
            rows: limits.maxRowCount,
            fields: MAX_FIELDS_PER_DATASET,
            size: formatBytes(MAX_FILE_BYTES),
          })}
      </Text>
    </Screen>
  );
}
