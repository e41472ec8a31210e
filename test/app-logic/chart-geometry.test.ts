import { pairs, range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { widgetDefinitionSchema } from '@core/widgets/widgets';

import { getBarSegments } from '@/dashboard/charts/chart-series';
import { createPlotLayout, findNearestIndex, getX } from '@/dashboard/charts/plot-layout';
import { createValueAxis, formatTicks } from '@/dashboard/charts/value-axis';
import { getFormatters } from '@/i18n/use-formatters';
import { getSeriesLayout } from '@core/wording/series-layout';

const formatEnglishTicks = (ticks, style = 'number') => formatTicks(ticks, { style }, getFormatters('en'));

function createLayout(labels, size = { width: 262, height: 176, fontSize: 11 }) {
  return createPlotLayout(
    {
      labels,
      cycleLength: 12,
      labelAlignment: 'center',
      values: [0, 402_118],
      includesZero: false,
      formatTicks: formatEnglishTicks,
    },
    size,
  );
}

describe('value axis', () => {
  it('ends on round ticks', () => {
    expect(createValueAxis([262_000, 402_118], false, 2).ticks).toEqual([200_000, 400_000, 600_000]);
  });

  it('starts bars at zero', () => {
    expect(createValueAxis([90, 100], true, 3).domain[0]).toBe(0);
  });

  it('has no fractional ticks for whole values', () => {
    expect(createValueAxis([0, 1], true, 3).ticks).toEqual([0, 1]);
  });

  it('holds every value and labels each tick differently, at any magnitude', () => {
    const series = fc
      .tuple(
        fc.array(fc.integer({ min: -999, max: 999 }), { minLength: 1 }),
        fc.constantFrom(0, 1e6),
        fc.integer({ min: -12, max: 15 }),
      )
      .map(([digits, offset, exponent]) => digits.map((digit) => Number(`${digit + offset}e${exponent}`)));
    fc.assert(
      fc.property(
        series,
        fc.boolean(),
        fc.constantFrom('number', 'currency', 'percent'),
        (values, includesZero, style) => {
          const { domain, ticks } = createValueAxis(values, includesZero, 3);

          expect(values.filter((value) => value < domain[0] || value > domain[1])).toEqual([]);
          expect(ticks.length).toBeGreaterThan(1);
          expect(new Set(formatEnglishTicks(ticks, style)).size).toBe(ticks.length);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('plot layout', () => {
  it('neither overlaps nor clips labels, at any width and text size', () => {
    const labels = fc.array(fc.string({ minLength: 1, maxLength: 60, size: 'max' }), {
      minLength: 1,
      maxLength: 50,
      size: 'max',
    });
    fc.assert(
      fc.property(
        labels,
        fc.constantFrom(262, 332, 900),
        fc.constantFrom(11, 15.4),
        (texts, width, fontSize) => {
          const { axisLabels } = createLayout(texts, { width, height: 176, fontSize });
          const edges = [
            0,
            ...axisLabels.flatMap((label) => [label.x - label.width / 2, label.x + label.width / 2]),
            width,
          ];

          expect(axisLabels.length).toBeGreaterThan(0);
          expect(pairs(edges).filter(([left, right]) => left > right)).toEqual([]);
        },
      ),
      { seed: 1 },
    );
  });

  it('finds the nearest point, also for a touch beyond either end', () => {
    const { frame } = createLayout(range(50).map(String));

    expect([-20, getX(frame, 17) + 1, 999].map((x) => findNearestIndex(frame, x))).toEqual([0, 17, 49]);
  });
});

describe('bar segments', () => {
  const createSeries = (value, isVisible = true) => ({ values: [value], isVisible });
  const getExtents = (seriesList, layout) =>
    getBarSegments(seriesList, 0, layout).map(({ from, to }) => [from, to]);

  it('stacks positive and negative values apart', () => {
    expect(getExtents([createSeries(3), createSeries(-2), createSeries(4)], 'stacked')).toEqual([
      [0, 3],
      [0, -2],
      [3, 7],
    ]);
  });

  it('keeps a hidden series in the whole of a 100% bar', () => {
    expect(getExtents([createSeries(3, false), createSeries(1)], 'percent')).toEqual([[0, 0.25]]);
  });

  it('never stacks averages', () => {
    const widget = widgetDefinitionSchema.parse({
      type: 'bar',
      aggregation: 'avg',
      options: { splitBy: 'region', seriesLayout: 'stacked' },
    });

    expect(getSeriesLayout(widget)).toBe('grouped');
  });
});
