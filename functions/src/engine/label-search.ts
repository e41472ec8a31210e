import { foldLetterCase, foldSearchText } from '@core/common/search-text';

import { BIGRAM_LENGTH, createBigramIndex, findPartsContaining } from './kernels/bigram-index';
import { getObjectId, getOrEncodeInSteps } from './memoize';
import type { Steps } from './steps';
import type { TextColumn } from './table';

/** Consecutive labels as one string, which a native search scans far faster than a thousand short ones. */
interface LabelChunk {
  text: string;
  endOffsets: Int32Array;
}

interface FoldedLabels {
  /** Empty if they are not kept. */
  chunks: LabelChunk[];
  characterCount: number;
  searchCount: number;
}

/** Few enough to stay in the processor's cache while they are measured, joined and folded. */
const LABELS_PER_CHUNK = 1_024;
/** The chunks of a column with more text are not kept, but folded again for each search. */
const MAX_KEPT_CHARACTERS = 16_000_000;
/** An index takes six bytes a character, and as long to build as several scans. A short text is scanned quickly. */
const INDEXED_CHARACTERS = { min: 50_000, max: 4_000_000 };
const SCANS_PER_INDEX = 3;

function joinLabels(labels: readonly string[]): LabelChunk {
  const endOffsets = new Int32Array(labels.length);
  for (let i = 0, offset = 0; i < labels.length; i++) endOffsets[i] = offset += labels[i]!.length;
  return { text: labels.join(''), endOffsets };
}

/** Writes the codes of the labels that contain `search` to the start of `codes`, and returns their number. */
function findOccurrences(
  { text, endOffsets }: LabelChunk,
  firstCode: number,
  search: string,
  codes: Int32Array,
): number {
  let matchCount = 0;
  let index = 0;
  let offset = text.indexOf(search);
  // An empty search also occurs at the end of the text.
  while (offset >= 0 && offset < text.length) {
    while (endOffsets[index]! <= offset) index++;
    // An occurrence that runs on into the next label is no match.
    if (offset + search.length <= endOffsets[index]!) codes[matchCount++] = firstCode + index;
    offset = text.indexOf(search, endOffsets[index]);
  }
  return matchCount;
}

function* indexChunks(chunks: readonly LabelChunk[], labelCount: number) {
  const endOffsets = new Int32Array(labelCount);
  let code = 0;
  for (const chunk of chunks) {
    const chunkStart = endOffsets[code - 1] ?? 0;
    for (let i = 0; i < chunk.endOffsets.length; i++) endOffsets[code++] = chunkStart + chunk.endOffsets[i]!;
  }
  return { endOffsets, index: yield* createBigramIndex(chunks.map(({ text }) => text).join('')) };
}

function isWorthIndexing({ characterCount, searchCount }: FoldedLabels): boolean {
  const { min, max } = INDEXED_CHARACTERS;
  return searchCount > SCANS_PER_INDEX && characterCount >= min && characterCount <= max;
}

/** The function that it returns gives the codes, ascending, whose labels contain `search` once both are folded. */
function createLabelSearch(foldText: (text: string) => string, foldAscii = foldText) {
  const foldId = getObjectId(foldText);

  function foldChunk({ labels }: TextColumn, firstCode: number): LabelChunk {
    const chunkLabels = labels.slice(firstCode, firstCode + LABELS_PER_CHUNK);
    const { text, endOffsets } = joinLabels(chunkLabels);
    // Folding keeps the length of ASCII text, so one call serves all labels.
    const isAscii = Buffer.byteLength(text) === text.length;
    return isAscii ? { text: foldAscii(text), endOffsets } : joinLabels(chunkLabels.map(foldText));
  }

  function* foldKeptChunks(column: TextColumn): Steps<FoldedLabels> {
    const chunks: LabelChunk[] = [];
    let characterCount = 0;
    for (let firstCode = 0; firstCode < column.labels.length; firstCode += LABELS_PER_CHUNK) {
      const chunk = foldChunk(column, firstCode);
      characterCount += chunk.text.length;
      if (characterCount > MAX_KEPT_CHARACTERS) return { chunks: [], characterCount, searchCount: 0 };
      chunks.push(chunk);
      yield;
    }
    return { chunks, characterCount, searchCount: 0 };
  }

  function* findCodes(column: TextColumn, foldedSearch: string): Steps<Int32Array> {
    const folded = yield* getOrEncodeInSteps(`chunks:${foldId}`, [column], () => foldKeptChunks(column));
    folded.searchCount++;
    if (foldedSearch.length >= BIGRAM_LENGTH && isWorthIndexing(folded)) {
      const { index, endOffsets } = yield* getOrEncodeInSteps(`bigrams:${foldId}`, [column], () =>
        indexChunks(folded.chunks, column.labels.length),
      );
      return findPartsContaining(index, endOffsets, foldedSearch);
    }
    const codes = new Int32Array(column.labels.length);
    let matchCount = 0;
    for (let firstCode = 0; firstCode < codes.length; firstCode += LABELS_PER_CHUNK) {
      const keptChunk = folded.chunks[firstCode / LABELS_PER_CHUNK];
      const chunk = keptChunk ?? foldChunk(column, firstCode);
      matchCount += findOccurrences(chunk, firstCode, foldedSearch, codes.subarray(matchCount));
      if (!keptChunk) yield;
    }
    return codes.slice(0, matchCount);
  }

  return (column: TextColumn, search: string): Steps<Int32Array> => {
    const foldedSearch = foldText(search);
    return getOrEncodeInSteps(`search:${foldId}:${foldedSearch}`, [column], () =>
      findCodes(column, foldedSearch),
    );
  };
}

/** Regardless of letter case and accents. */
export const searchLabels = createLabelSearch(foldSearchText, (text) => text.toLowerCase());
/** Regardless of letter case. */
export const findLabelsContaining = createLabelSearch(foldLetterCase);
