import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const kpiSchema = createDefinitionSchema(
  'kpi',
  sharedOptionsSchema.pick({
    format: true,
    grain: true,
    comparison: true,
    dateField: true,
    target: true,
    goodDirection: true,
    denominator: true,
  }),
);

export const KPI_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: [],
  isSequential: false,
  defaultComparison: 'previous-period',
};
