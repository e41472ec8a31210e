import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { findField, getFieldKey } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import { askAboutCells, checkRowCount, type ReadColumn } from './columns/read-column';
import { RowCollector } from './columns/row-collector';
import { createNoMatchingColumnsError, findColumnIndexes, MAX_COLUMNS_PER_FILE } from './layout/header';
import type { ParsedRows } from './parsed-rows';
import { QuestionLog } from './questions';
import type { TargetField } from './read-settings';
import type { RawCell } from './sources/row-source';

interface JsonSettings {
  fields: readonly TargetField[];
  timeZone: string;
  /** The rows were typed or edited in the app, so a zone in a `datetime` field's name must not convert them again. */
  hasWorkspaceTimes?: boolean;
}

function toRawCell(value: unknown, rowNumber: number): RawCell {
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return String(value);
  if (value === null || value === undefined) return '';
  throw new DomainError('rowNotObject', { row: rowNumber });
}

function requireObjects(rows: unknown): object[] {
  if (!Array.isArray(rows))
    throw new DomainError('invalidInput', { detail: 'rows: expected an array of objects' });
  checkRowCount(rows.length);
  return rows.map((row: unknown, rowIndex) => {
    if (typeof row === 'object' && row !== null && !Array.isArray(row)) return row;
    throw new DomainError('rowNotObject', { row: rowIndex + 1 });
  });
}

/** For each key of any row, the index of its field, or -1. */
function mapKeysToFields(objects: object[], fields: readonly TargetField[]): Map<string, number> {
  const keys = new Set<string>();
  for (const object of objects) {
    for (const key of Object.keys(object)) keys.add(key);
    if (keys.size > MAX_COLUMNS_PER_FILE)
      throw new DomainError('fileTooManyColumns', { limit: MAX_FIELDS_PER_DATASET });
  }
  const names = [...keys].map(getFieldKey);
  const matchedNames = findColumnIndexes(names, fields).map((index) => names[index]);
  return new Map([...keys].map((key) => [key, matchedNames.indexOf(getFieldKey(key))]));
}

/** Reads `{fieldName: value}` objects. A missing key is blank; a key that is no field is skipped and reported. */
export function readJsonRows(
  jsonRows: unknown,
  { fields, timeZone, hasWorkspaceTimes }: JsonSettings,
  log: QuestionLog,
): { rows: ParsedRows; columns: ReadColumn[]; rowNumbers: number[] } {
  const objects = requireObjects(jsonRows);
  const fieldIndexes = mapKeysToFields(objects, fields);
  const skippedColumns = [...fieldIndexes]
    .filter(([, fieldIndex]) => fieldIndex === -1)
    .map(([key]) => key.slice(0, MAX_FIELD_NAME_LENGTH));
  if (fieldIndexes.size > 0 && skippedColumns.length === fieldIndexes.size)
    throw createNoMatchingColumnsError(fields);

  const keysByFieldIndex = new Map([...fieldIndexes].map(([key, fieldIndex]) => [fieldIndex, key]));
  const targets = fields.map((field, columnIndex) => ({
    field,
    columnIndex,
    title: hasWorkspaceTimes && field.type === 'datetime' ? '' : (keysByFieldIndex.get(columnIndex) ?? ''),
  }));
  const collector = new RowCollector(targets, { impliesDecimalPoint: true }, timeZone);
  objects.forEach((object, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const cells: RawCell[] = [];
    for (const [key, value] of Object.entries(object)) {
      const fieldIndex = fieldIndexes.get(key) ?? -1;
      if (fieldIndex === -1) continue;
      if (cells[fieldIndex] !== undefined) throw new DomainError('rowNotObject', { row: rowNumber });
      cells[fieldIndex] = toRawCell(value, rowNumber);
    }
    collector.addRow(cells, rowNumber);
  });

  const { rowNumbers } = collector;
  const columns = collector.resolveColumns(log);
  for (const column of columns) askAboutCells(column, rowNumbers, new Set(), log);
  const presentIndexes = new Set(fieldIndexes.values());
  const absentFieldIndexes = [...fields.keys()].filter((fieldIndex) => !presentIndexes.has(fieldIndex));
  const rows = {
    rowCount: objects.length,
    columns: columns.map(({ parsed }) => parsed),
    skippedColumns,
    absentFieldIndexes,
  };
  return { rows, columns, rowNumbers };
}

/** For callables that take rows and no options, whose refusal is therefore the cause alone. */
export function parseJsonRows(jsonRows: unknown, settings: JsonSettings): ParsedRows {
  const log = new QuestionLog({});
  // Unlike a file, a call means the field that has a name now.
  const fields = settings.fields.map((field) => ({
    ...field,
    aliases: field.aliases?.filter((alias) => !findField(settings.fields, alias)),
  }));
  const { rows } = readJsonRows(jsonRows, { ...settings, fields }, log);
  const [question] = log.openQuestions;
  if (question) throw new DomainError(question.reason, question.parameters);
  return rows;
}
