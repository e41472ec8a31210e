import { foldSearchText } from '@core/common/search-text';

import { memoizeByColumn } from '../memoize';
import type { TextColumn } from '../table';

/** All folded labels as one string, which a single native search scans far faster than 100,000 short ones. */
const getSearchIndex = memoizeByColumn(({ labels }: TextColumn) => {
  const foldedLabels = labels.map(foldSearchText);
  let offset = 0;
  return {
    text: foldedLabels.join(''),
    endOffsets: Int32Array.from(foldedLabels, (label) => (offset += label.length)),
  };
});

/** The codes, ascending, that pass `isListed` and whose labels contain `foldedSearch`, which is not empty. */
export function searchLabels(
  column: TextColumn,
  foldedSearch: string,
  isListed: (code: number) => boolean,
): Int32Array {
  const { text, endOffsets } = getSearchIndex(column);
  const codes = new Int32Array(endOffsets.length);
  let matchCount = 0;
  let code = 0;
  let offset = text.indexOf(foldedSearch);
  while (offset >= 0) {
    while (endOffsets[code]! <= offset) code++;
    // An occurrence that runs on into the next label is no match.
    if (offset + foldedSearch.length <= endOffsets[code]! && isListed(code)) codes[matchCount++] = code;
    offset = text.indexOf(foldedSearch, endOffsets[code]);
  }
  return codes.subarray(0, matchCount);
}
