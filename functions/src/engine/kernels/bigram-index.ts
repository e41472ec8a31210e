// An inverted index from each pair of neighbouring characters to its offsets in a text.
import type { Steps } from '../steps';

export interface BigramIndex {
  charCodes: Uint16Array;
  /** The bigrams of bucket `i` are at `offsets[bucketStarts[i]]` up to `offsets[bucketStarts[i + 1]]`, ascending. */
  bucketStarts: Int32Array;
  offsets: Int32Array;
}

export const BIGRAM_LENGTH = 2;
const BUCKET_COUNT = 2 ** 16;
const CHARACTERS_PER_STEP = 2 ** 18;

function toCharCodes(text: string): Uint16Array {
  const charCodes = new Uint16Array(text.length);
  Buffer.from(charCodes.buffer).write(text, 'utf16le');
  return charCodes;
}

/** The bigrams of one alphabet differ in their low bytes. */
function getBucket(charCodes: Uint16Array, offset: number): number {
  return ((charCodes[offset]! & 0xff) << 8) | (charCodes[offset + 1]! & 0xff);
}

function countBigrams(counts: Int32Array, charCodes: Uint16Array, start: number, end: number): void {
  for (let offset = start; offset < end; offset++) counts[getBucket(charCodes, offset)]!++;
}

/** Fills each bucket from its end, which `bucketStarts` holds at first. */
function placeBigrams({ charCodes, bucketStarts, offsets }: BigramIndex, start: number, end: number): void {
  for (let offset = end - 1; offset >= start; offset--)
    offsets[--bucketStarts[getBucket(charCodes, offset)]!] = offset;
}

export function* createBigramIndex(text: string): Steps<BigramIndex> {
  const bigramCount = Math.max(0, text.length - 1);
  const charCodes = toCharCodes(text);
  const bucketStarts = new Int32Array(BUCKET_COUNT + 1);
  for (let start = 0; start < bigramCount; start += CHARACTERS_PER_STEP) {
    countBigrams(bucketStarts, charCodes, start, Math.min(bigramCount, start + CHARACTERS_PER_STEP));
    yield;
  }
  for (let bucket = 1; bucket <= BUCKET_COUNT; bucket++) bucketStarts[bucket]! += bucketStarts[bucket - 1]!;
  const index = { charCodes, bucketStarts, offsets: new Int32Array(bigramCount) };
  for (let end = bigramCount; end > 0; end -= CHARACTERS_PER_STEP) {
    placeBigrams(index, Math.max(0, end - CHARACTERS_PER_STEP), end);
    yield;
  }
  return index;
}

/** The offsets of the bigram of `pattern` that occurs least often, and its own offset in `pattern`. */
function findRarestBigram({ bucketStarts, offsets }: BigramIndex, pattern: Uint16Array) {
  let rarest = { candidates: offsets, shift: 0 };
  for (let shift = 0; shift < pattern.length - 1; shift++) {
    const bucket = getBucket(pattern, shift);
    const candidates = offsets.subarray(bucketStarts[bucket], bucketStarts[bucket + 1]);
    if (candidates.length < rarest.candidates.length) rarest = { candidates, shift };
  }
  return rarest;
}

function isPatternAt(charCodes: Uint16Array, pattern: Uint16Array, start: number): boolean {
  for (let i = 0; i < pattern.length; i++) if (charCodes[start + i] !== pattern[i]) return false;
  return true;
}

/**
 * The indexes, ascending, of the parts of the text that contain `search`, which has at least `BIGRAM_LENGTH`
 * characters. Part `i` ends at `endOffsets[i]`.
 */
export function findPartsContaining(index: BigramIndex, endOffsets: Int32Array, search: string): Int32Array {
  const { charCodes } = index;
  const pattern = toCharCodes(search);
  const { candidates, shift } = findRarestBigram(index, pattern);
  const parts = new Int32Array(Math.min(candidates.length, endOffsets.length));
  let partCount = 0;
  // `firstStart` skips further occurrences in a part that has matched.
  for (let i = 0, part = 0, firstStart = 0; i < candidates.length; i++) {
    const start = candidates[i]! - shift;
    const end = start + pattern.length;
    if (start < firstStart || end > charCodes.length || !isPatternAt(charCodes, pattern, start)) continue;
    while (endOffsets[part]! <= start) part++;
    if (end > endOffsets[part]!) continue;
    parts[partCount++] = part;
    firstStart = endOffsets[part]!;
  }
  return partCount === parts.length ? parts : parts.slice(0, partCount);
}
