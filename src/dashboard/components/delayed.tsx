import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface DelayedProps {
  /** Zero renders `children` at once; Infinity holds them back. */
  delayMs: number;
  /** Shown until the first children are rendered. */
  placeholder: ReactNode;
  children: ReactNode;
}

/** Keeps the previous children until new ones have been stable for `delayMs`, then renders them interruptibly. */
export function Delayed({ delayMs, placeholder, children }: DelayedProps) {
  const [content, setContent] = useState(delayMs === 0 ? children : placeholder);
  if (delayMs === 0 && content !== children) setContent(children);

  useEffect(() => {
    if (content === children || delayMs === Infinity) return;
    const timer = setTimeout(() => startTransition(() => setContent(children)), delayMs);
    return () => clearTimeout(timer);
  }, [content, children, delayMs]);

  return content;
}
