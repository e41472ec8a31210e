import { count, greatest, min } from 'd3-array';

import { PERCENT_UNIT } from '../cells/units';
import { type ColumnContext, resolveConvention } from './conventions';
import { type CellProblem, describeCells, mergeCellLists, type ReadColumn } from './read-column';
import type { ValueColumnReader } from './value-column-reader';

const INVALID_REASONS = { number: 'numberInvalid', date: 'dateInvalid' } as const;

/** Where only credits or only debits are marked, the plain amounts are the other kind, and stay positive. */
function listCreditSigns({ cellsByEntry }: ValueColumnReader, values: number[]): ('positive' | 'negative')[] {
  const [cells] = cellsByEntry.values();
  const markedRowIndexes = new Set(cells?.rowIndexes);
  const plainValues = values.filter((value, rowIndex) => value && !markedRowIndexes.has(rowIndex));
  if (cellsByEntry.size > 1 || (min(plainValues) ?? 0) <= 0) return ['positive', 'negative'];
  return cellsByEntry.has('credit') ? ['negative'] : ['positive'];
}

/** A bank's credit is its customer's income, but a ledger's credit is negative. */
function applyCreditSign(
  reader: ValueColumnReader,
  values: number[],
  { log, rowNumbers }: ColumnContext,
): void {
  const { field, cellsByEntry } = reader;
  if (cellsByEntry.size === 0) return;
  const creditSign = log.askQuestion({
    option: 'creditSign',
    reason: 'signAmbiguous',
    ...describeCells(field.name, mergeCellLists([...cellsByEntry.values()]), rowNumbers),
    choices: listCreditSigns(reader, values),
  });
  for (const rowIndex of cellsByEntry.get(creditSign === 'negative' ? 'credit' : 'debit')?.rowIndexes ?? []) {
    values[rowIndex] = 0 - (values[rowIndex] ?? NaN);
  }
}

/** Turns what a reader collected into values, asking where the spelling leaves them open. */
export function resolveValueColumn(reader: ValueColumnReader, context: ColumnContext): ReadColumn {
  const { field, type, invalidCells, cellsByUnit } = reader;
  const { values, contradictingCells } = resolveConvention(reader, context);
  applyCreditSign(reader, values, context);

  const currencies = [...cellsByUnit].filter(([unit]) => unit !== PERCENT_UNIT);
  const [mainCurrency] = greatest(currencies, ([, cells]) => cells.rowIndexes.length) ?? [];
  const currencyProblems = currencies
    .filter(([currency]) => currency !== mainCurrency)
    .map(([currency, cells]): CellProblem => ({
      option: 'invalidValues',
      reason: 'currencyMixed',
      parameters: { currency: mainCurrency ?? '' },
      choices: ['blank', 'keep'],
      cells,
      cause: currency,
    }));
  const percentCount = cellsByUnit.get(PERCENT_UNIT)?.rowIndexes.length ?? 0;

  return {
    field,
    parsed: { type: field.type === 'datetime' ? field.type : type, values },
    // Statements put the currency sign on their first and last rows only.
    unit: percentCount > 0 && percentCount > count(values) / 2 ? PERCENT_UNIT : mainCurrency,
    invalidTexts: invalidCells.texts,
    problems: [
      {
        option: 'invalidValues',
        reason: INVALID_REASONS[type],
        choices: ['blank'],
        cells: mergeCellLists([invalidCells, ...contradictingCells]),
      },
      ...currencyProblems,
    ],
  };
}
