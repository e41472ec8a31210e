import { DomainError } from '@core/errors/domain-error';
import { getFieldKey } from '@core/datasets/fields';
import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '@core/common/limits';

import { createNoMatchingColumnsError, MAX_COLUMNS_PER_FILE } from './header';
import type { ParsedRows } from './parsed-rows';
import { requireNoQuestions } from './questions';
import { type ReadSettings, RowCollector } from './row-collector';
import type { RawCell } from './row-source';

function toRawCell(value: unknown, rowNumber: number): RawCell {
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return String(value);
  if (value === null || value === undefined) return '';
  throw new DomainError('rowNotObject', { row: rowNumber });
}

/** Reads `{fieldName: value}` objects. A missing key is blank; a key that is no field is skipped and reported. */
export function parseJsonRows(rows: unknown, settings: ReadSettings): ParsedRows {
  if (!Array.isArray(rows))
    throw new DomainError('invalidInput', { detail: 'rows: expected an array of objects' });
  const fieldKeys = settings.fields.map((field) => getFieldKey(field.name));
  const fieldIndexes = new Map<string, number>();
  const collector = new RowCollector(settings);

  function addKey(key: string): number {
    if (fieldIndexes.size === MAX_COLUMNS_PER_FILE) {
      throw new DomainError('fileTooManyColumns', { limit: MAX_FIELDS_PER_DATASET });
    }
    const fieldIndex = fieldKeys.indexOf(getFieldKey(key));
    fieldIndexes.set(key, fieldIndex);
    return fieldIndex;
  }

  rows.forEach((row: unknown, rowIndex) => {
    const rowNumber = rowIndex + 1;
    if (typeof row !== 'object' || row === null || Array.isArray(row)) {
      throw new DomainError('rowNotObject', { row: rowNumber });
    }
    const cells: RawCell[] = [];
    for (const [key, value] of Object.entries(row)) {
      const fieldIndex = fieldIndexes.get(key) ?? addKey(key);
      if (fieldIndex === -1) continue;
      if (cells[fieldIndex] !== undefined) throw new DomainError('rowNotObject', { row: rowNumber });
      cells[fieldIndex] = toRawCell(value, rowNumber);
    }
    collector.addRow(cells, rowNumber);
  });

  const skippedColumns = [...fieldIndexes]
    .filter(([, fieldIndex]) => fieldIndex === -1)
    .map(([key]) => key.slice(0, MAX_FIELD_NAME_LENGTH));
  if (fieldIndexes.size > 0 && skippedColumns.length === fieldIndexes.size) {
    throw createNoMatchingColumnsError(settings.fields);
  }

  const outcome = collector.resolveRows({ skippedColumns, impliesDecimalPoint: true });
  const matchedIndexes = new Set(fieldIndexes.values());
  const missingNames = settings.fields
    .filter((_field, index) => !matchedIndexes.has(index))
    .map(({ name }) => name);
  if (missingNames.length > 0 && skippedColumns.length > 0 && !settings.options?.missingFields) {
    outcome.questions.unshift({
      option: 'missingFields',
      reason: 'columnMissing',
      parameters: { column: missingNames.join(', ') },
    });
  }
  const [question] = outcome.questions;
  // A caller that takes no options gets the cause alone.
  if (question && !settings.options) throw new DomainError(question.reason, question.parameters);
  requireNoQuestions(outcome.questions);
  return outcome.rows;
}
