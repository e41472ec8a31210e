import { isGeneratorObject } from 'node:util/types';

/** A long computation that yields wherever other requests may use the thread. */
export type Steps<Result> = Generator<void, Result, void>;

function isSteps<Result>(value: Result | Steps<Result>): value is Steps<Result> {
  return isGeneratorObject(value);
}

/** The steps of `compute`, or a single one if it returns its result at once. */
export function* computeInSteps<Result>(compute: () => Result | Steps<Result>): Steps<Result> {
  const value = compute();
  return isSteps(value) ? yield* value : value;
}

/** Runs `steps` without interruption. A request uses `runInTimeSlices` instead. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
