import {
  hasNoDays,
  intersectDateBounds,
  listDateRangeFilters,
  readDateBounds,
} from '../queries/date-filters';
import type { ResultHeader } from '../queries/results';
import type { Formatters } from './formatters';
import { getRangeName } from './range-names';

/** "Apr – Dec 2026": the days that a result covers in place of the reporting period. Null without a window. */
export function getWindowName({ applied, today }: ResultHeader, formatters: Formatters): string | null {
  const window = applied.find((filter) => filter.window);
  if (!window) return null;
  const { from, to } = intersectDateBounds(listDateRangeFilters(applied, window.field).map(readDateBounds));
  return from && to && !hasNoDays({ from, to }) ? getRangeName({ from, to }, today, formatters) : null;
}
