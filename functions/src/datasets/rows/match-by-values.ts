import type { DatasetField } from '@core/datasets/fields';
import { sort } from 'd3-array';

import { createBlankColumn, listRowRange, takeRows } from '../segments/column-values';
import { NO_ROW } from '../segments/row-index';
import type { StoredDataset } from '../stored-dataset';
import { type IncomingRows, markMatchedRows, matchRows, type RowMatches } from './match-rows';

/** Adds to `matches` the pairs that its unmatched incoming rows have once `blankFields` are blank in them. */
async function matchWithBlanks(
  dataset: StoredDataset,
  incoming: IncomingRows,
  { fields, blankFields }: { fields: DatasetField[]; blankFields: DatasetField[] },
  matches: RowMatches,
): Promise<void> {
  const isMatched = markMatchedRows(matches, incoming.rowCount);
  const rows = listRowRange(0, incoming.rowCount).filter((row) => !isMatched[row]);
  if (rows.length === 0) return;
  const columns = dataset.fields.map((field, index) =>
    blankFields.includes(field)
      ? createBlankColumn(field.type, rows.length)
      : takeRows(incoming.columns[index]!, rows),
  );
  for (const [run, newPairs] of await matchRows(
    dataset,
    { rowCount: rows.length, columns },
    fields,
    matches,
  )) {
    const earlierPairs = matches.get(run);
    matches.set(
      run,
      newPairs.map((row, storedRow) => (row === NO_ROW ? (earlierPairs?.[storedRow] ?? NO_ROW) : rows[row]!)),
    );
  }
}

/**
 * Pairs rows that are equal in all their values. A field that was added later does not tell rows apart where
 * the input lacks it, or where the stored row was loaded before it.
 */
export async function matchByValues(dataset: StoredDataset, incoming: IncomingRows): Promise<RowMatches> {
  const fields = dataset.fields.filter(
    ({ addedAtVersion }, index) =>
      addedAtVersion === undefined || !incoming.absentFieldIndexes?.includes(index),
  );
  const matches = await matchRows(dataset, incoming, fields);
  for (const version of sort(
    new Set(fields.flatMap(({ addedAtVersion }) => addedAtVersion ?? [])),
  ).reverse()) {
    const blankFields = fields.filter(({ addedAtVersion = -1 }) => addedAtVersion >= version);
    if (blankFields.length < fields.length)
      await matchWithBlanks(dataset, incoming, { fields, blankFields }, matches);
  }
  return matches;
}
