import { getKeyFields, getStoredMainDate } from '@core/datasets/datasets';
import type { LoadMode, LoadPreview, OverlapChoice } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';
import { formatIsoDate } from '@core/time/calendar';

import type { ParsedRows } from '../files/parsed-rows';
import { applyProposedKey } from '../rows/dataset-key';
import { type IncomingRows, selectColumns } from '../rows/match-rows';
import { computeStatistics } from '../segments/column-statistics';
import type { StoredDataset } from '../stored-dataset';
import { compareWithStoredRows, type LoadInput, planLoad, prepareInput } from './plan-load';
import { countChanges } from './row-change';
import { checkDatasetRowCount } from './size-limits';

function findDateRange(dataset: StoredDataset, incoming: IncomingRows): LoadPreview['dateRange'] {
  const dateField = getStoredMainDate(dataset);
  if (!dateField) return null;
  const { min, max } = computeStatistics(selectColumns(dataset, incoming, [dateField])[0]!);
  return min === null ? null : { from: formatIsoDate(Number(min)), to: formatIsoDate(Number(max)) };
}

async function predictOutcome(
  dataset: StoredDataset,
  input: LoadInput,
  mode: LoadMode,
  overlap?: OverlapChoice,
) {
  try {
    const counts = countChanges(
      dataset,
      input.incoming,
      await planLoad(dataset, mode, { ...input, overlap }),
    );
    checkDatasetRowCount(dataset, dataset.rowCount + counts.addedRowCount - counts.removedRowCount);
    return counts;
  } catch (error) {
    if (error instanceof DomainError) return { error: error.serialize() };
    throw error;
  }
}

/** Plans a load of `rows` in every mode, so that the person can compare them before choosing. */
export async function previewLoad(dataset: StoredDataset, rows: ParsedRows): Promise<LoadPreview> {
  const input = prepareInput(dataset.fields, rows);
  const { incoming } = input;
  const keyed = await applyProposedKey(dataset, incoming);
  const plainAppend = await predictOutcome(dataset, input, 'append');
  const isAppendRefused = 'error' in plainAppend && plainAppend.error.reason === 'loadOverlaps';
  const comparison = countChanges(keyed, incoming, await compareWithStoredRows(keyed, input));
  return {
    comparison,
    keyFieldNames: getKeyFields(keyed).map((field) => field.name),
    isKeyProposed: keyed !== dataset,
    dateRange: findDateRange(dataset, incoming),
    hasOverlap: isAppendRefused || comparison.changedRowCount > 0,
    outcomes: {
      append: await predictOutcome(dataset, input, 'append', 'keep'),
      'append-new': await predictOutcome(dataset, input, 'append', 'skip'),
      upsert: await predictOutcome(keyed, input, 'upsert'),
      'replace-dates': await predictOutcome(dataset, input, 'replace-dates'),
      replace: await predictOutcome(dataset, input, 'replace'),
    },
  };
}
