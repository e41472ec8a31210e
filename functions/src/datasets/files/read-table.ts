import { formatIsoDate } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import type { CellValue, Field } from '@core/datasets/fields';
import type { FilePreview } from '@core/datasets/file-reading';

import type { ParsedColumn } from '../../engine/build-column';
import { openFile } from './file-content';
import { guessFields } from './guess-fields';
import { createNoMatchingColumnsError, guessHeader, matchHeader } from './header';
import { parseJsonRows } from './json-rows';
import type { ParsedRows } from './parsed-rows';
import { requireNoQuestions } from './questions';
import { readSource } from './read-source';
import type { ReadSettings } from './row-collector';
import type { RowSource } from './row-source';

interface FileSettings extends ReadSettings {
  contentType?: string;
}

type PreviewSettings = Omit<FileSettings, 'fields'> & { fields?: readonly Field[] };
type NonEmptyList<T> = [T, ...T[]];

const SAMPLE_ROW_COUNT = 10;

function hasContent(source: RowSource): boolean {
  return source.leadingRows.length > 0;
}

function getSheetNames(sources: RowSource[]): string[] {
  return sources.filter(hasContent).flatMap((source) => source.sheet ?? []);
}

/** The sources with content; of a workbook, only `sheet` when it is given. */
function selectSources(sources: RowSource[], sheet: string | undefined): NonEmptyList<RowSource> {
  if (!sources.some(hasContent)) throw new DomainError('fileEmpty');
  const isSelected = (source: RowSource) =>
    !sheet || !source.sheet || source.sheet.toLowerCase() === sheet.toLowerCase();
  const [first, ...others] = sources.filter(hasContent).filter(isSelected);
  if (!first)
    throw new DomainError('sheetNotFound', { sheet: sheet ?? '', sheets: getSheetNames(sources).join(', ') });
  return [first, ...others];
}

/** The sources whose header names the most fields. */
function findMatchingTables(sources: RowSource[], fields: readonly Field[]) {
  const tables = sources.flatMap((source) => {
    const match = matchHeader(source.leadingRows, fields);
    return match ? [{ ...match, source, fields }] : [];
  });
  const maxMatchCount = Math.max(1, ...tables.map((table) => table.matchCount));
  const [first, ...others] = tables.filter((table) => table.matchCount === maxMatchCount);
  if (!first) throw createNoMatchingColumnsError(fields);
  return [first, ...others] as const;
}

/** Takes the first sheet that is more than a cover page. */
function guessTable(sources: NonEmptyList<RowSource>, { options = {} }: PreviewSettings) {
  const isTable = ({ leadingRows }: RowSource) =>
    leadingRows.filter((row) => row.cells.length > 1).length > 1;
  const source = sources.find(isTable) ?? sources[0];
  const header = guessHeader(source.leadingRows);
  return { source, header, fields: guessFields(source, header, options) };
}

function getCellValue(column: ParsedColumn, rowIndex: number): CellValue {
  const value = column.values[rowIndex] ?? '';
  if (value === '' || Number.isNaN(value)) return null;
  return column.type === 'date' ? formatIsoDate(Number(value)) : value;
}

/** Reads a CSV, TSV, XLSX or JSON file, gzipped or not. Anything ambiguous refuses the whole file. */
export async function readTable(bytes: Buffer, settings: FileSettings): Promise<ParsedRows> {
  const content = await openFile(bytes, settings.contentType);
  if (content.kind === 'json') return parseJsonRows(content.rows, { options: {}, ...settings });

  const tables = findMatchingTables(selectSources(content.sources, settings.options?.sheet), settings.fields);
  if (tables.length > 1) {
    throw new DomainError('sheetAmbiguous', {
      sheets: getSheetNames(tables.map((table) => table.source)).join(', '),
    });
  }
  const { rows, questions } = readSource(tables[0].source, tables[0].header, settings);
  requireNoQuestions(questions);
  return rows;
}

/** Shows what `readTable` would store and what it needs to be told. Without `fields`, they are guessed. */
export async function previewTable(bytes: Buffer, settings: PreviewSettings): Promise<FilePreview> {
  const content = await openFile(bytes, settings.contentType);
  if (content.kind === 'json') throw new DomainError('fileMalformed', { format: 'CSV' });

  const sources = selectSources(content.sources, settings.options?.sheet);
  const { source, header, fields } = settings.fields
    ? findMatchingTables(sources, settings.fields)[0]
    : guessTable(sources, settings);
  const { rows, questions } = readSource(source, header, { ...settings, fields });
  return {
    sheets: getSheetNames(content.sources),
    sheet: source.sheet,
    fields: [...fields],
    sampleRows: Array.from({ length: Math.min(rows.rowCount, SAMPLE_ROW_COUNT) }, (_value, rowIndex) =>
      rows.columns.map((column) => getCellValue(column, rowIndex)),
    ),
    rowCount: rows.rowCount,
    skippedColumns: rows.skippedColumns,
    // One answer settles an option for the whole file.
    questions: questions.filter(
      (question) => question === questions.find(({ option }) => option === question.option),
    ),
  };
}
