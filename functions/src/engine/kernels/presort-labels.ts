// A radix sort that comes close to a numeric collator's order. It ignores letter case, accents and long suffixes.
import type { Steps } from '../steps';
import { accumulateRowCounts } from './accumulate';
import { compareBaseLetters, isDigit, ZERO_CHAR_CODE } from './compare-labels';
import { listAllRows } from './filter-rows';
import { sortRowsByCode } from './sort-rows';

/** Bounds the memory that the keys take. */
const MAX_KEY_LENGTH = 40;
const LABELS_PER_STEP = 16_384;
const CHAR_CODE_COUNT = 2 ** 16;

function* visitLabels(labels: readonly string[], visit: (label: string, index: number) => void): Steps<void> {
  for (let start = 0; start < labels.length; start += LABELS_PER_STEP) {
    labels.slice(start, start + LABELS_PER_STEP).forEach((label, offset) => visit(label, start + offset));
    yield;
  }
}

/** By char code: its rank among the characters of `labels`, from 1. */
function* rankCharacters(labels: readonly string[]): Steps<{ ranks: Uint16Array; maxRank: number }> {
  const ranks = new Uint16Array(CHAR_CODE_COUNT).fill(1, ZERO_CHAR_CODE, ZERO_CHAR_CODE + 1);
  const characters = ['0'];
  yield* visitLabels(labels, (label) => {
    for (let i = 0; i < label.length && i < MAX_KEY_LENGTH; i++) {
      if (ranks[label.charCodeAt(i)] !== 0) continue;
      ranks[label.charCodeAt(i)] = 1;
      characters.push(label[i]!);
    }
  });
  let maxRank = 0;
  characters.sort(compareBaseLetters).forEach((character, index) => {
    if (index === 0 || compareBaseLetters(characters[index - 1]!, character) !== 0) maxRank++;
    ranks[character.charCodeAt(0)] = maxRank;
  });
  return { ranks, maxRank };
}

/**
 * Writes the ranks of a label's characters to `key`, and returns its length. A number loses its leading zeros, and
 * follows the rank of "0" and its digit count, so that 2 sorts before 10.
 */
function writeKey(key: Uint16Array, label: string, ranks: Uint16Array): number {
  const labelEnd = Math.min(label.length, MAX_KEY_LENGTH);
  let length = 0;
  for (let i = 0; i < labelEnd && length < MAX_KEY_LENGTH;) {
    let end = i + 1;
    if (isDigit(label.charCodeAt(i))) {
      while (end < labelEnd && isDigit(label.charCodeAt(end))) end++;
      while (i < end && label.charCodeAt(i) === ZERO_CHAR_CODE) i++;
      key[length++] = ranks[ZERO_CHAR_CODE]!;
      key[length++] = end - i;
    }
    while (i < end) key[length++] = ranks[label.charCodeAt(i++)]!;
  }
  return Math.min(length, MAX_KEY_LENGTH);
}

function isConstant(symbols: Uint16Array): boolean {
  for (let i = 1; i < symbols.length; i++) if (symbols[i] !== symbols[0]) return false;
  return true;
}

/** The indexes of `labels` in nearly alphabetical order. An empty label comes first. */
export function* presortLabels(labels: readonly string[]): Steps<Int32Array> {
  const { ranks, maxRank } = yield* rankCharacters(labels);
  // The last number of a key may overshoot `MAX_KEY_LENGTH`.
  const key = new Uint16Array(2 * MAX_KEY_LENGTH + 2);
  const symbolsByPosition: Uint16Array[] = [];
  yield* visitLabels(labels, (label, index) => {
    const length = writeKey(key, label, ranks);
    while (symbolsByPosition.length < length) symbolsByPosition.push(new Uint16Array(labels.length));
    for (let position = 0; position < length; position++)
      symbolsByPosition[position]![index] = key[position]!;
  });

  const bySymbol = {
    codes: new Uint32Array(labels.length),
    groupCount: Math.max(maxRank, MAX_KEY_LENGTH) + 1,
  };
  const allIndexes = listAllRows(labels.length);
  let indexes = allIndexes;
  for (const symbols of symbolsByPosition.reverse()) {
    if (isConstant(symbols)) continue;
    bySymbol.codes.set(symbols);
    indexes = sortRowsByCode(indexes, bySymbol.codes, accumulateRowCounts(allIndexes, bySymbol));
    yield;
  }
  return indexes;
}
