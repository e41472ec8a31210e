import type { LoadResult } from '@core/api/datasets';
import { type ColumnChoice, MAX_COLUMN_CHOICES } from '@core/datasets/column-choices';
import type { DatasetField } from '@core/datasets/fields';
import { mergeAnswers, type ReadOptions } from '@core/datasets/file-reading';

import { planColumnChoices } from '../fields/column-choices';
import type { TargetField } from '../files/read-settings';
import type { FileRows } from '../files/read-table';
import { loadTable } from '../load-table';
import { loadFieldStatistics } from '../segments/read-runs';
import { applyDatasetChanges, type DatasetChanges, type StoredDataset } from '../stored-dataset';
import { commitLoad, type LoadRequest } from './commit-load';
import type { LoadTarget } from './load-target';

async function hasStoredValues(dataset: StoredDataset, field: DatasetField): Promise<boolean> {
  return (await loadFieldStatistics(dataset, field)).some(({ distinctCount }) => distinctCount > 0);
}

async function toTargetField(dataset: StoredDataset, field: DatasetField): Promise<TargetField> {
  if (field.addedAtVersion === undefined) return field;
  return { ...field, hasValues: await hasStoredValues(dataset, field) };
}

/** What the reader needs to know about the dataset that a file is for. */
export async function loadReadSettings(dataset: StoredDataset) {
  return {
    fields: await Promise.all(dataset.fields.map((field) => toTargetField(dataset, field))),
    ignoredColumns: [
      ...dataset.ignoredColumns,
      ...dataset.deletedFields.flatMap(({ id, name }) => [id, name]),
    ],
    isDatasetEmpty: dataset.rowCount === 0,
    rememberedAnswers: dataset.readOptions.answers,
    loadStoredLabels: async (fieldName: string) => {
      const column =
        dataset.rowCount > 0 ? (await loadTable(dataset, [fieldName])).columns.get(fieldName) : null;
      return column?.type === 'text' ? column.labels : [];
    },
  };
}

/** A dataset keeps the answers given for each file, and the formats of the file that first fills it. */
function getDatasetChanges(dataset: StoredDataset, { answers, fields }: FileRows): DatasetChanges {
  const changes: DatasetChanges = {};
  if (answers.length > 0) {
    changes.readOptions = {
      ...dataset.readOptions,
      answers: mergeAnswers(answers, dataset.readOptions.answers),
    };
  }
  if (
    dataset.rowCount === 0 &&
    fields.some(({ format }, index) => format !== dataset.fields[index]?.format)
  ) {
    changes.fields = dataset.fields.map((field, index) => ({ ...field, ...fields[index] }));
  }
  return changes;
}

export async function commitFile(
  target: LoadTarget,
  { bytes, contentType, options }: { bytes: Buffer; contentType: string; options: ReadOptions },
  {
    columnChoices = [],
    ...request
  }: Omit<LoadRequest, 'rows' | 'datasetChanges'> & { columnChoices?: ColumnChoice[] },
): Promise<LoadResult> {
  // Imported on use, which keeps the file parsers out of every other function's cold start.
  const { readTable } = await import('../files/read-table');
  const { timeZone, isNew } = target;
  const columnChanges = planColumnChoices(target.dataset, columnChoices);
  const dataset = applyDatasetChanges(target.dataset, columnChanges);
  const rows = await readTable(bytes, {
    ...(await loadReadSettings(dataset)),
    contentType,
    timeZone,
    options,
    isNewDataset: isNew,
    replacesValues:
      request.mode === 'replace' || request.mode === 'replace-dates'
        ? (index) => hasStoredValues(dataset, dataset.fields[index]!)
        : undefined,
  });
  return commitLoad(target, {
    ...request,
    rows,
    overlap: options.overlap,
    datasetChanges: {
      ...columnChanges,
      ...getDatasetChanges(dataset, rows),
      ...(isNew && { ignoredColumns: rows.skippedColumns.slice(0, MAX_COLUMN_CHOICES) }),
    },
  });
}
