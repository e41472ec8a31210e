import { createContext, use } from 'react';

import type { Restriction } from '@core/access/row-rules';

export const RestrictionsContext = createContext<ReadonlyMap<string, Restriction>>(new Map());

/** By dataset id: what row rules hide from the member. A dataset that they see whole may be absent. */
export function useRestrictions(): ReadonlyMap<string, Restriction> {
  return use(RestrictionsContext);
}
