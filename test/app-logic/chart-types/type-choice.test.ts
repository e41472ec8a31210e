import { buildWidgetQuery, widgetDefinitionSchema } from '@core/widgets/widgets';
import { ORDERS_PROFILE } from '@test/support/field-profiles';
import { describe, expect, it } from 'vitest';

import { changeType } from '@/dashboard/editor/widget-form/change-type';
import { recommendTypes } from '@/dashboard/proposals/type-recommendations';
import { createDefaultCombo } from '@/dashboard/widgets/combo/combo-defaults';
import { createDefaultFunnel } from '@/dashboard/widgets/funnel/funnel-defaults';
import { createDefaultHeatmap } from '@/dashboard/widgets/heatmap/heatmap-defaults';
import { createDefaultKpi } from '@/dashboard/widgets/kpi/kpi-defaults';
import { createDefaultLine } from '@/dashboard/widgets/line/line-defaults';
import { createDefaultMultiples } from '@/dashboard/widgets/multiples/multiples-defaults';
import { createDefaultRetention } from '@/dashboard/widgets/retention/retention-defaults';
import { createDefaultScatter } from '@/dashboard/widgets/scatter/scatter-defaults';
import { createDefaultWaterfall } from '@/dashboard/widgets/waterfall/waterfall-defaults';

const { fields } = ORDERS_PROFILE;
const DEFAULTS = [
  createDefaultCombo,
  createDefaultFunnel,
  createDefaultHeatmap,
  createDefaultKpi,
  createDefaultLine,
  createDefaultMultiples,
  createDefaultRetention,
  createDefaultScatter,
  createDefaultWaterfall,
].map((createDefault) => createDefault(ORDERS_PROFILE));
const SPLIT_LINE = widgetDefinitionSchema.parse({
  type: 'line',
  datasetId: 'orders',
  dimension: 'Day',
  options: { metric: 'Margin', splitBy: 'Product' },
});

function convertWidget(definition, type) {
  return changeType(
    definition,
    DEFAULTS.find((defaults) => defaults.type === type),
    fields,
  );
}

describe('changeType', () => {
  it.each(DEFAULTS)('turns every type into a complete $type', ({ type }) => {
    expect(() =>
      DEFAULTS.map((definition) => buildWidgetQuery(convertWidget(definition, type))),
    ).not.toThrow();
  });

  it.each(['heatmap', 'multiples'])('keeps both fields of a split line through a %s', (type) => {
    expect(convertWidget(convertWidget(SPLIT_LINE, type), 'line')).toMatchObject({
      dimension: 'Day',
      options: SPLIT_LINE.options,
    });
  });

  it.each(['combo', 'scatter', 'funnel', 'waterfall'])('keeps a named metric through a %s', (type) => {
    expect(convertWidget(convertWidget(SPLIT_LINE, type), 'line').options.metric).toBe('Margin');
  });
});

describe('recommendTypes', () => {
  it('follows the chosen fields', () => {
    expect(recommendTypes(SPLIT_LINE, fields, [])).toEqual(['line', 'pivot', 'multiples', 'heatmap']);
  });

  it('recommends retention for a dataset with a customer and a date', () => {
    expect(recommendTypes(null, fields, [])).toContain('retention');
  });

  it('recommends no funnel for a dataset without stages', () => {
    expect(recommendTypes(null, fields, [])).not.toContain('funnel');
  });
});
