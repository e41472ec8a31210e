import { detectMovement } from '@server/findings/detect-movement';
import { expect, it } from 'vitest';

it('compares an unusual week with the usual value if no ordinary week precedes it', () => {
  const chart = {
    timeline: { grain: 'week' },
    groups: [{ label: '2026-06-08', value: 40 }],
    trend: { direction: 'flat', gaps: [], unusual: ['2026-06-08'], usualValues: [100] },
  };

  expect(detectMovement(chart).base).toEqual({ value: 100 });
});
