import type { Grouping } from '../table';

const INITIAL_SLOT_BITS = 10;
/** 2 ** 32 divided by the golden ratio, as in Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1 | 0;

const floatView = new Float64Array(1);
const wordView = new Int32Array(floatView.buffer);

/** Numbers distinct values from 1, by first occurrence. A `Map` would allocate an object for each fraction. */
class NumberTable {
  /** By id. */
  readonly values = [NaN];
  /** The ids, with linear probing. 0 is a free slot. */
  private slots = new Int32Array(2 ** INITIAL_SLOT_BITS);
  private shift = 32 - INITIAL_SLOT_BITS;

  /** `value` must be neither NaN nor −0. */
  getId(value: number): number {
    const slot = this.findSlot(value);
    return this.slots[slot]! || this.addValue(value, slot);
  }

  private findSlot(value: number): number {
    const { slots, values } = this;
    floatView[0] = value;
    const mixed = Math.imul(wordView[0]!, HASH_MULTIPLIER) ^ wordView[1]!;
    let slot = Math.imul(mixed ^ (mixed >>> 15), HASH_MULTIPLIER) >>> this.shift;
    while (slots[slot] !== 0 && values[slots[slot]!] !== value) slot = (slot + 1) & (slots.length - 1);
    return slot;
  }

  private addValue(value: number, slot: number): number {
    const newId = this.values.push(value) - 1;
    this.slots[slot] = newId;
    if (2 * newId > this.slots.length) {
      this.slots = new Int32Array(4 * this.slots.length);
      this.shift -= 2;
      for (let id = 1; id <= newId; id++) this.slots[this.findSlot(this.values[id]!)] = id;
    }
    return newId;
  }
}

/** Codes each value by its rank among the distinct ones, from 1. NaN gets the code 0. `sortedValues` is by code. */
export function rankNumbers(values: Float64Array): Grouping & { sortedValues: Float64Array } {
  const table = new NumberTable();
  const codes = new Uint32Array(values.length);
  // Adding zero turns −0 into 0.
  for (let row = 0; row < codes.length; row++)
    if (!Number.isNaN(values[row])) codes[row] = table.getId(values[row]! + 0);

  const sortedValues = new Float64Array(table.values);
  sortedValues.subarray(1).sort();
  const codesById = new Uint32Array(sortedValues.length);
  for (let code = 1; code < sortedValues.length; code++) codesById[table.getId(sortedValues[code]!)] = code;
  for (let row = 0; row < codes.length; row++) codes[row] = codesById[codes[row]!]!;
  return { codes, groupCount: sortedValues.length, sortedValues };
}
