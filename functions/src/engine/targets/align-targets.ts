import type { Field } from '@core/datasets/fields';
import { findBudgetField } from '@core/metrics/budget-fields';
import { isBudgetTarget, type MetricTarget } from '@core/metrics/targets';
import { type Calendar, LAST_DAY } from '@core/time/calendar';
import { extent, index } from 'd3-array';

import { takeRows } from '../../datasets/segments/column-values';
import { concatenateColumns } from '../../datasets/segments/concatenate-columns';
import { buildColumn, type ParsedColumn } from '../build-column';
import { intersectAdmittedDays } from '../charts/date-scope';
import { listAllRows } from '../kernels/filter-rows';
import { recordPredecessor } from '../lineage';
import { getOrEncode } from '../memoize';
import { hasTimeOperand, type Predicate } from '../predicates';
import { intersectRanges, type Range } from '../ranges';
import {
  type Column,
  type DateColumn,
  getColumn,
  getColumnType,
  getRowCount,
  hasType,
  type Table,
} from '../table';
import { getDateProfile } from '../time/date-profile';
import { type Budget, type Budgets, getTargetKey } from './budget';
import { type AlignedBudget, recordOwnColumn } from './extended-table';
import { createFixedBudget } from './fixed-budget';
import { spreadBudget } from './spread-budget';

/** How a query uses targets. Its filters and the main date are aligned without being named here. */
export interface TargetUse {
  targets: MetricTarget[];
  dimensions: Field[];
  /** Any other field by which it selects or groups rows. */
  otherFields: Field[];
  /**
   * Set if it merges some values of a dimension, as Other does. A budget that lacks the dimension is then left out.
   * Otherwise it still gives the total, and the subtotals above that dimension.
   */
  mergesValues: boolean;
  /** It groups by hour. A budget has no time of day, so it is then left out, as under a filter on a time. */
  isByHour?: boolean;
}

interface AlignmentScope {
  mainDate: Field | null;
  calendar: Calendar;
  predicates: readonly Predicate[];
}

/** For each type, a value that no loaded row can have. Not the blank, which is a group of the actuals. */
const UNMATCHED_VALUES: Record<Column['type'], ParsedColumn> = {
  // Loaded text is trimmed.
  text: { type: 'text', values: [' '] },
  number: { type: 'number', values: [Number.MAX_VALUE] },
  date: { type: 'date', values: [LAST_DAY + 1_000] },
};

/** The fields whose columns `alignTargets` extends, each once. */
export function listAlignedFields(use: TargetUse, { mainDate, predicates }: AlignmentScope): Field[] {
  if (use.targets.length === 0) return [];
  const fields = [mainDate, ...predicates.map(({ field }) => field), ...use.dimensions, ...use.otherFields];
  return [...new Map(fields.filter((field) => field !== null).map((field) => [field.name, field])).values()];
}

/** A fixed target holds wherever the data or a filter reaches. */
function findFixedSpan(dates: DateColumn, filteredDays: Range[], { today }: Calendar): Range | null {
  const ranges = [getDateProfile(dates, { today })?.extent ?? [], filteredDays].flat();
  const [from, to] = extent(ranges.flatMap((range) => [range.from, range.to]).filter(Number.isFinite));
  return from === undefined ? null : { from, to };
}

function createSpreadColumn(aligned: AlignedBudget, field: Field, mainDate: Field | null): Column | null {
  const budgetField = findBudgetField(aligned.budget, field, mainDate);
  if (!budgetField) return null;
  if (field.name === mainDate?.name) return aligned.dates;
  return takeRows(getColumn(aligned.budget.table, budgetField), aligned.budgetRows);
}

function extendColumn(own: Column, field: Field, budgets: AlignedBudget[], mainDate: Field | null): Column {
  return getOrEncode('extended', [own, ...budgets.map(({ cells }) => cells)], () => {
    const parts = budgets.map(
      (aligned) =>
        createSpreadColumn(aligned, field, mainDate) ??
        takeRows(buildColumn(UNMATCHED_VALUES[own.type]), new Int32Array(aligned.cells.length)),
    );
    const column = { ...own, ...concatenateColumns(getColumnType(own), [own, ...parts]) };
    recordOwnColumn(column, own);
    recordPredecessor(column, own, getRowCount(own));
    return column;
  });
}

/** Extends `table`, which must hold the columns of `listAlignedFields`, by the rows of the query's targets. */
export function alignTargets(table: Table, budgets: Budgets, use: TargetUse, scope: AlignmentScope): Table {
  if (use.targets.length === 0) return table;
  const { mainDate, calendar, predicates } = scope;
  const fields = listAlignedFields(use, scope);
  const dateField = mainDate && hasType(mainDate, 'date') ? mainDate : null;
  const ownDates = dateField && getColumn(table, dateField);
  const filteredDays = dateField ? intersectAdmittedDays(predicates, dateField) : [];
  const filterNames = predicates.map(({ field }) => field.name);
  const dimensionNames = use.dimensions.map(({ name }) => name);
  const readsTimes =
    use.isByHour === true ||
    predicates.some((predicate) => predicate.field.hasTime && hasTimeOperand(predicate));

  function alignBudget(budget: Budget, offset: number): AlignedBudget {
    const findMatch = (field: Field) => findBudgetField(budget, field, mainDate);
    const columns = fields
      .flatMap((field) => (field.name === mainDate?.name ? [] : (findMatch(field) ?? [])))
      .map((field) => getColumn(budget.table, field));
    const mainDates =
      ownDates && budget.mainDate && hasType(budget.mainDate, 'date')
        ? { budget: getColumn(budget.table, budget.mainDate), actual: ownDates }
        : null;
    const spread = spreadBudget(budget, { columns, mainDates, calendar });
    const lackedFieldNames = fields.filter((field) => !findMatch(field)).map(({ name }) => name);
    const hasAll = (names: string[]) => !names.some((name) => lackedFieldNames.includes(name));
    const hasAllDimensions = hasAll(dimensionNames);
    const applies = !readsTimes && hasAll(filterNames) && (hasAllDimensions || !use.mergesValues);
    const rows = listAllRows(applies ? offset + spread.cells.length : offset).subarray(offset);
    return { ...spread, budget, offset, rows, lackedFieldNames, hasAllDimensions };
  }

  const alignedByKey = new Map<string, AlignedBudget>();
  let { rowCount } = table;
  for (const [key, target] of index(use.targets, getTargetKey)) {
    const budget = isBudgetTarget(target)
      ? budgets.get(key)
      : createFixedBudget(target, ownDates && findFixedSpan(ownDates, filteredDays, calendar), calendar);
    if (!budget) continue;
    const aligned = alignBudget(budget, rowCount);
    alignedByKey.set(key, aligned);
    rowCount += aligned.cells.length;
  }

  const alignedBudgets = [...alignedByKey.values()];
  const extendedColumns = fields.map(
    (field) => [field.name, extendColumn(getColumn(table, field), field, alignedBudgets, mainDate)] as const,
  );
  const extended = { ...table, rowCount, columns: new Map([...table.columns, ...extendedColumns]) };
  const extents = alignedBudgets.flatMap((aligned) => (aligned.extent ? [[aligned.extent]] : []));
  const extension = {
    ownTable: table,
    budgets: alignedByKey,
    missingFields: [...new Set([...dimensionNames, ...filterNames])].filter((name) =>
      alignedBudgets.some(({ lackedFieldNames }) => lackedFieldNames.includes(name)),
    ),
    isUnavailable: alignedByKey.size < use.targets.length,
    dates:
      dateField && extents.length > 0
        ? {
            column: getColumn(extended, dateField),
            coveredDays: extents.reduce(intersectRanges, filteredDays),
          }
        : null,
  };
  return { ...extended, extension };
}
