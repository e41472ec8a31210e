import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { findField, getFieldKey } from '@core/datasets/fields';
import type { TableLayout } from '@core/datasets/file-reading';
import { DomainError } from '@core/errors/domain-error';
import { removeZoneSuffix } from '@core/time/header-zone';
import { greatest } from 'd3-array';

import type { QuestionLog } from '../questions';
import type { TargetField } from '../read-settings';
import { formatRawCell, type RawRow, type RowSource } from '../sources/row-source';

export interface Header {
  kind: TableLayout['header'];
  /** Where the table starts: its header's first row or, without a header, its first data row. */
  rowNumber: number;
  /** The rows that hold the names. */
  rows: RawRow[];
  /** Each column's title in full; empty if it has none. */
  titles: string[];
  /** A valid, unique field name for each column. */
  names: string[];
}

/** Blank and skipped columns included. */
export const MAX_COLUMNS_PER_FILE = 16_384;

function truncateName(name: string, suffix: string): string {
  const prefix = name.slice(0, MAX_FIELD_NAME_LENGTH - suffix.length);
  return prefix.replace(/\p{Surrogate}$/u, '').trimEnd() + suffix;
}

export function toUniqueNames(titles: string[]): string[] {
  const useCounts = new Map<string, number>();
  return titles.map((title, index) => {
    const baseName = truncateName(title, '') || `Column ${index + 1}`;
    let name = baseName;
    while (useCounts.has(getFieldKey(name))) {
      const useCount = (useCounts.get(getFieldKey(baseName)) ?? 1) + 1;
      useCounts.set(getFieldKey(baseName), useCount);
      name = truncateName(baseName, ` ${useCount}`);
    }
    useCounts.set(getFieldKey(name), 1);
    return name;
  });
}

export function getTitles({ cells }: RawRow): string[] {
  if (cells.length > MAX_COLUMNS_PER_FILE) {
    throw new DomainError('fileTooManyColumns', { limit: MAX_FIELDS_PER_DATASET });
  }
  return cells.map((cell) =>
    formatRawCell(cell)
      .replace(/\s+/g, ' ')
      .slice(0, 4 * MAX_FIELD_NAME_LENGTH)
      .normalize('NFC'),
  );
}

/** A group name in the upper row extends to the right, up to the next one. */
export function joinTitles(upperRow: RawRow, lowerRow: RawRow): string[] {
  const [upperTitles, lowerTitles] = [getTitles(upperRow), getTitles(lowerRow)];
  let groupName = '';
  return Array.from({ length: Math.max(upperTitles.length, lowerTitles.length) }, (_value, index) => {
    const [upper = '', lower = ''] = [upperTitles[index], lowerTitles[index]];
    const isUngrouped = lower === '' || lower === upper;
    groupName = isUngrouped ? '' : upper || groupName;
    return isUngrouped ? upper : `${groupName} ${lower}`.trim();
  });
}

export function buildHeader(
  source: RowSource,
  kind: Header['kind'],
  firstRow: RawRow,
  secondRow?: RawRow,
): Header {
  let rows = [firstRow];
  let givenTitles = getTitles(firstRow);
  let columnCount = source.columnCount ?? 0;
  if (kind === 'none') {
    [rows, givenTitles] = [[], []];
    columnCount = Math.max(
      columnCount,
      ...[firstRow, ...source.leadingRows].map((row) => getTitles(row).length),
    );
  } else if (kind === 'two-rows' && secondRow) {
    [rows, givenTitles] = [[firstRow, secondRow], joinTitles(firstRow, secondRow)];
  }
  const length = Math.max(columnCount, givenTitles.length);
  const titles = Array.from({ length }, (_value, index) => givenTitles[index] ?? '');
  return {
    kind,
    rowNumber: firstRow.rowNumber,
    rows,
    titles,
    names: toUniqueNames(titles.map(removeZoneSuffix)),
  };
}

/** In each round, a field without a column takes the first free one of the names that the round lists for it. */
function assignColumns(
  keys: string[],
  fields: readonly TargetField[],
  rounds: ((field: TargetField) => string[])[],
): number[] {
  const indexes = fields.map(() => -1);
  for (const listNames of rounds) {
    fields.forEach((field, fieldIndex) => {
      if (indexes[fieldIndex] !== -1) return;
      const candidates = listNames(field).map((name) => keys.indexOf(getFieldKey(name)));
      indexes[fieldIndex] = candidates.find((index) => !indexes.includes(index)) ?? -1;
    });
  }
  return indexes;
}

/**
 * For each field, the index in `names` of its column, or -1. A rename must not change how an unchanged export loads,
 * so a field keeps the column that it was created from, even if another column or field has its new or former name.
 * Current names count instead if they match more fields, or all of them in order, as in a download of the dataset.
 */
export function findColumnIndexes(names: string[], fields: readonly TargetField[]): number[] {
  const keys = names.map(getFieldKey);
  const listAliases = ({ aliases = [] }: TargetField) => aliases;
  const listPassedNames = (field: TargetField) =>
    listAliases(field).filter((alias) => findField(fields, alias));
  const listFirstName = (field: TargetField) =>
    listAliases(field).filter((alias) => alias === field.id && !findField(fields, alias));
  const rounds = [listFirstName, ({ name }: TargetField) => [name], listAliases];
  const byCurrentNames = assignColumns(keys, fields, rounds);
  const isInFieldOrder = fields.every(({ name }, index) => getFieldKey(name) === keys[index]);
  if (isInFieldOrder || !fields.some((field) => listPassedNames(field).length > 0)) return byCurrentNames;
  const byFormerNames = assignColumns(keys, fields, [listPassedNames, ...rounds]);
  return greatest(
    [byFormerNames, byCurrentNames],
    (indexes) => indexes.filter((index) => index !== -1).length,
  )!;
}

/**
 * Whether a file that lacks `field` raises a question. Adding a field must stop no scheduled load, so one that was
 * added later counts only if it has values and an unknown column may be its renamed one.
 */
export function isFieldExpected(
  { addedAtVersion, hasValues = false }: TargetField,
  hasUnknownColumn: boolean,
): boolean {
  return addedAtVersion === undefined || (hasValues && hasUnknownColumn);
}

export function askAboutMissingFields(
  absentFields: readonly TargetField[],
  hasUnknownColumn: boolean,
  log: QuestionLog,
): void {
  const fields = absentFields.filter((field) => isFieldExpected(field, hasUnknownColumn));
  if (fields.length === 0) return;
  log.askQuestion({
    option: 'missingFields',
    reason: 'columnMissing',
    parameters: { column: fields.map(({ name }) => name).join(', ') },
    choices: ['blank'],
    subjects: fields.map(({ id, name }) => id ?? name),
    count: fields.length,
  });
}

export function createNoMatchingColumnsError(fields: readonly TargetField[]): DomainError {
  return new DomainError('noMatchingColumns', { fields: fields.map((field) => field.name).join(', ') });
}
