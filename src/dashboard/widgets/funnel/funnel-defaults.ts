import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { splitWords } from '@core/datasets/field-roles';
import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import { ROW_COUNT } from '../../proposals/measure-choices';
import { type DatasetProfile, MAX_DEFAULT_BAR_COUNT } from '../../proposals/widget-defaults';

const STAGE_WORDS = /\b(stage|step|phase|funnel|event|\w*stufe|\w*phase|schritt|etapa|fase|paso)\b/;

export function findStageField(fields: readonly FieldProfile[]): FieldProfile | undefined {
  return fields.find(
    ({ type, name, distinctCount }) =>
      type === 'text' &&
      distinctCount > 1 &&
      distinctCount <= MAX_DEFAULT_BAR_COUNT &&
      STAGE_WORDS.test(splitWords(name)),
  );
}

export function createDefaultFunnel({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const dimension =
    findStageField(fields) ?? rankFields(fields).categories.find(({ type }) => type === 'text');
  return widgetDefinitionSchema.parse({
    type: 'funnel',
    datasetId,
    dimension: dimension?.name,
    options: { measures: [{ measure: ROW_COUNT }] },
  });
}
