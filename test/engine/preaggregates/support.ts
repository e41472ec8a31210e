import { recordPredecessor } from '@server/engine/lineage';

import { createTable } from '../support/run-widget';

/** The table of `rows` as a load gives it whose first `sharedRowCount` rows are those of the table `previous`. */
export function createNextVersion(previous, rows, sharedRowCount) {
  const table = createTable(Object.fromEntries(previous.fields.map(({ name, type }) => [name, type])), rows);
  for (const [name, column] of table.columns)
    recordPredecessor(column, previous.columns.get(name), sharedRowCount);
  return table;
}
