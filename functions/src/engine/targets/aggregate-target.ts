import { Adder, group as groupBy } from 'd3-array';

import { takeRows } from '../../datasets/segments/column-values';
import type { Aggregate } from '../aggregate';
import type { GroupedRows } from '../aggregations/aggregate-function';
import { roundToPlaces } from '../decimals';
import { evaluateExpression } from '../formulas/expression';
import { removeResidue } from '../formulas/operations';
import { createVector, type Vector } from '../formulas/vectors';
import type { ScanCache } from '../memoize';
import { isAdditiveTerm } from '../metrics/metric';
import {
  aggregateTerm,
  applyCondition,
  getTermPlaces,
  listTermFields,
  type RowTerm,
  type TargetTerm,
} from '../metrics/terms';
import { selectRows } from '../selection';
import { getColumn, type Grouping, type Table } from '../table';
import { getTargetKey } from './budget';
import { type CellShare, isWholePeriod, listCellShares, mergeCellShares } from './cell-shares';
import type { AlignedBudget } from './extended-table';

interface GroupedBudget {
  aligned: AlignedBudget;
  shares: readonly CellShare[];
  groupCount: number;
  scans: ScanCache;
  /** The value of a group without a target. */
  blankValue: number;
}

function computeTerm(table: Table, grouping: Grouping, term: RowTerm, scans: ScanCache): Float64Array {
  return aggregateTerm({ table, selection: selectRows(table, [], scans), grouping }, term).computeValues();
}

/** A sum or count: whole periods add up exactly, and part of a period gets its share of the days. */
function prorateTerm({ aligned, shares, groupCount, scans }: GroupedBudget, term: RowTerm): Vector {
  const { budget, byCell, periodLengths } = aligned;
  const cellValues = computeTerm(budget.table, byCell, term, scans);
  const places = getTermPlaces(budget.table, term);
  const wholeSums = new Array<Adder | undefined>(groupCount);
  const partSums = new Float64Array(groupCount);
  for (const share of shares) {
    const value = cellValues[share.cell]!;
    if (Number.isNaN(value)) continue;
    const wholeSum = (wholeSums[share.group] ??= new Adder());
    if (isWholePeriod(aligned, share)) wholeSum.add(value);
    else partSums[share.group]! += (value * share.dayCount) / periodLengths[share.cell]!;
  }
  const values = partSums.map(
    (partSum, group) => roundToPlaces(wholeSums[group]?.valueOf() ?? NaN, places) + partSum,
  );
  return createVector(values, partSums.some((partSum) => partSum !== 0) ? Infinity : places);
}

/** A rate, extreme or balance is a level: it reads each budget row whose period touches the group, once. */
function computeLevelTerm({ aligned, shares, groupCount, scans }: GroupedBudget, term: RowTerm): Vector {
  const { budget, byCell } = aligned;
  const rowsByCell = groupBy(byCell.codes.keys(), (row) => byCell.codes[row]);
  const rows = Int32Array.from(shares.flatMap(({ cell }) => rowsByCell.get(cell)!));
  const codes = Uint32Array.from(shares.flatMap(({ cell, group }) => rowsByCell.get(cell)!.map(() => group)));
  const columns = listTermFields(term).map(
    (field) => [field.name, takeRows(getColumn(budget.table, field), rows)] as const,
  );
  const table = { rowCount: rows.length, fields: budget.fields, columns: new Map(columns) };
  return createVector(computeTerm(table, { codes, groupCount }, term, scans), getTermPlaces(table, term));
}

function createTargetAggregate(grouped: GroupedBudget): Aggregate {
  const { aligned, shares, groupCount, blankValue } = grouped;
  const rowCounts = new Int32Array(groupCount);
  for (const { group } of shares) rowCounts[group]!++;
  return {
    rowCounts,
    computeValues() {
      const values = removeResidue(
        evaluateExpression(aligned.budget.metric.expression, (term) => {
          if (term.name === 'target') throw new Error('The formula of a budget must not have a target term');
          return isAdditiveTerm(term) ? prorateTerm(grouped, term) : computeLevelTerm(grouped, term);
        }),
      );
      // Without a budget row there is no target, even where the formula is a count or a constant.
      return Float64Array.from(rowCounts, (count, group) => {
        const value = count > 0 ? (values[group] ?? values[0]!) : NaN;
        return Number.isNaN(value) ? blankValue : value;
      });
    },
    merge: (target) =>
      createTargetAggregate({
        ...grouped,
        shares: mergeCellShares(shares, target),
        groupCount: target.groupCount,
      }),
  };
}

function createBlankAggregate({ groupCount }: Grouping): Aggregate {
  return {
    rowCounts: new Int32Array(groupCount),
    computeValues: () => new Float64Array(groupCount).fill(NaN),
    merge: createBlankAggregate,
  };
}

/** The target of each group of an extended table. */
export function aggregateTarget(rows: GroupedRows, term: TargetTerm): Aggregate {
  const { table, grouping } = rows;
  const aligned = table.extension?.budgets.get(getTargetKey(term.target));
  if (!aligned || listTermFields(term).some(({ name }) => aligned.lackedFieldNames.includes(name))) {
    return createBlankAggregate(grouping);
  }
  let { selection } = rows;
  for (const restriction of term.restrictions) {
    if (restriction.kind === 'where') selection = applyCondition(table, selection, restriction.condition);
  }
  const shares = listCellShares(aligned, { ...rows, selection });
  return createTargetAggregate({
    aligned,
    shares,
    groupCount: grouping.groupCount,
    scans: selection.scans,
    blankValue: term.isAdditive ? 0 : NaN,
  });
}
