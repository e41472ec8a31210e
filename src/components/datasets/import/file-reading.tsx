import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { DataTable } from '@/components/table/data-table';
import type { FieldType } from '@core/datasets/fields';
import type { FilePreview } from '@core/datasets/file-reading';

import { FileFieldsCard } from './file-fields-card';
import { answerQuestion, changeFieldType, type ImportChoices } from './import-choices';
import { QuestionCards } from './question-cards';

interface FileReadingProps {
  preview: FilePreview;
  choices: ImportChoices;
  canChangeTypes: boolean;
  onChange: (choices: ImportChoices) => void;
}

/** How the server reads the file, with the controls that change it. */
export function FileReading({ preview, choices, canChangeTypes, onChange }: FileReadingProps) {
  const { t } = useTranslation('imports');
  const changeType = (name: string, type: FieldType) =>
    onChange(changeFieldType(choices, preview, name, type));
  return (
    <>
      <QuestionCards
        openQuestions={preview.questions}
        answers={choices.answers}
        onAnswer={(answer) => onChange(answerQuestion(choices, answer))}
        onKeepAsText={canChangeTypes ? (name) => changeType(name, 'text') : undefined}
      />
      {preview.skippedColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('skippedColumns', { columns: preview.skippedColumns.join(', ') })}
        />
      )}
      {canChangeTypes && (
        <FileFieldsCard preview={preview} chosenFields={choices.fields} onChangeType={changeType} />
      )}
      <Card title={t('sample')} description={t('sampleDescription')} isPadded={false}>
        <DataTable columns={preview.fields} rows={preview.sampleRows} isInline />
      </Card>
    </>
  );
}
