import { describe, expect, it } from 'vitest';

import { countFittingColumns, layOutHeat } from '@/dashboard/charts/heat/heat-layout';
import { createHeatScale } from '@/dashboard/charts/heat/heat-scale';
import { groupByScale } from '@/dashboard/widgets/combo/combo-series';
import { layOutMultiples } from '@/dashboard/widgets/multiples/multiples-layout';
import { layOutWaterfall } from '@/dashboard/widgets/waterfall/waterfall-layout';

const SIZE = { width: 264, height: 300, fontSize: 11 };

describe('groupByScale', () => {
  const REVENUE = { unit: 'USD', values: [900, 1000] };

  it.each([
    ['one unit and size', { unit: 'USD', values: [-200, 300] }, 1],
    ['two currencies', { unit: 'EUR', values: [900, 1000] }, 2],
    ['very different sizes', { unit: 'USD', values: [9, 10] }, 2],
  ])('gives series of %s the right number of scales', (_name, series, scaleCount) => {
    expect(groupByScale([REVENUE, series])).toHaveLength(scaleCount);
  });
});

describe('layOutWaterfall', () => {
  it('starts each step where the last one ended, also across zero', () => {
    const steps = [
      { base: 0, current: 30 },
      { base: 50, current: -50 },
    ];
    expect(layOutWaterfall({ base: 50, current: -20 }, steps).bars).toEqual([
      { from: 0.2, to: 0.7 },
      { from: 0.7, to: 1 },
      { from: 1, to: 0 },
      { from: 0.2, to: 0 },
    ]);
  });

  it('cuts the scale if the steps are small beside the totals', () => {
    const total = { base: 1000, current: 1010 };
    expect(layOutWaterfall(total, [total]).isCut).toBe(true);
  });
});

it('a heat scale gives a loss the same strength as an equal gain', () => {
  const { getStep } = createHeatScale([-10, 40]);
  expect(getStep(-10)).toBe(-getStep(10));
});

it('a heat map of as many columns as fit shows its numbers', () => {
  const content = {
    rowLabels: ['Sept. 2026'],
    columnLabels: ['1'],
    cells: [{ row: 0, column: 0, value: 1, text: '100 %' }],
  };
  const columnLabels = Array(countFittingColumns(content, SIZE.width, SIZE.fontSize)).fill('1');
  expect(layOutHeat({ ...content, columnLabels }, SIZE).showsTexts).toBe(true);
});

it('small multiples mark zero between the ends of their scale', () => {
  const content = {
    labels: ['Jan'],
    cycleLength: 1,
    values: [-70, 260],
    formatTicks: (values) => values.map(String),
  };
  const [panel] = layOutMultiples(content, { panelCount: 2, columnCount: 2 }, SIZE);
  expect(panel.valueTicks.map(({ text }) => text)).toEqual(['-100', '0', '300']);
});
