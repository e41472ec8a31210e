import { isEqual } from 'ohash';
import { z } from 'zod';

import type { CallableInput } from '@core/api/callables';
import { type DatasetField, fieldSchema } from '@core/datasets/fields';

export const fieldFormSchema = fieldSchema.extend({ valueOrder: z.array(z.string()), isHidden: z.boolean() });
export type FieldFormValues = z.infer<typeof fieldFormSchema>;

/** `field` is null for a new field. */
export function toFormValues(field: DatasetField | null): FieldFormValues {
  const { name = '', type = 'text', format, valueOrder = [], isHidden = false } = field ?? {};
  return { name, type, format, valueOrder, isHidden };
}

/** Only what the form changed, so that a save undoes no change that was made elsewhere meanwhile. */
export function toSaveInput(
  datasetId: string,
  field: DatasetField | null,
  values: FieldFormValues,
): CallableInput<'saveField'> {
  const initial = toFormValues(field);
  const isChanged = (key: keyof FieldFormValues) => !isEqual(initial[key], values[key]);
  return {
    datasetId,
    name: field?.name ?? values.name,
    isNew: field === null,
    ...(field && isChanged('name') && { newName: values.name }),
    ...(isChanged('type') && { type: values.type }),
    ...(isChanged('format') && { format: values.format }),
    ...(isChanged('valueOrder') && { valueOrder: values.valueOrder.length > 0 ? values.valueOrder : null }),
    ...(isChanged('isHidden') && { isHidden: values.isHidden }),
  };
}
