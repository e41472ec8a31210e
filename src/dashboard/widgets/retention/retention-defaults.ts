import { greatest } from 'd3-array';

import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { hasCodeValues } from '@core/datasets/code-fields';
import { isNamedLikePerson } from '@core/datasets/field-roles';
import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import { hasMeaning } from '../../proposals/field-meanings';
import type { DatasetProfile } from '../../proposals/widget-defaults';

/** The fields whose values can name someone who returns. */
export function listCustomerChoices(fields: readonly FieldProfile[]): FieldProfile[] {
  return fields.filter(({ type, decimalPlaces }) => type !== 'date' && decimalPlaces === 0);
}

/** A field that is named like customers or other people, and whose values repeat. */
export function findCustomerField(fields: readonly FieldProfile[]): FieldProfile | undefined {
  const repeating = fields.filter(
    (field) => (field.type === 'text' || hasCodeValues(field)) && field.distinctCount < field.valueCount,
  );
  return repeating.find((field) => hasMeaning(field, 'customer')) ?? repeating.find(isNamedLikePerson);
}

export function createDefaultRetention({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const dates = fields.filter(({ type }) => type === 'date');
  const dimension = dates.find((field) => !hasMeaning(field, 'origin')) ?? dates[0];
  const customer =
    findCustomerField(fields) ??
    greatest(
      fields.filter(({ type }) => type === 'text'),
      ({ distinctCount }) => distinctCount,
    );
  return widgetDefinitionSchema.parse({
    type: 'retention',
    datasetId,
    dimension: dimension?.name,
    options: customer && { customerField: customer.name },
  });
}
