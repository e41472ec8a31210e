import type { ImportPreview } from '@core/api/uploads';
import type { ColumnChoice } from '@core/datasets/column-choices';
import { findField } from '@core/datasets/fields';
import type { TableLayout } from '@core/datasets/file-reading';

import { planColumnChoices } from '../fields/column-choices';
import type { ReadSettings } from '../files/read-settings';
import { inspectTable } from '../files/read-table';
import { loadReadSettings } from '../loads/commit-file';
import { previewLoad } from '../loads/preview-load';
import { applyDatasetChanges, type StoredDataset } from '../stored-dataset';
import { proposeColumnChoices } from './propose-columns';

/** Without `givenChoices`, the file is read as the loader would read it, and nothing is proposed. */
export async function inspectForDataset(
  bytes: Buffer,
  stored: StoredDataset,
  settings: ReadSettings,
  givenChoices: ColumnChoice[] | null | undefined,
): Promise<ImportPreview> {
  let dataset = stored;
  const storedSettings = await loadReadSettings(stored);
  let { preview, rows } = await inspectTable(bytes, { ...settings, ...storedSettings });

  async function guessColumns(names: readonly string[], { headerRow, header, columns }: TableLayout) {
    const skipColumns = columns.filter((name) => !names.includes(name));
    const encoding = preview.settledQuestions.find(({ option }) => option === 'encoding')?.choice;
    const location = { encoding, sheet: preview.sheet ?? undefined, headerRow, header };
    const options = { ...location, ...settings.options, skipColumns, periodColumns: 'keep' as const };
    return (await inspectTable(bytes, { ...settings, options })).preview.fields.filter(({ name }) =>
      names.includes(name),
    );
  }

  const proposals = givenChoices
    ? await proposeColumnChoices(stored, storedSettings, preview, guessColumns)
    : [];
  const skippedColumns = (settings.options?.skipColumns ?? []).map((name) => ({ name }));
  const columnChoices = proposals
    .filter(({ column }) => !findField(skippedColumns, column.name))
    .map((proposal) => givenChoices?.find(({ column }) => column.name === proposal.column.name) ?? proposal);

  const isReadAlready = (choice: ColumnChoice) =>
    proposals.includes(choice) &&
    preview.skippedColumns.includes(choice.column.name) === (choice.action === 'skip');
  if (!columnChoices.every(isReadAlready)) {
    dataset = applyDatasetChanges(stored, planColumnChoices(stored, columnChoices));
    ({ preview, rows } = await inspectTable(bytes, { ...settings, ...(await loadReadSettings(dataset)) }));
  }
  return { ...preview, columnChoices, load: rows?.rowCount ? await previewLoad(dataset, rows) : null };
}
