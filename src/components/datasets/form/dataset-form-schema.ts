import { z } from 'zod';

import { datasetNameSchema } from '@core/datasets/datasets';
import { fieldSchema, findField } from '@core/datasets/fields';

/** `fieldListSchema` reports a repeated name for the whole list; a form must mark the field that repeats it. */
const formFieldsSchema = z.array(fieldSchema).superRefine((fields, context) => {
  fields.forEach((field, index) => {
    if (findField(fields, field.name) !== field) context.addIssue({ code: 'custom', path: [index, 'name'] });
  });
});

export const datasetFormSchema = z.object({ name: datasetNameSchema, fields: formFieldsSchema });
export type DatasetFormValues = z.infer<typeof datasetFormSchema>;

export const nameFormSchema = datasetFormSchema.pick({ name: true });
