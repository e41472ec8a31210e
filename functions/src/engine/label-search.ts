import { foldLetterCase, foldSearchText } from '@core/common/search-text';

import { getObjectId, getOrEncodeInSteps, memoizeByColumn } from './memoize';
import { computeInSteps, type Steps } from './steps';
import type { TextColumn } from './table';

/** All labels as one string, which a single native search scans far faster than 100,000 short ones. */
interface SearchIndex {
  text: string;
  endOffsets: Int32Array;
}

/** Building an index copies the labels up to three times, so a column with more text is searched label by label. */
const MAX_INDEXED_CHARACTERS = 16_000_000;
const LABELS_PER_STEP = 4_096;

/** Where each label ends in their concatenation. Null if that has more than `maxLength` characters. */
function listEndOffsets(labels: readonly string[], maxLength = Infinity): Int32Array | null {
  const endOffsets = new Int32Array(labels.length);
  for (let code = 0, offset = 0; code < labels.length; code++) {
    endOffsets[code] = offset += labels[code]!.length;
    if (offset > maxLength) return null;
  }
  return endOffsets;
}

function joinLabels(labels: readonly string[], maxLength?: number): SearchIndex | null {
  const endOffsets = listEndOffsets(labels, maxLength);
  return endOffsets && { text: labels.join(''), endOffsets };
}

function findOccurrences({ text, endOffsets }: SearchIndex, search: string): Int32Array {
  const codes = new Int32Array(endOffsets.length);
  let matchCount = 0;
  let code = 0;
  let offset = text.indexOf(search);
  // An empty search also occurs at the end of the text.
  while (offset >= 0 && offset < text.length) {
    while (endOffsets[code]! <= offset) code++;
    // An occurrence that runs on into the next label is no match.
    if (offset + search.length <= endOffsets[code]!) codes[matchCount++] = code;
    offset = text.indexOf(search, endOffsets[code]);
  }
  return codes.slice(0, matchCount);
}

function* scanLabels(labels: readonly string[], isMatch: (label: string) => boolean): Steps<Int32Array> {
  const codes: number[] = [];
  for (const [code, label] of labels.entries()) {
    if (label !== '' && isMatch(label)) codes.push(code);
    if (code % LABELS_PER_STEP === 0) yield;
  }
  return Int32Array.from(codes);
}

/** The function that it returns gives the codes, ascending, whose labels contain `search` once both are folded. */
function createLabelSearch(foldText: (text: string) => string, foldAscii = foldText) {
  const getIndex = memoizeByColumn(({ labels }: TextColumn): { index: SearchIndex | null } => {
    const index = joinLabels(labels, MAX_INDEXED_CHARACTERS);
    if (!index) return { index };
    // Folding keeps the length of ASCII text, so one call serves all labels.
    const isAscii = Buffer.byteLength(index.text) === index.text.length;
    return { index: isAscii ? { ...index, text: foldAscii(index.text) } : joinLabels(labels.map(foldText)) };
  });
  return (column: TextColumn, search: string): Steps<Int32Array> => {
    const foldedSearch = foldText(search);
    function findCodes() {
      const { index } = getIndex(column);
      return index
        ? findOccurrences(index, foldedSearch)
        : scanLabels(column.labels, (label) => foldText(label).includes(foldedSearch));
    }
    return getOrEncodeInSteps(`search:${getObjectId(foldText)}:${foldedSearch}`, [column], () =>
      computeInSteps(findCodes),
    );
  };
}

/** Regardless of letter case and accents. */
export const searchLabels = createLabelSearch(foldSearchText, (text) => text.toLowerCase());
/** Regardless of letter case. */
export const findLabelsContaining = createLabelSearch(foldLetterCase);
