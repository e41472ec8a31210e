import { expect, it } from 'vitest';

import { datasetFormSchema } from '@/components/datasets/form/dataset-form-schema';

it('marks the later of two fields whose names differ only in letter case', () => {
  const fields = ['Region', 'region'].map((name) => ({ name, type: 'text' }));
  const { error } = datasetFormSchema.safeParse({ name: 'Orders', fields });
  expect(error.issues.map(({ path }) => path)).toEqual([['fields', 1, 'name']]);
});
