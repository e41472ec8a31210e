// A request keeps its columns alive even once the cache has evicted them, so requests wait for their memory.
import { MEBIBYTE } from '@core/common/limits';
import { Semaphore } from 'async-mutex';

import { getCapacity } from './capacity';

/** A request above this share of the budget counts as this share: it runs beside small ones, but no large one. */
const MAX_SHARE = 0.8;

// Weights are mebibytes, not bytes, because each release takes time in proportion to the semaphore's value.
let budget: { totalWeight: number; semaphore: Semaphore } | undefined;

const toWeight = (byteCount: number) => Math.max(1, Math.ceil(byteCount / MEBIBYTE));

function getBudget() {
  if (!budget) {
    const totalWeight = toWeight(getCapacity().maxQueryBytes / 2);
    budget = { totalWeight, semaphore: new Semaphore(totalWeight) };
  }
  return budget;
}

/** Runs `task` once `byteCount` is free. `task` must not wait for another reservation, which could deadlock. */
export function reserveMemory<Result>(byteCount: number, task: () => Promise<Result>): Promise<Result> {
  const { totalWeight, semaphore } = getBudget();
  const maxWeight = Math.ceil(MAX_SHARE * totalWeight);
  const weight = Math.min(toWeight(byteCount), maxWeight);
  const priority = weight <= totalWeight - maxWeight ? 1 : 0;
  return semaphore.runExclusive(task, weight, priority);
}
