import { assignColorIndexes } from '@/utils/series-colors';
import { describe, expect, it } from 'vitest';

function assign(seriesKeys, known = {}, colorCount = 3) {
  return Object.fromEntries(assignColorIndexes(seriesKeys, new Map(Object.entries(known)), colorCount));
}

describe('assignColorIndexes', () => {
  it('follows the palette for series that were never drawn', () => {
    expect(assign(['North', 'South'])).toEqual({ North: 0, South: 1 });
  });

  it('keeps the colours when the ranks change', () => {
    expect(assign(['South', 'North'], { North: 0, South: 1 })).toEqual({ North: 0, South: 1 });
  });

  it("does not give a new series a filtered-out series' colour while another is free", () => {
    expect(assign(['West', 'South'], { North: 0, South: 1 })).toEqual({ South: 1, West: 2 });
  });

  it('moves the later of two series that were given the same colour', () => {
    expect(assign(['East', 'North'], { North: 0, South: 1, West: 2, East: 0 })).toEqual({
      North: 0,
      East: 1,
    });
  });
});
