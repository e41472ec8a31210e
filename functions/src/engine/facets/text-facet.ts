import { sum } from 'd3-array';

import { MAX_FACET_VALUES, type TextFacet, type ValueCount, type ValueOrder } from '@core/api/facets';

import { BLANK_CODE, getCodesByLabel } from '../dictionary';
import { findRowIndex } from '../kernels/filter-rows';
import type { TextColumn } from '../table';
import { getDomain } from './domain';
import type { FieldRows } from './field-rows';
import { mergeTallies, rankValues, readEntry, type Tally, tallyValues } from './tally';

type TextRows = FieldRows<TextColumn>;

/** From this share of distinct values on, a field names single rows. */
const MIN_IDENTIFIER_DISTINCT_RATIO = 0.8;

function listPickedLabels(parts: readonly TextRows[]): string[] {
  const selection = parts
    .flatMap(({ selected }) => selected)
    .find(({ op, condition }) => op === 'in' && !condition);
  return selection?.values.filter((value) => typeof value === 'string') ?? [];
}

/** A picked value outside the domain gets the same answer as one that no row has. */
function listPinnedValues(parts: readonly TextRows[], tallies: readonly Tally[]): ValueCount[] {
  const labels = listPickedLabels(parts);
  if (tallies.some(({ codes }) => codes[0] === BLANK_CODE)) labels.push('');
  if (labels.length === 0) return [];
  const tally = mergeTallies(
    tallies.map((partTally, index) => {
      const { column } = parts[index]!;
      const codes = [...new Set(labels)]
        .flatMap((label) => (label === '' ? BLANK_CODE : (getCodesByLabel(column).get(label) ?? [])))
        .filter((code) => partTally.codes[findRowIndex(partTally.codes, code)] === code);
      return { ...partTally, codes: Int32Array.from(codes) };
    }),
  );
  const entries = new Map(Array.from(tally.codes, (code) => [tally.labels[code], readEntry(tally, code)]));
  return labels.map(
    (value) => entries.get(value) ?? { value, count: 0, ...(tally.metricValues && { metricValue: null }) },
  );
}

export function computeTextFacet(
  name: string,
  parts: readonly TextRows[],
  order: ValueOrder | undefined,
): TextFacet {
  const domains = parts.map(getDomain);
  const tallies = parts.map((part, index) => tallyValues(part, domains[index]!.listCodes()));
  const tally = mergeTallies(tallies);
  const valueCount = tally.codes.length;
  const isIdentifier =
    valueCount > MAX_FACET_VALUES &&
    valueCount >= MIN_IDENTIFIER_DISTINCT_RATIO * sum(domains, ({ countFilledRows }) => countFilledRows());
  return {
    type: 'text',
    name,
    valueCount,
    ...(isIdentifier && { isIdentifier }),
    values: rankValues(tally, order, 0, MAX_FACET_VALUES),
    pinnedValues: listPinnedValues(parts, tallies),
  };
}
