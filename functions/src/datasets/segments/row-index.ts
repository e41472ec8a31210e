// A hash table of rows in typed arrays. A `Map` would need a string for each of up to millions of rows.
import { randomInt } from 'node:crypto';

import { type Column, getRowCount } from '../../engine/table';
import { createValueReader, type ValueReader } from './column-values';

export const NO_ROW = -1;

/** Random, so that no file can be prepared to collide. Hashes therefore never leave the process. */
const HASH_SEED = randomInt(2 ** 31);
/** 2^32 divided by the golden ratio, as in Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

const floatBuffer = new Float64Array(1);
const floatWords = new Int32Array(floatBuffer.buffer);

function mixHash(hash: number, word: number): number {
  const product = Math.imul(hash ^ word, HASH_MULTIPLIER);
  return product ^ (product >>> 15);
}

function hashText(text: string): number {
  let hash = HASH_SEED;
  for (let index = 0; index < text.length; index++) hash = mixHash(hash, text.charCodeAt(index));
  return hash;
}

function hashNumber(value: number): number {
  // NaN and zero each have several bit patterns.
  floatBuffer[0] = value || 0;
  return mixHash(mixHash(HASH_SEED, floatWords[1]!), floatWords[0]!);
}

/** Rows with equal values have equal hashes, whatever their dictionary codes. */
export function hashRows(columns: readonly Column[]): Int32Array {
  const hashes = new Int32Array(getRowCount(columns[0]!));
  for (const column of columns) {
    if (column.type === 'number') {
      const { values } = column;
      for (let row = 0; row < hashes.length; row++)
        hashes[row] = mixHash(hashes[row]!, hashNumber(values[row]!));
      continue;
    }
    const { codes } = column;
    const hashByCode =
      column.type === 'text' ? Int32Array.from(column.labels.map(hashText)) : column.days.map(hashNumber);
    for (let row = 0; row < hashes.length; row++)
      hashes[row] = mixHash(hashes[row]!, hashByCode[codes[row]!]!);
    if (column.type === 'date')
      column.seconds?.forEach((second, row) => (hashes[row] = mixHash(hashes[row]!, second)));
  }
  return hashes;
}

/** Finds rows by their values in `columns`. */
export class RowIndex {
  /** By row: the next row with the same values, or `NO_ROW`. */
  readonly nextEqualRows: Int32Array;
  readonly distinctCount: number = 0;
  private readonly readers: ValueReader[];
  private readonly hashes: Int32Array;
  /** Open addressing with linear probing. A slot holds the first of its equal rows. */
  private readonly slots: Int32Array;

  constructor(columns: readonly Column[]) {
    this.readers = columns.map(createValueReader);
    this.hashes = hashRows(columns);
    const rowCount = this.hashes.length;
    this.slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * rowCount + 1))).fill(NO_ROW);
    this.nextEqualRows = new Int32Array(rowCount);
    for (let row = rowCount - 1; row >= 0; row--) {
      const slot = this.findSlot(this.hashes[row]!, this.readers, row);
      if (this.slots[slot] === NO_ROW) this.distinctCount++;
      this.nextEqualRows[row] = this.slots[slot]!;
      this.slots[slot] = row;
    }
  }

  /** False means that no row is equal; true only that one may be. */
  hasHash(hash: number): boolean {
    return this.findFirstRow(hash, [], 0) !== NO_ROW;
  }

  /** The first indexed row that equals `otherRow` of another table, or `NO_ROW`. */
  findFirstRow(hash: number, otherReaders: readonly ValueReader[], otherRow: number): number {
    return this.slots[this.findSlot(hash, otherReaders, otherRow)]!;
  }

  private findSlot(hash: number, otherReaders: readonly ValueReader[], otherRow: number): number {
    const mask = this.slots.length - 1;
    for (let slot = hash & mask; ; slot = (slot + 1) & mask) {
      const row = this.slots[slot]!;
      if (row === NO_ROW) return slot;
      if (this.hashes[row] === hash && areRowsEqual(otherReaders, otherRow, this.readers, row)) return slot;
    }
  }
}

export function areRowsEqual(
  readers: readonly ValueReader[],
  row: number,
  otherReaders: readonly ValueReader[],
  otherRow: number,
): boolean {
  return readers.every((readValue, index) => readValue(row) === otherReaders[index]!(otherRow));
}
