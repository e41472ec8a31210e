import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { DataFile } from '@/services/data-files';
import type { ImportPreview } from '@core/api/uploads';
import { MAX_DATASET_NAME_LENGTH } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';
import type { LoadChoice } from '@core/datasets/loads';

import { nameFormSchema } from '../form/dataset-form-schema';
import { DatasetNameField } from '../form/dataset-name-field';
import { LoadChoiceCard } from '../loads/load-choice-card';
import { findRefusal, getDefaultChoice, resolveChoice, toLoadRequest } from '../loads/load-choices';
import { LoadComparison } from '../loads/load-comparison';
import { FileCard } from './file-card';
import { FileReading } from './file-reading';
import { ImportButton } from './import-button';
import { changeLocation } from './import-choices';
import { ImportProgress } from './import-progress';
import type { FilePreviewState } from './use-file-preview';
import { useImportCommit } from './use-import-commit';

/** The load mode is kept above the review, so that it outlasts a change of file. */
export interface LoadModeState {
  /** Null stands for the default. */
  mode: LoadChoice | null;
  onChangeMode: (mode: LoadChoice | null) => void;
}

interface ImportReviewProps extends FilePreviewState, LoadModeState {
  file: DataFile;
  uploadId: string;
  preview: ImportPreview;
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
  const commit = useImportCommit(uploadId, { ...props, onOutdated: props.retry });
  const { load } = preview;
  const choice = load ? resolveChoice(load, mode) : mode;

  function submitImport() {
    const options = { ...choices.options, sheet: preview.sheet ?? undefined };
    if (dataset) {
      const { overlap, ...target } = toLoadRequest(load, choice ?? 'append');
      return commit.startCommit({
        options: { ...options, ...(overlap && { overlap }) },
        target: { ...target, datasetId: dataset.id, columnChoices: preview.columnChoices },
      });
    }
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

  const error = props.error ?? (load && choice && findRefusal(load, choice)) ?? commit.error;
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
        <ImportButton
          preview={preview}
          choice={choice}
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
          load && <LoadComparison preview={load} />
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
      {load && (
        <LoadChoiceCard
          preview={load}
          value={choice}
          onChange={(chosen) => props.onChangeMode(chosen === getDefaultChoice(load) ? null : chosen)}
        />
      )}
      {(choices.options.sheet ?? preview.sheet) === preview.sheet && (
        <FileReading preview={preview} choices={choices} isNewDataset={!dataset} onChange={setChoices} />
      )}
    </Screen>
  );
}
