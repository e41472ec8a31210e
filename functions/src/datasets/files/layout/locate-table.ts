import { DomainError } from '@core/errors/domain-error';
import { greatest } from 'd3-array';

import { findMonth } from '../cells/period-text';
import { excerptRow, type QuestionLog } from '../questions';
import { createsDataset, type ReadSettings, type TargetField } from '../read-settings';
import { countFilledCells, type RawRow, type RowSource, type SourceList } from '../sources/row-source';
import { forEachDataRow, type Table } from './data-rows';
import { guessHeader, guessHeaderAt } from './guess-header';
import { buildHeader, createNoMatchingColumnsError, findColumnIndexes, type Header } from './header';

type Location = Pick<Table, 'source' | 'header'>;
type NonEmptyList<Item> = [Item, ...Item[]];

/** A header of two rows, and a row of data. */
const HEADER_CONTEXT_ROW_COUNT = 3;

function hasContent(source: RowSource): boolean {
  return source.leadingRows.length > 0;
}

export function getSheetNames(sources: RowSource[]): string[] {
  return sources.filter(hasContent).flatMap((source) => source.sheet ?? []);
}

/** The sources with content, the active sheet first; of a workbook, only `sheet` when it is given. */
function selectSources(
  { sources, hiddenSources = [], activeSheet }: SourceList,
  sheet: string | undefined,
): NonEmptyList<RowSource> {
  const isRequested = (source: RowSource) =>
    !source.sheet || source.sheet.toLowerCase() === sheet?.toLowerCase();
  const [first, ...others] = (sheet ? [...sources, ...hiddenSources].filter(isRequested) : sources)
    .filter(hasContent)
    .sort((left, right) => Number(right.sheet === activeSheet) - Number(left.sheet === activeSheet));
  if (first) return [first, ...others];
  if (!sheet || !sources.some(hasContent)) throw new DomainError('fileEmpty');
  throw new DomainError('sheetNotFound', { sheet, sheets: getSheetNames(sources).join(', ') });
}

/** The header that the options `headerRow` and `header` describe; undefined if its row is blank. */
function readChosenHeader(
  source: RowSource,
  rowNumber: number,
  kind: Header['kind'] | undefined,
): Header | undefined {
  const rows: RawRow[] = [];
  const collectRow = (row: RawRow) => {
    if (row.rowNumber >= rowNumber && rows.length < HEADER_CONTEXT_ROW_COUNT) rows.push(row);
  };
  const isAmongLeadingRows = rowNumber <= (source.leadingRows.at(-HEADER_CONTEXT_ROW_COUNT)?.rowNumber ?? 0);
  if (isAmongLeadingRows) source.leadingRows.forEach(collectRow);
  else source.forEachRow(collectRow);

  const [firstRow, ...otherRows] = rows;
  if (firstRow?.rowNumber !== rowNumber) return undefined;
  return kind
    ? buildHeader(source, kind, firstRow, otherRows[0])
    : guessHeaderAt(source, [firstRow, ...otherRows]);
}

/** The headers that the options allow, the likeliest first. */
function* listHeaders(source: RowSource, settings: ReadSettings): Generator<Header | undefined, void> {
  const { headerRow, header: kind } = settings.options ?? {};
  if (typeof headerRow === 'number' || kind) {
    const rowNumber = typeof headerRow === 'number' ? headerRow : guessHeader(source).rowNumber;
    for (const possibleKind of kind ? [kind] : ([undefined, 'one-row', 'two-rows'] as const)) {
      yield readChosenHeader(source, rowNumber, possibleKind);
    }
    return;
  }
  const { leadingRows } = source;
  yield guessHeader(source);
  for (const row of leadingRows) yield buildHeader(source, 'one-row', row);
  for (const [index, row] of leadingRows.entries())
    yield buildHeader(source, 'two-rows', row, leadingRows[index + 1]);
}

export function countMatches(header: Header, fields: readonly TargetField[]): number {
  const columnIndexes = findColumnIndexes(header.names, fields).filter((index) => index !== -1);
  // A row of data with a blank cell would otherwise match a field named "Column 3".
  const namesField = header.kind === 'none' || columnIndexes.some((index) => header.titles[index]);
  return namesField ? columnIndexes.length : 0;
}

/** The first header of `source` that names the most fields. */
function matchHeader(source: RowSource, fields: readonly TargetField[], settings: ReadSettings) {
  let best: (Location & { matchCount: number }) | undefined;
  for (const header of listHeaders(source, settings)) {
    const matchCount = header ? countMatches(header, fields) : 0;
    if (header && matchCount > (best?.matchCount ?? -1)) best = { source, header, matchCount };
    if (matchCount === fields.length) break;
  }
  const { headerRow, header: kind } = settings.options ?? {};
  if (!best || best.matchCount > fields.length / 2 || headerRow || kind) return best;

  // A stacked table can start below the leading rows, where it takes a pass over the file to find.
  const laterMatches = forEachDataRow({ ...best, isJoined: false }, () => undefined).map(
    ({ headerRow: row }) => {
      const header = buildHeader(source, 'one-row', row);
      return { source, header, matchCount: countMatches(header, fields) };
    },
  );
  return greatest([best, ...laterMatches], (match) => match.matchCount);
}

/** Takes the first sheet that is more than a cover page. */
function guessLocation(sources: NonEmptyList<RowSource>, settings: ReadSettings): Location {
  const isTable = ({ leadingRows }: RowSource) =>
    leadingRows.filter((row) => countFilledCells(row) > 1).length > 1;
  const source = sources.find(isTable) ?? sources[0];
  const [header] = listHeaders(source, settings);
  if (!header) throw new DomainError('headerRowBlank', { row: settings.options?.headerRow ?? 1 });
  return { source, header };
}

/** "Week 52" and "March" are not the sheets that the next file is about. */
function namesPeriod(sheet: string): boolean {
  return (
    /\d/.test(sheet) ||
    sheet
      .toLowerCase()
      .split(/\P{L}+/u)
      .some((word) => findMonth(word) > 0)
  );
}

function matchLocation(
  sourceList: SourceList,
  fields: readonly TargetField[],
  settings: ReadSettings,
  log: QuestionLog,
): Location | undefined {
  const findBestMatches = (sheet: string | undefined) => {
    const matches = selectSources(sourceList, sheet).flatMap(
      (source) => matchHeader(source, fields, settings) ?? [],
    );
    const maxMatchCount = Math.max(1, ...matches.map(({ matchCount }) => matchCount));
    return matches.filter(({ matchCount }) => matchCount === maxMatchCount);
  };
  const { sheet } = log.options;
  const matches = findBestMatches(sheet);
  const rivals = sheet && sourceList.sources.length > 1 ? findBestMatches(undefined) : matches;
  const sheets = getSheetNames(
    sourceList.sources.filter((source) => rivals.some((rival) => rival.source === source)),
  );
  const likeliestSheet = matches[0]?.source.sheet ?? '';
  if (sheets.length < 2 || !sheets.includes(likeliestSheet)) return matches[0];

  const chosenSheet = log.askQuestion({
    option: 'sheet',
    reason: 'sheetAmbiguous',
    parameters: { sheets: sheets.join(', ') },
    count: sheets.length,
    choices: sheets,
    subjects: sheets,
    defaultChoice: sheet || createsDataset(settings) ? likeliestSheet : undefined,
    storeChoice: (name) => (namesPeriod(name) ? undefined : name),
  });
  return matches.find(({ source }) => source.sheet === chosenSheet) ?? matches[0];
}

/** Columns without names go to the fields in order. */
export function nameByPosition(header: Header, fields: readonly TargetField[]): Header {
  return { ...header, names: header.names.map((name, index) => fields[index]?.name ?? name) };
}

function askAboutMissingHeader({ source, header }: Location, log: QuestionLog): void {
  log.askQuestion({
    option: 'header',
    reason: 'headerMissing',
    parameters: { row: header.rowNumber },
    rows: source.leadingRows.filter(({ rowNumber }) => rowNumber === header.rowNumber).map(excerptRow),
    choices: ['none', 'one-row'],
    subjects: [String(header.names.length)],
  });
}

/** Finds the sheet and the header: by the options, by the names of `settings.fields`, or else by shape. */
export function locateTable(sourceList: SourceList, settings: ReadSettings, log: QuestionLog): Table {
  const { fields } = settings;
  const match = fields && matchLocation(sourceList, fields, settings, log);
  const { source, header } = match ?? guessLocation(selectSources(sourceList, log.options.sheet), settings);
  if (header.kind === 'none') askAboutMissingHeader({ source, header }, log);
  else if (fields && !match) throw createNoMatchingColumnsError(fields);
  return {
    source,
    header: fields && !match ? nameByPosition(header, fields) : header,
    isJoined: log.options.headerRow === 'all',
  };
}
