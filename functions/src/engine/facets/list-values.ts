import { group } from 'd3-array';

import { VALUES_PER_PAGE, type ValuesResult } from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';
import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import { foldLetterCase, foldSearchText } from '@core/common/search-text';

import { filterCounted } from '../kernels/filter-rows';
import { searchLabels } from '../label-search';
import { createMask } from '../selection';
import { runSteps } from '../steps';
import { getDomain } from './domain';
import { mergeTallies, rankValues, type Tally, tallyKeptValues, toTextColumn, type ValueRows } from './tally';

type ValuesRequest = ParsedQueryRequest<'values'>;

function listMatchingCodes(part: ValueRows, { search, onlySelected }: ValuesRequest): Int32Array {
  const column = toTextColumn(part.column);
  const domain = getDomain({ ...part, column });
  const codes =
    foldSearchText(search) === ''
      ? domain.listCodes()
      : domain.filterCodes(runSteps(searchLabels(column, search)));
  const masks = onlySelected ? part.selected.map((predicate) => createMask(part.column, predicate)) : [];
  return masks.reduce(filterCounted, codes);
}

/** By entry: the codes of `tally` that it spells. A number may have leading zeros. */
function matchEntries(
  { codes, labels }: Tally,
  entries: readonly string[],
  { type }: ValuesRequest,
): number[][] {
  const spellings = entries.map((entry) =>
    type === 'number' ? String(Number(entry)) : entry.normalize('NFC'),
  );
  const foldedSpellings = new Set(spellings.map(foldLetterCase));
  const foldLabel = (code: number) => foldLetterCase(labels[code]!);
  const codesByFoldedLabel = group(
    codes.filter((code) => foldedSpellings.has(foldLabel(code))),
    foldLabel,
  );
  return spellings.map((spelling) => {
    const candidates = codesByFoldedLabel.get(foldLetterCase(spelling)) ?? [];
    const exactMatches = candidates.filter((code) => labels[code] === spelling);
    return exactMatches.length > 0 ? exactMatches : candidates;
  });
}

export function listValues(
  parts: readonly ValueRows[],
  request: ValuesRequest,
): Pick<ValuesResult, 'values' | 'matchCount' | 'notFound'> {
  const { entries, order, pageIndex } = request;
  const tally = mergeTallies(parts.map((part) => tallyKeptValues(part, listMatchingCodes(part, request))));
  if (!entries) {
    const start = pageIndex * VALUES_PER_PAGE;
    return {
      matchCount: tally.codes.length,
      values: rankValues(tally, order, start, start + VALUES_PER_PAGE),
    };
  }
  const matches = matchEntries(tally, entries, request);
  const codes = Int32Array.from(new Set(matches.flat()));
  return {
    matchCount: codes.length,
    values: rankValues({ ...tally, codes }, order, 0, MAX_VALUES_PER_FILTER),
    notFound: entries.filter((_entry, index) => matches[index]!.length === 0),
  };
}
