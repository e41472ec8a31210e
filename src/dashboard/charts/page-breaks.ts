import { createContext, type RefCallback, use } from 'react';
import type { View } from 'react-native';

export const PageBreakContext = createContext<RefCallback<View> | undefined>(undefined);

/** The `ref` for each row of a chart that can be longer than a printed page. A page may end above any such row. */
export function usePageBreakRef(): RefCallback<View> | undefined {
  return use(PageBreakContext);
}
