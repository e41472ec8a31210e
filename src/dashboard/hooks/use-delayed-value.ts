import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` in an interruptible render once it has been stable for `delayMs`; undefined before that.
 * With a delay of zero it is `value` itself.
 */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [delayedValue, setDelayedValue] = useState<Value>();
  if (delayMs === 0 && delayedValue !== value) setDelayedValue(value);

  useEffect(() => {
    if (delayMs === 0) return;
    const timer = setTimeout(() => startTransition(() => setDelayedValue(value)), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return delayedValue;
}
