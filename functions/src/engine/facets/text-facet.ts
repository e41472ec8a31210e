import { sum } from 'd3-array';

import { MAX_FACET_VALUES, type TextFacet, type ValueCount, type ValueOrder } from '@core/api/facets';

import { BLANK_CODE, getCodesByLabel } from '../dictionary';
import type { TextColumn } from '../table';
import { type Domain, getDomain } from './domain';
import type { FieldRows } from './field-rows';
import { rankValues, readEntry, tallyValues } from './tally';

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
function listPinnedValues(parts: readonly TextRows[], domains: readonly Domain[]): ValueCount[] {
  const labels = listPickedLabels(parts);
  if (domains.some(({ codes }) => codes[0] === BLANK_CODE)) labels.push('');
  if (labels.length === 0) return [];
  const tally = tallyValues(parts, ({ column }, index) => {
    const codes = labels.flatMap((label) =>
      label === '' ? BLANK_CODE : (getCodesByLabel(column).get(label) ?? []),
    );
    return domains[index]!.filterCodes(Int32Array.from(new Set(codes)).sort());
  });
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
  const tally = tallyValues(parts, (_part, index) => domains[index]!.codes);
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
    pinnedValues: listPinnedValues(parts, domains),
  };
}
