import { subtractWithoutResidue } from '../common/float-residue';

export type Direction = 'up' | 'down' | 'flat';

export interface Change {
  direction: Direction;
  /** `current - previous`, in the measure's unit. */
  difference: number;
  /** The difference as a fraction of the absolute base. Null for a zero base, and for rates. */
  fraction: number | null;
  /** The difference in percentage points. Null unless the values are rates. */
  points: number | null;
}

/** A magnitude below this fraction of the larger operand is floating-point residue. */
const RELATIVE_TOLERANCE = 1e-12;

/** Returns null when either value is missing. With `isRate`, values are fractions: 0.25 is 25%. */
export function getChange(
  current: number | null | undefined,
  previous: number | null | undefined,
  { isRate = false }: { isRate?: boolean } = {},
): Change | null {
  if (typeof current !== 'number' || typeof previous !== 'number') return null;

  const tolerance = RELATIVE_TOLERANCE * Math.max(Math.abs(current), Math.abs(previous));
  const difference =
    Math.abs(current - previous) <= tolerance ? 0 : subtractWithoutResidue(current, previous);
  const hasBase = Math.abs(previous) > tolerance;
  return {
    direction: getDirection(difference),
    difference,
    fraction: hasBase && !isRate ? difference / Math.abs(previous) : null,
    points: isRate ? difference * 100 : null,
  };
}

function getDirection(difference: number): Direction {
  if (difference === 0) return 'flat';
  return difference > 0 ? 'up' : 'down';
}
