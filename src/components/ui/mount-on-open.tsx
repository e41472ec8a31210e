import { type PropsWithChildren, useState } from 'react';

/** Renders a sheet from its first opening on, so that its modules and hooks cost nothing before. */
export function MountOnOpen({ isOpen, children }: PropsWithChildren<{ isOpen: boolean }>) {
  const [wasOpened, setWasOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setWasOpened(true);
  return wasOpened && children;
}
