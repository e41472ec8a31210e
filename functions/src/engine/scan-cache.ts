import { getCapacity } from '../memory/capacity';
import { estimateBytes } from '../memory/estimate-bytes';
import { Memo } from './memo';

interface Slot {
  value: object | null;
  byteCount: number;
}

function createSlot(): Slot {
  return { value: null, byteCount: 0 };
}

/** The selections and scans that the requests of one call share. It never outlives the call. */
export class ScanCache {
  /** Keeps what belongs to no selection. */
  readonly root = new Memo();
  /** The oldest first. */
  readonly #filledSlots = new Set<Slot>();
  #freeBytes = getCapacity().scanCacheBytes;

  /** As `owner.getOrCompute`, but the oldest values are dropped once all exceed the call's budget. */
  getOrScan<Value extends object>(
    owner: Memo,
    name: string,
    inputs: readonly (number | string)[],
    scan: () => Value,
  ): Value {
    const slot = owner.getOrCompute(name, inputs, createSlot);
    if (slot.value) return slot.value as Value;
    const value = scan();
    slot.value = value;
    slot.byteCount = estimateBytes(value);
    this.#filledSlots.add(slot);
    this.#freeBytes -= slot.byteCount;
    if (this.#freeBytes < 0) this.#dropOldestValues();
    return value;
  }

  #dropOldestValues(): void {
    for (const slot of this.#filledSlots) {
      if (this.#freeBytes >= 0) return;
      this.#filledSlots.delete(slot);
      this.#freeBytes += slot.byteCount;
      slot.value = null;
    }
  }
}
