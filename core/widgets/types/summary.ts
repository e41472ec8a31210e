import { crosstabOptionsSchema } from '../crosstab-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const summarySchema = createDefinitionSchema('summary', crosstabOptionsSchema);

export const SUMMARY_TRAITS: WidgetTraits = {
  content: 'measures',
  isTabular: true,
  dimensionTypes: ['text', 'date', 'number'],
  isSequential: false,
  defaultComparison: 'none',
};
