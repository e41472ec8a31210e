import { StackActions, useNavigation } from '@react-navigation/native';
import IconFileAlert from '@tabler/icons-react-native/IconFileAlert';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { isTransientError, toDomainError } from '@/lib/errors';
import type { FileUpload } from '@/services/file-upload';
import type { Dataset } from '@core/datasets/datasets';

import { ImportProgress } from './import-progress';
import { ImportReview, type LoadModeState } from './import-review';
import { useFilePreview } from './use-file-preview';

interface FileImportProps extends LoadModeState {
  upload: FileUpload;
  /** Undefined when the file becomes a new dataset. */
  dataset: Dataset | undefined;
  /** The editor that opened the import gets the new dataset. Otherwise the dataset's screen opens. */
  returnsToEditor?: boolean;
  onChangeFile: () => void;
  onCancelled: () => void;
}

/** Takes one picked file through upload, review and commit. */
export function FileImport({
  upload,
  dataset,
  returnsToEditor,
  onChangeFile,
  onCancelled,
  ...modeState
}: FileImportProps) {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const state = useFilePreview(upload, dataset?.id);
  const { uploadId, preview, error } = state;
  const { discardDialog, releaseGuard } = useDiscardGuard(preview !== undefined || !error);

  function openDataset(datasetId: string) {
    releaseGuard();
    if (returnsToEditor)
      navigation.dispatch(
        StackActions.popTo('Editor', { datasetId, budgetMetric: undefined }, { merge: true }),
      );
    else if (dataset) navigation.dispatch(StackActions.popTo('Dataset', { datasetId }));
    else navigation.dispatch(StackActions.replace('Dataset', { datasetId }));
  }

  function renderStep() {
    if (uploadId && preview) {
      return (
        <ImportReview
          {...state}
          {...modeState}
          file={upload.file}
          uploadId={uploadId}
          preview={preview}
          dataset={dataset}
          onChangeFile={onChangeFile}
          onImported={openDataset}
          onCancelled={onCancelled}
        />
      );
    }
    if (!error) {
      return (
        <ImportProgress
          file={upload.file}
          status={t(uploadId ? 'reading' : 'uploading')}
          fraction={uploadId ? undefined : state.sentFraction}
          onCancel={onCancelled}
        />
      );
    }
    const canRetry = isTransientError(toDomainError(error));
    return (
      <Screen title={t('title')} width="form">
        <EmptyState icon={IconFileAlert} tone="danger" title={t('failed')} message={getErrorMessage(error)}>
          {canRetry && <Button label={t('common:retry')} onPress={state.retry} />}
          <Button
            label={t('chooseAnother')}
            variant={canRetry ? 'outline' : 'solid'}
            onPress={onChangeFile}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <>
      {renderStep()}
      {discardDialog}
    </>
  );
}
