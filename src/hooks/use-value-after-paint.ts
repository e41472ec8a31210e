import { startTransition, useEffect, useState } from 'react';

/** Like `useDeferredValue`, whose render and effects can however run before the urgent frame is painted. */
export function useValueAfterPaint<Value extends object | null>(value: Value, initialValue = value): Value {
  const [deferredValue, setDeferredValue] = useState(initialValue);
  useEffect(() => {
    if (deferredValue === value) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A task queued from an animation frame runs after that frame is painted.
    const frameId = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDeferredValue(value)));
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, [value, deferredValue]);
  return deferredValue;
}
