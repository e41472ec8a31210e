// An instance has one thread. Its computations share it in slices, between which the event loop serves other calls.
import { setImmediate } from 'node:timers/promises';

import type { Steps } from '../engine/steps';

/** Short, because a Firestore read advances only between slices, and needs several turns of the event loop. */
const SLICE_MS = 0.25;

let currentSlice: { deadlineMs: number; end: Promise<unknown> } | null = null;

/** Runs `task` in the current slice, or in a later one if that is used up. */
export async function runInTimeSlice<Result>(task: () => Result): Promise<Result> {
  while (currentSlice && performance.now() > currentSlice.deadlineMs) await currentSlice.end;
  currentSlice ??= {
    deadlineMs: performance.now() + SLICE_MS,
    end: setImmediate().then(() => (currentSlice = null)),
  };
  return task();
}

export async function runInTimeSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const step = await runInTimeSlice(() => steps.next());
    if (step.done) return step.value;
  }
}
