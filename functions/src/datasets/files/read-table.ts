import type { Field } from '@core/datasets/fields';
import type { Answer, FilePreview } from '@core/datasets/file-reading';
import { DomainError } from '@core/errors/domain-error';

import { resolveLetterCase } from './columns/letter-case';
import { createEmptyPreview, createPreview } from './file-preview';
import { readJsonRows } from './json-rows';
import { askAboutMissingFields } from './layout/header';
import { getSheetNames, locateTable } from './layout/locate-table';
import type { ParsedRows } from './parsed-rows';
import { QuestionLog } from './questions';
import type { ReadSettings, TargetField } from './read-settings';
import { readSource } from './read-source';
import { openFile } from './sources/file-content';

type LoadSettings = ReadSettings & Required<Pick<ReadSettings, 'fields'>>;

export interface FileRows extends ParsedRows {
  /** The fields that were given, with the formats that the file shows. */
  fields: readonly Field[];
  /** The answers that the dataset should remember. */
  answers: Answer[];
}

async function readJsonFile(jsonRows: unknown, settings: LoadSettings, log: QuestionLog) {
  const { fields } = settings;
  const { rows, columns, rowNumbers } = readJsonRows(jsonRows, settings, log);
  // Programs omit keys whose values are null. Beside an unknown key, though, an absent one has been renamed,
  // and in a replacement it would erase a whole field.
  const hasUnknownKey = rows.skippedColumns.length > 0;
  const missingFields: TargetField[] = [];
  for (const index of rows.absentFieldIndexes ?? [])
    if (hasUnknownKey || (await settings.replacesValues?.(index))) missingFields.push(fields[index]!);
  askAboutMissingFields(missingFields, hasUnknownKey, log);
  for (const column of columns) await resolveLetterCase(column, rowNumbers, settings, log);
  return { rows, fields };
}

/** Reads delimited text, a workbook or JSON, gzipped or not. An open question refuses the whole file. */
export async function readTable(bytes: Buffer, settings: LoadSettings): Promise<FileRows> {
  const log = new QuestionLog(settings);
  const content = (await openFile(bytes, settings.contentType ?? '', log)) ?? { sources: [] };
  log.requireAnswers();
  const { rows, fields } =
    'jsonRows' in content
      ? await readJsonFile(content.jsonRows, settings, log)
      : await readSource(locateTable(content, settings, log), settings, log);
  log.requireAnswers();
  return { ...rows, fields, answers: log.lastingAnswers };
}

/** Shows what `readTable` would store and what it needs to be told. `rows` is null while a question is open. */
export async function inspectTable(
  bytes: Buffer,
  settings: ReadSettings,
): Promise<{ preview: FilePreview; rows: ParsedRows | null }> {
  const log = new QuestionLog(settings);
  const content = await openFile(bytes, settings.contentType ?? '', log);
  if (!content) return { preview: createEmptyPreview(log), rows: null };
  if ('jsonRows' in content) throw new DomainError('fileMalformed', { format: 'CSV' });

  const table = locateTable(content, settings, log);
  const reading = await readSource(table, settings, log);
  const preview = { ...createPreview(table, reading, log), sheets: getSheetNames(content.sources) };
  return { preview, rows: preview.questions.length === 0 ? reading.rows : null };
}
