import { useTranslation } from 'react-i18next';

import { DataTable } from '@/components/table/data-table';
import { Card } from '@/components/ui/card';
import type { ImportPreview } from '@core/api/uploads';

import { ColumnsAndRowsCard } from './columns-and-rows-card';
import { FileCheckCard } from './file-check-card';
import { FileFieldsCard } from './file-fields-card';
import { changeFieldType, type ChoiceControl } from './import-choices';
import { QuestionCards } from './question-cards';

interface FileReadingProps extends Omit<ChoiceControl, 'guessedFields'> {
  preview: ImportPreview;
  isNewDataset: boolean;
}

/** Beside the last rows, fewer of the first are enough. */
const SHORT_SAMPLE_ROW_COUNT = 5;

/** How the server reads the file, with the controls that change it. */
export function FileReading({ preview, choices, isNewDataset, onChange }: FileReadingProps) {
  const { t } = useTranslation('imports');
  const { layout, fields, sampleRows, lastRows } = preview;
  const control = { choices, onChange, guessedFields: isNewDataset ? fields : [] };
  const questionCards = <QuestionCards questions={preview.questions} {...control} />;
  if (!layout) return questionCards;

  const hasLastRows = lastRows.length > 0;
  return (
    <>
      {questionCards}
      <FileCheckCard preview={preview} />
      <ColumnsAndRowsCard preview={preview} layout={layout} {...control} />
      {isNewDataset && (
        <FileFieldsCard
          preview={preview}
          fieldTypes={choices.fieldTypes}
          onChangeType={(field) => onChange(changeFieldType(choices, field))}
        />
      )}
      <Card
        title={t(hasLastRows ? 'firstRows' : 'allRows')}
        description={t('sampleDescription')}
        isPadded={false}
      >
        <DataTable
          columns={fields}
          rows={hasLastRows ? sampleRows.slice(0, SHORT_SAMPLE_ROW_COUNT) : sampleRows}
          isInline
        />
      </Card>
      {hasLastRows && (
        <Card title={t('lastRows')} isPadded={false}>
          <DataTable columns={fields} rows={lastRows} isInline />
        </Card>
      )}
    </>
  );
}
