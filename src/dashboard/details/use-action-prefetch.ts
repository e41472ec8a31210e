import { useEffect, useEffectEvent } from 'react';

import { prefetchActions, type ValueAction } from './value-details';

/** Prefetches a tooltip's `actions` when it starts to offer them for the value that `title` names. */
export function useActionPrefetch(title: string, actions: readonly ValueAction[]): void {
  const startPrefetch = useEffectEvent(() => prefetchActions(actions));
  const hasActions = actions.length > 0;
  useEffect(() => startPrefetch(), [title, hasActions]);
}
