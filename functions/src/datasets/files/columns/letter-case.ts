import { greatest, groups, rollup } from 'd3-array';

import type { QuestionDraft, QuestionLog } from '../questions';
import { createsDataset, type ReadSettings } from '../read-settings';
import { CellList, describeCells, type ReadColumn } from './read-column';

const MAX_CATEGORY_SIZE = 2_000;
/** Up to this size a column is a category even if few of its values repeat. */
const SMALL_CATEGORY_SIZE = 50;

function foldCase(text: string): string {
  return text.toLowerCase();
}

function isCategory(distinctCount: number, rowCount: number): boolean {
  return distinctCount <= Math.max(SMALL_CATEGORY_SIZE, Math.min(MAX_CATEGORY_SIZE, rowCount / 2));
}

/** Maps each spelling to be replaced to the stored one, else the most frequent, else the one in mixed case. */
function chooseSpellings(
  values: string[],
  distinctTexts: Set<string>,
  storedLabels: readonly string[],
): Map<string, string> {
  const storedByKey = new Map(storedLabels.toReversed().map((label) => [foldCase(label), label]));
  const variantGroups = groups(distinctTexts, foldCase).filter(
    ([key, texts]) => texts.length > 1 || (storedByKey.get(key) ?? texts[0]) !== texts[0],
  );
  if (variantGroups.length === 0) return new Map();

  const counts = rollup(
    values,
    (group) => group.length,
    (value) => value,
  );
  const rankSpelling = (text: string) =>
    2 * (counts.get(text) ?? 0) + Number(text !== foldCase(text) && text !== text.toUpperCase());
  return new Map(
    variantGroups.flatMap(([key, texts]) => {
      const spelling = storedByKey.get(key) ?? greatest(texts, rankSpelling) ?? key;
      return texts.filter((text) => text !== spelling).map((text) => [text, spelling] as const);
    }),
  );
}

/** Asks whether `north` and `North` are one value of a category. A dataset with rows keeps them apart unless told. */
export async function resolveLetterCase(
  { field, parsed, distinctTexts }: ReadColumn,
  rowNumbers: number[],
  settings: ReadSettings,
  log: QuestionLog,
): Promise<void> {
  if (parsed.type !== 'text' || !distinctTexts || !isCategory(distinctTexts.size, rowNumbers.length)) return;
  const draft: QuestionDraft = {
    option: 'letterCase',
    reason: 'letterCaseDiffers',
    choices: ['merge', 'keep'],
    subjects: [field.id ?? field.name],
    defaultChoice: createsDataset(settings) || settings.isDatasetEmpty ? undefined : 'keep',
  };
  const storedLabels = log.findChoice(draft) === 'merge' ? await settings.loadStoredLabels?.(field.name) : [];
  const spellings = chooseSpellings(parsed.values, distinctTexts, storedLabels ?? []);
  if (spellings.size === 0) return;

  const cells = new CellList();
  parsed.values.forEach((value, rowIndex) => {
    if (spellings.has(value)) cells.addCell(rowIndex, value);
  });
  const [firstRowIndex] = cells.rowIndexes;
  if (firstRowIndex === undefined) return;
  const description = describeCells(field.name, cells, rowNumbers);
  const parameters = {
    ...description.parameters,
    spelling: spellings.get(parsed.values[firstRowIndex] ?? '') ?? '',
  };
  if (log.askQuestion({ ...draft, ...description, parameters }) === 'merge') {
    parsed.values = parsed.values.map((value) => spellings.get(value) ?? value);
  }
}
