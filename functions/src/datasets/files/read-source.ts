import { DomainError, type ErrorParameters } from '@core/errors/domain-error';
import type { Field } from '@core/datasets/fields';
import { fsum } from 'd3-array';

import type { ParsedColumn } from '../../engine/build-column';
import { forEachDataRow } from './data-rows';
import { findColumnIndexes, type Header } from './header';
import type { ParsedRows } from './parsed-rows';
import { describeCell } from './questions';
import { type ReadOutcome, type ReadSettings, RowCollector } from './row-collector';
import { isFilled, type RowSource } from './row-source';

const MIN_SUMMED_ROW_COUNT = 2;
const SUM_TOLERANCE = 1e-9;

function endsWithItsSum(column: ParsedColumn): boolean {
  if (column.type !== 'number') return false;
  const lastValue = column.values.at(-1) ?? NaN;
  return Math.abs(fsum(column.values) - 2 * lastValue) < SUM_TOLERANCE * Math.abs(lastValue);
}

/** A last row whose texts and dates are all blank and in which a number is the sum of the column above it. */
function findUnlabeledTotal(
  rows: ParsedRows,
  fields: readonly Field[],
  rowNumber: number,
): ErrorParameters | undefined {
  const labels = rows.columns.filter(({ type }) => type !== 'number').map(({ values }) => values.at(-1));
  const isUnlabeled = labels.length > 0 && labels.every((label) => label === '' || Number.isNaN(label));
  if (!isUnlabeled || rows.rowCount <= MIN_SUMMED_ROW_COUNT) return undefined;
  const fieldIndex = rows.columns.findIndex(endsWithItsSum);
  const field = fields[fieldIndex];
  return field && describeCell(rowNumber, field.name, rows.columns[fieldIndex]?.values.at(-1) ?? '');
}

function removeLastRow(rows: ParsedRows): void {
  rows.rowCount -= 1;
  for (const column of rows.columns) column.values.pop();
}

/** Reads the table below `header` into the given fields, matching columns by name. */
export function readSource(source: RowSource, header: Header, settings: ReadSettings): ReadOutcome {
  const { fields, options = {} } = settings;
  const columnIndexes = findColumnIndexes(header, fields);
  const isColumnUsed = header.cells.map(isFilled);
  const collector = new RowCollector(settings);
  let lastRowNumber = header.rowNumber;

  const labeledTotal = forEachDataRow(source, header, options, ({ cells, rowNumber }) => {
    collector.addRow(
      columnIndexes.map((columnIndex) => cells[columnIndex]),
      rowNumber,
    );
    cells.forEach((cell, columnIndex) => (isColumnUsed[columnIndex] ||= isFilled(cell)));
    lastRowNumber = rowNumber;
  });

  const skippedColumns = header.names.filter(
    (_name, index) => isColumnUsed[index] && !columnIndexes.includes(index),
  );
  const { rows, questions } = collector.resolveRows({
    skippedColumns,
    impliesDecimalPoint: source.impliesDecimalPoint,
  });
  if (rows.rowCount === 0 && !labeledTotal) throw new DomainError('fileEmpty');

  const unlabeledTotal =
    options.totalsRow === 'keep' ? undefined : findUnlabeledTotal(rows, fields, lastRowNumber);
  if (unlabeledTotal) removeLastRow(rows);
  const total = labeledTotal ?? unlabeledTotal;
  if (total && !options.totalsRow)
    questions.unshift({ option: 'totalsRow', reason: 'totalsRowFound', parameters: total });

  const missingNames = fields
    .filter((_field, index) => columnIndexes[index] === -1)
    .map((field) => field.name);
  if (missingNames.length > 0 && !options.missingFields) {
    questions.unshift({
      option: 'missingFields',
      reason: 'columnMissing',
      parameters: { column: missingNames.join(', ') },
    });
  }
  return { rows, questions };
}
