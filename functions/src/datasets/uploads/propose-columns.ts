import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { type ColumnChoice, MAX_COLUMN_CHOICES } from '@core/datasets/column-choices';
import { listFields } from '@core/datasets/datasets';
import { type Field, findField, getFieldKey } from '@core/datasets/fields';
import type { FilePreview, TableLayout } from '@core/datasets/file-reading';

import { findColumnIndexes, isFieldExpected } from '../files/layout/header';
import type { TargetField } from '../files/read-settings';
import type { StoredDataset } from '../stored-dataset';

/** Guesses the types of the file's columns `names`. */
type ColumnGuesser = (names: readonly string[], layout: TableLayout) => Promise<Field[]>;

/** The columns that go into a field of another name, because of a rename or an earlier file. */
function listRememberedChoices({ fields }: StoredDataset, columnNames: string[]): ColumnChoice[] {
  return findColumnIndexes(columnNames, fields).flatMap((columnIndex, fieldIndex): ColumnChoice[] => {
    const [name, field] = [columnNames[columnIndex], fields[fieldIndex]!];
    if (name === undefined || getFieldKey(name) === getFieldKey(field.name)) return [];
    return [{ action: 'map', column: { name, type: field.type }, field: field.name }];
  });
}

/** The absent field that `column` stands for: one of its type at its position, or the only such number or date. */
function findReplacedField(
  column: Field,
  {
    fields,
    absentFields,
    newColumns,
    columnNames,
  }: { fields: TargetField[]; absentFields: TargetField[]; newColumns: Field[]; columnNames: string[] },
): TargetField | undefined {
  const candidates = absentFields.filter(({ type }) => type === column.type);
  const columnIndexes = findColumnIndexes(columnNames, fields);
  const countMatchedBefore = (field: TargetField) =>
    columnIndexes.slice(0, fields.indexOf(field)).filter((index) => index !== -1).length;
  const position = columnIndexes.filter(
    (index) => index !== -1 && index < columnNames.indexOf(column.name),
  ).length;
  const isOnlyPair =
    candidates.length === 1 && newColumns.filter(({ type }) => type === column.type).length === 1;
  return candidates.find(
    (field) => countMatchedBefore(field) === position || (isOnlyPair && column.type !== 'text'),
  );
}

/**
 * What to do with each column that lacks its field's name. `preview` is the file as `dataset` reads it. A column
 * that was left out before, or whose field was deleted, stays out.
 */
export async function proposeColumnChoices(
  dataset: StoredDataset,
  { fields, ignoredColumns }: { fields: TargetField[]; ignoredColumns: string[] },
  { layout, skippedColumns, questions }: FilePreview,
  guessColumns: ColumnGuesser,
): Promise<ColumnChoice[]> {
  if (!layout) return [];
  const choices = listRememberedChoices(dataset, layout.columns);
  const unmatchedNames = skippedColumns.filter(
    (name) => !findField(fields, name) && !choices.some(({ column }) => column.name === name),
  );
  if (unmatchedNames.length === 0) return choices;

  const columns = await guessColumns(unmatchedNames, layout);
  const ignoredKeys = new Set(ignoredColumns.map(getFieldKey));
  const newColumns = columns.filter(({ name }) => !ignoredKeys.has(getFieldKey(name)));
  const columnIndexes = findColumnIndexes(layout.columns, fields);
  const isAbsenceNew = questions.some(({ option }) => option === 'missingFields');
  let absentFields = fields.filter(
    (field, index) =>
      isAbsenceNew && columnIndexes[index] === -1 && isFieldExpected(field, newColumns.length > 0),
  );
  let freeCount = MAX_FIELDS_PER_DATASET - listFields(dataset).length;

  for (const column of columns) {
    const isNew = newColumns.includes(column);
    const field = isNew
      ? findReplacedField(column, { fields, absentFields, newColumns, columnNames: layout.columns })
      : undefined;
    absentFields = absentFields.filter((other) => other !== field);
    if (field) choices.push({ action: 'map', column, field: field.name });
    else choices.push({ action: isNew && freeCount-- > 0 ? 'add' : 'skip', column });
  }
  return choices.slice(0, MAX_COLUMN_CHOICES);
}
