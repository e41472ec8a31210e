import type { Icon } from '@tabler/icons-react-native';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconColumns3 from '@tabler/icons-react-native/IconColumns3';
import IconDecimal from '@tabler/icons-react-native/IconDecimal';
import IconEraser from '@tabler/icons-react-native/IconEraser';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import IconLetterCase from '@tabler/icons-react-native/IconLetterCase';
import IconPlusMinus from '@tabler/icons-react-native/IconPlusMinus';
import IconScissors from '@tabler/icons-react-native/IconScissors';
import IconSum from '@tabler/icons-react-native/IconSum';
import IconTable from '@tabler/icons-react-native/IconTable';
import IconTableRow from '@tabler/icons-react-native/IconTableRow';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRows } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { ImportPreview } from '@core/api/uploads';
import type { ColumnChoice } from '@core/datasets/column-choices';
import { getFieldKey } from '@core/datasets/fields';
import type { QuestionOption, SettledQuestion, TableLayout } from '@core/datasets/file-reading';

import { ColumnChoiceRow } from './column-choice-row';
import { ColumnsSheet } from './columns-sheet';
import { HeaderSheet } from './header-sheet';
import { changeColumnChoice, changeLocation, changeOptions, type ChoiceControl } from './import-choices';
import { QuestionForm } from './question-form';
import { describeCases, describeOutcome, getQuestionKey, listTexts } from './question-wording';
import { ReadingRow } from './reading-row';

interface ColumnsAndRowsCardProps extends ChoiceControl {
  preview: ImportPreview;
  layout: TableLayout;
}

/** Null for the questions whose answer has a control of its own. */
const ICONS_BY_OPTION: Record<QuestionOption, Icon | null> = {
  encoding: IconLanguage,
  sheet: null,
  headerRow: IconTable,
  header: null,
  periodColumns: IconCalendar,
  periodYear: IconCalendar,
  extraColumns: null,
  missingFields: IconEraser,
  wideRows: IconScissors,
  totalsRow: IconSum,
  dateOrder: IconCalendar,
  decimalMark: IconDecimal,
  creditSign: IconPlusMinus,
  invalidValues: IconEraser,
  longCells: IconScissors,
  letterCase: IconLetterCase,
};

function dropKeptRows(question: SettledQuestion, keepRows: number[] = []): SettledQuestion {
  if (question.option !== 'totalsRow' || question.choice === 'keep') return question;
  const rows = question.rows.filter(({ row }) => !keepRows.includes(row));
  return { ...question, rows, count: question.count - question.rows.length + rows.length };
}

/** The dataset's fields that the column of `choice` could go into, because no other column does. */
function listFreeFieldNames(
  { fields, columnChoices }: ImportPreview,
  layout: TableLayout,
  choice: ColumnChoice,
): string[] {
  const filledNames = layout.columns.flatMap((name) => {
    const other = columnChoices.find(({ column }) => column.name === name);
    if (!other || other.action === 'add') return name;
    return other !== choice && other.action === 'map' ? other.field : [];
  });
  const filledKeys = new Set(filledNames.map(getFieldKey));
  return fields.map(({ name }) => name).filter((name) => !filledKeys.has(getFieldKey(name)));
}

/** Says where the table is and what is left out or changed. Each statement opens the control behind it. */
export function ColumnsAndRowsCard({ preview, layout, ...control }: ColumnsAndRowsCardProps) {
  const { t } = useTranslation('imports');
  const { choices, onChange } = control;
  const { skippedColumns } = preview;
  const headerSheet = useSheetState<null>();
  const columnsSheet = useSheetState<null>();
  const questionSheet = useSheetState<SettledQuestion>();

  function renderOutcome(question: SettledQuestion) {
    const icon = ICONS_BY_OPTION[question.option];
    if (!icon) return null;
    const outcome = dropKeptRows(question, choices.options.keepRows);
    return (
      <ReadingRow
        key={getQuestionKey(question)}
        icon={icon}
        title={describeOutcome(t, outcome)}
        subtitle={[describeCases(t, outcome), question.origin === 'dataset' && t('remembered')]
          .filter(Boolean)
          .join('\n')}
        actionLabel={t(question.option === 'totalsRow' ? 'review' : 'change')}
        onPress={() => questionSheet.open(question)}
      />
    );
  }

  return (
    <Card title={t('columnsAndRows')} isPadded={false}>
      <ListRows>
        {preview.columnChoices.map((choice) => (
          <ColumnChoiceRow
            key={`column-${choice.column.name}`}
            choice={choice}
            freeFieldNames={listFreeFieldNames(preview, layout, choice)}
            onChange={(nextChoice) => onChange(changeColumnChoice(choices, nextChoice))}
          />
        ))}
        <ReadingRow
          icon={IconTableRow}
          title={t(`outcome.header.${layout.header}`, {
            row: layout.headerRow,
            nextRow: layout.headerRow + 1,
          })}
          actionLabel={t('change')}
          onPress={() => headerSheet.open(null)}
        />
        <ReadingRow
          icon={IconColumns3}
          title={
            skippedColumns.length > 0
              ? t('outcome.extraColumns.skip', { count: skippedColumns.length })
              : t('columns.all', { count: layout.columns.length })
          }
          subtitle={listTexts(t, skippedColumns)}
          actionLabel={t('change')}
          onPress={() => columnsSheet.open(null)}
        />
        {preview.settledQuestions.map(renderOutcome)}
      </ListRows>
      <HeaderSheet
        key={`header-${headerSheet.key}`}
        {...headerSheet.control}
        layout={layout}
        onApply={(location) => onChange(changeLocation(choices, location))}
      />
      <ColumnsSheet
        key={`columns-${columnsSheet.key}`}
        {...columnsSheet.control}
        columns={layout.columns}
        skippedColumns={skippedColumns}
        skipColumns={choices.options.skipColumns ?? []}
        onApply={(skipColumns) => onChange(changeOptions(choices, { skipColumns }))}
      />
      {questionSheet.subject && (
        <Sheet {...questionSheet.control} title={t(`question.${questionSheet.subject.option}`)}>
          <QuestionForm
            {...control}
            question={questionSheet.subject}
            onChange={(nextChoices) => {
              questionSheet.control.onClose();
              onChange(nextChoices);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
