import { toEpochDay } from '@core/time/calendar';
import { groups } from 'd3-array';

import { checkRowCount, type ReadColumn, selectRows } from '../columns/read-column';
import type { TargetField } from '../read-settings';
import type { PeriodPlan } from './period-columns';

interface NumberedColumns {
  columns: ReadColumn[];
  rowNumbers: number[];
}

/** The fields under which the table is read before its period columns become rows. */
export function listWideFields(
  fields: readonly TargetField[],
  { dateField, columns }: PeriodPlan,
): TargetField[] {
  return [
    ...fields.filter(
      (field) => field !== dateField && !columns.some(({ valueField }) => valueField === field),
    ),
    ...columns.map(({ name }): TargetField => ({ name, type: 'number' })),
  ];
}

/** Makes a row for each period in which a row of `wideColumns` has a value. */
export function unpivotColumns(
  { columns: wideColumns, rowNumbers }: NumberedColumns,
  fields: readonly TargetField[],
  plan: PeriodPlan,
): NumberedColumns {
  const columnsByName = new Map(wideColumns.map((column) => [column.field.name, column]));
  const getNumber = (name: string | undefined, rowIndex: number) =>
    Number(columnsByName.get(name ?? '')?.parsed.values[rowIndex] ?? NaN);
  const periods = groups(plan.columns, (column) =>
    'firstDay' in column ? column.firstDay : `${column.yearOffset}-${column.month}`,
  ).map(([, columns]) => columns);

  const rows: { rowIndex: number; columns: PeriodPlan['columns'] }[] = [];
  rowNumbers.forEach((_rowNumber, rowIndex) => {
    for (const columns of periods) {
      if (columns.some(({ name }) => !Number.isNaN(getNumber(name, rowIndex))))
        rows.push({ rowIndex, columns });
    }
    if (rowIndex % 1_000 === 0) checkRowCount(rows.length);
  });

  function getFirstDay({ rowIndex, columns: [column] }: (typeof rows)[number]): number {
    if (!column || 'firstDay' in column) return column?.firstDay ?? NaN;
    const year = typeof plan.year === 'number' ? plan.year : getNumber(plan.year.name, rowIndex);
    return year >= 1000 && year < 9999 ? toEpochDay(year + column.yearOffset, column.month, 1) : NaN;
  }

  const rowIndexes = rows.map(({ rowIndex }) => rowIndex);
  const longColumns = fields.map((field): ReadColumn => {
    const wideColumn = columnsByName.get(field.name);
    if (wideColumn) return selectRows(wideColumn, rowIndexes);
    if (field === plan.dateField) return { field, parsed: { type: 'date', values: rows.map(getFirstDay) } };
    const findName = (columns: PeriodPlan['columns']) =>
      columns.find(({ valueField }) => valueField === field)?.name;
    const values = rows.map(({ rowIndex, columns }) => getNumber(findName(columns), rowIndex));
    return {
      field,
      parsed: { type: 'number', values },
      unit: columnsByName.get(findName(plan.columns) ?? '')?.unit,
    };
  });
  return { columns: longColumns, rowNumbers: rowIndexes.map((rowIndex) => rowNumbers[rowIndex] ?? 0) };
}
