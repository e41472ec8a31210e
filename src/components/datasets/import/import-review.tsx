import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { Screen } from '@/components/screen/screen';
import type { DataFile } from '@/services/data-files';
import type { Dataset } from '@core/datasets/datasets';
import type { FilePreview } from '@core/datasets/file-reading';
import { MAX_DATASET_NAME_LENGTH } from '@core/common/limits';

import { nameFormSchema } from '../form/dataset-form-schema';
import { DatasetNameField } from '../form/dataset-name-field';
import { LoadModeControl } from '../load-mode-control';
import { FileCard } from './file-card';
import { FileReading } from './file-reading';
import { changeLocation } from './import-choices';
import { ImportProgress } from './import-progress';
import type { FilePreviewState } from './use-file-preview';
import { useImportCommit } from './use-import-commit';

/** The load mode is kept above the review, so that it outlasts a change of file. */
export interface LoadModeState {
  mode: 'append' | 'replace';
  onChangeMode: (mode: LoadModeState['mode']) => void;
}

interface ImportReviewProps extends FilePreviewState, LoadModeState {
  file: DataFile;
  uploadId: string;
  preview: FilePreview;
  /** Undefined when the file becomes a new dataset. */
  dataset: Dataset | undefined;
  onChangeFile: () => void;
  onImported: (datasetId: string) => void;
  onCancelled: () => void;
}

function suggestDatasetName(fileName: string): string {
  return fileName
    .replace(/\.\w+$/, '')
    .replace(/_+/g, ' ')
    .slice(0, MAX_DATASET_NAME_LENGTH);
}

export function ImportReview(props: ImportReviewProps) {
  const { file, uploadId, preview, dataset, mode, choices, setChoices, isPreviewCurrent } = props;
  const { t } = useTranslation(['imports', 'common']);
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: suggestDatasetName(file.name) },
  });
  const commit = useImportCommit(uploadId, props);

  function submitImport() {
    const options = { ...choices.options, sheet: preview.sheet ?? undefined };
    if (dataset) return commit.startCommit({ options, target: { mode, datasetId: dataset.id } });
    void form.handleSubmit(({ name }) =>
      commit.startCommit({ options, target: { mode: 'create', name, fields: preview.fields } }),
    )();
  }

  if (commit.isPending) {
    return (
      <ImportProgress
        file={file}
        status={t('importing', { count: preview.rowCount })}
        isCancelling={commit.isCancelling}
        onCancel={commit.cancelCommit}
      />
    );
  }

  const error = props.error ?? commit.error;
  const questionCount = isPreviewCurrent ? preview.questions.length : 0;
  const footer = (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <OfflineNotice />
      {questionCount > 0 && (
        <Text variant="small" weight="medium" tone="warning" align="center">
          {t('openQuestions', { count: questionCount })}
        </Text>
      )}
      {props.error ? (
        <Button label={t('common:retry')} variant="outline" onPress={props.retry} />
      ) : (
        <Button
          label={t(`submit.${mode}`, { count: preview.rowCount })}
          isBusy={!isPreviewCurrent}
          isDisabled={isOffline || questionCount > 0}
          onPress={submitImport}
        />
      )}
    </>
  );

  return (
    <Screen
      title={dataset ? t('titleExisting', { name: dataset.name }) : t('title')}
      width="form"
      footer={footer}
    >
      <FileCard
        file={file}
        action={
          <Button
            label={t('change')}
            accessibilityLabel={t('changeFile')}
            variant="outline"
            size="small"
            onPress={props.onChangeFile}
          />
        }
      >
        {dataset ? (
          <FormField label={t('target', { name: dataset.name })} isLabelHidden hint={t(`modeHint.${mode}`)}>
            <LoadModeControl value={mode} onChange={props.onChangeMode} />
          </FormField>
        ) : (
          <DatasetNameField control={form.control} name="name" />
        )}
        {preview.sheets.length > 1 && !preview.questions.some(({ option }) => option === 'sheet') && (
          <Select
            label={t('sheet')}
            options={preview.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
            value={choices.options.sheet ?? preview.sheet}
            onChange={(sheet) => setChoices(changeLocation(choices, { sheet }))}
          />
        )}
      </FileCard>
      {(choices.options.sheet ?? preview.sheet) === preview.sheet && (
        <FileReading preview={preview} choices={choices} isNewDataset={!dataset} onChange={setChoices} />
      )}
    </Screen>
  );
}
