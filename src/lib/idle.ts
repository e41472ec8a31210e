/** Leaves the thread to the screen that has just opened, and to its first requests. */
const MIN_DELAY_MS = 500;

/** Runs `task` when the thread is free. Returns the function that cancels it. */
export function runWhenIdle(task: () => void): () => void {
  let isCancelled = false;
  const runTask = () => !isCancelled && task();
  // Safari has no idle callback.
  const timer = setTimeout(() => (globalThis.requestIdleCallback ?? setTimeout)(runTask), MIN_DELAY_MS);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
