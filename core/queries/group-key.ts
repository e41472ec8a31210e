import type { Group } from './results';

/** Distinct for the remainder, the blanks and any text that reads like either. */
export function getGroupKey({ label, other }: Pick<Group, 'label' | 'other'>): string {
  return other ? 'other' : JSON.stringify(label);
}
