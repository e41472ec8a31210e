import { createContext, type PropsWithChildren, use } from 'react';
import { useShallow } from 'zustand/react/shallow';

/**
 * For a read that many components need: the provider runs `useRead` once for all of them, and they render only
 * when a property of its result changes.
 */
export function createSharedRead<Read extends object>(useRead: () => Read) {
  const ReadContext = createContext<Read | null>(null);

  function Provider({ children }: PropsWithChildren) {
    const keepIfEqual = useShallow((read: Read) => read);
    return <ReadContext value={keepIfEqual(useRead())}>{children}</ReadContext>;
  }

  function useSharedRead(): Read {
    const read = use(ReadContext);
    if (!read) throw new Error(`The provider of ${useRead.name} is not mounted`);
    return read;
  }

  return [Provider, useSharedRead] as const;
}
