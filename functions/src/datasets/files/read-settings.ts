import type { Language } from '@core/common/languages';
import type { DatasetField, Field } from '@core/datasets/fields';
import type { Answer, ReadOptions } from '@core/datasets/file-reading';

/** A field of a new dataset has no `id` yet; its name will become its id. */
export interface TargetField extends Field, Partial<Pick<DatasetField, 'id' | 'addedAtVersion'>> {
  /** Of a field with `addedAtVersion`: some stored row has a value in it. */
  hasValues?: boolean;
}

export interface ReadSettings {
  /** Guessed from the file when undefined. */
  fields?: readonly TargetField[];
  /** Replace the guessed types of the fields that they name. */
  fieldTypes?: readonly Field[];
  /** The workspace's zone, to which times of another zone are converted. */
  timeZone: string;
  /** Of the names that are made up for guessed fields. Default: English. */
  language?: Language;
  contentType?: string;
  options?: ReadOptions;
  /** The file creates its dataset with `fields`, so it is read as it was when they were guessed. */
  isNewDataset?: boolean;
  /** The dataset exists, but has no rows. */
  isDatasetEmpty?: boolean;
  rememberedAnswers?: Answer[];
  /** Columns that earlier files had, and that the dataset does not take. */
  ignoredColumns?: string[];
  /** Gives the values that the dataset already holds in a text field. */
  loadStoredLabels?: (fieldName: string) => Promise<readonly string[]>;
  /** Set if the file replaces whole rows. Tells whether any stored row has a value in the field. */
  replacesValues?: (fieldIndex: number) => Promise<boolean>;
}

export function createsDataset({ fields, isNewDataset = false }: ReadSettings): boolean {
  return isNewDataset || fields === undefined;
}
