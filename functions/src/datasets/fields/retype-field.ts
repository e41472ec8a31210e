import type { ParsedInput } from '@core/api/callables';
import type { Notation, RetypePreview } from '@core/api/fields';
import { type DatasetField, type FieldType, isDateType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import { getExactColumn } from '../../engine/time-columns';
import type { Caller } from '../../platform/callable';
import { requireModifiableDataset } from '../dataset-access';
import { quoteText } from '../files/questions';
import { loadColumn } from '../load-table';
import { readTimeZone } from '../loads/load-target';
import { findStoredKeyError } from '../rows/dataset-key';
import {
  applyDatasetChanges,
  type DatasetChanges,
  getColumnAddress,
  type StoredDataset,
} from '../stored-dataset';
import { requireDatasetField } from './change-fields';
import { previewRetype } from './preview-retype';

async function previewStoredField(
  dataset: StoredDataset,
  field: DatasetField,
  type: FieldType,
  notation?: Notation,
) {
  if (!dataset.fields.includes(field)) throw new DomainError('fieldTypeDerived', { field: field.name });
  const isAsLoaded = !isDateType(field.type) && !getColumnAddress(dataset, field).conversion;
  const zones = { timeZone: await readTimeZone(dataset.workspaceId), headerText: isAsLoaded ? field.id : '' };
  return {
    zones,
    preview: await previewRetype(getExactColumn(await loadColumn(dataset, field)), type, zones, notation),
  };
}

export async function previewFieldType(
  { datasetId, name, type }: ParsedInput<'previewFieldType'>,
  { userId }: Caller,
): Promise<RetypePreview> {
  const dataset = await requireModifiableDataset(datasetId, userId);
  return (await previewStoredField(dataset, requireDatasetField(dataset, name), type)).preview;
}

/**
 * Completes `changes`, which give `field` the type `type`. No run is rewritten: the field gets a new column, which
 * runs derive from its old one until the job has rewritten them. So the change is atomic, and loads stay undoable.
 */
export async function addConversion(
  dataset: StoredDataset,
  changes: DatasetChanges,
  field: DatasetField,
  { type, notation, invalidValues }: ParsedInput<'saveField'> & { type: FieldType },
): Promise<DatasetChanges> {
  const { zones, preview } = await previewStoredField(dataset, field, type, notation ?? {});
  const reading = preview.readings[0]!;
  if (preview.readings.length > 1) {
    throw new DomainError('fieldValuesAmbiguous', {
      field: field.name,
      value: quoteText(String(reading.samples[0]?.before)),
      option: 'notation',
    });
  }
  if (preview.invalidRowCount > 0 && invalidValues !== 'blank') {
    const value = quoteText(String(preview.invalidValues[0]?.value));
    throw new DomainError('fieldValuesInvalid', {
      field: field.name,
      value,
      rowCount: preview.invalidRowCount,
      option: 'invalidValues',
    });
  }

  const { key } = getColumnAddress(applyDatasetChanges(dataset, changes), { ...field, type });
  const conversion = {
    sourceKey: getColumnAddress(dataset, field).key,
    sourceType: field.type,
    notation: reading.notation,
    ...zones,
  };
  const allChanges = { ...changes, columnConversions: { ...dataset.columnConversions, [key]: conversion } };
  const keyError =
    dataset.key.includes(field.id) && (await findStoredKeyError(applyDatasetChanges(dataset, allChanges)));
  if (keyError) throw keyError;
  return allChanges;
}
