import type { DateRange, Grain, IsoDate } from './calendar';
import type { CellValue, Field } from './fields';
import type { FieldProfile } from './viewer-fields';

export interface Group {
  /** Null for blanks, `YYYY-MM-DD` for a period's first day, `Other` for the remainder. */
  label: string | null;
  value: number | null;
  /** Marks the remainder, which is distinct from a real value named Other. */
  other?: true;
  rowCount: number;
  /** Fraction of the total. Present only where groups add up to the total and none is negative. */
  share?: number;
  /** The period is cut short by the date filter or by the start or end of the data. */
  partial?: true;
  /** A number bin: `from` included, `to` excluded. */
  bin?: { from: number; to: number };
  /** The same group, or the corresponding period, in the comparison range: like for like. */
  previous?: number | null;
}

/** One value of `options.splitBy`. */
export interface Series {
  label: string | null;
  other?: true;
  /** Parallel to `WidgetResult.groups`. */
  values: (number | null)[];
}

/** Describes `groups` when the dimension is a date: periods in date order, then Other, then blank. */
export interface Timeline {
  grain: Grain;
  /** The grains that suit the filtered span, for the tile's switch. */
  grains: Grain[];
  /** The days that the returned periods cover. */
  range: DateRange;
  /** The days that the groups' `previous` values cover. */
  previousRange?: DateRange;
  hasEarlierPage: boolean;
}

export interface Comparison {
  dateField: string;
  /** `latest-month`: no date filter applies, so the latest month with data is compared, not the total. */
  basis: 'filter' | 'latest-month';
  current: DateRange & { value: number | null };
  previous: DateRange & { value: number | null };
  /** The data ends inside the current range, and both ranges are cut to the same length. */
  partial: boolean;
}

export interface TablePage {
  columns: Field[];
  rows: CellValue[][];
  pageIndex: number;
}

export interface DatasetStamp {
  datasetId: string;
  datasetVersion: number;
  /** When the dataset last changed, in epoch milliseconds. */
  dataUpdatedAt: number;
}

export interface FilteredResult extends DatasetStamp {
  /** `getDefinitionHash` of the widget that was answered. */
  definitionHash: string;
  /** The workspace's date on which relative ranges were resolved. */
  today: IsoDate;
  /** Field names of the caller's filters that were skipped. */
  notApplied: string[];
  /** Rows that pass all filters. */
  rowCount: number;
}

export interface WidgetResult extends FilteredResult {
  /** One group for a KPI, none for a table. */
  groups: Group[];
  /** The aggregation over all rows that pass the filters. */
  total: number | null;
  /** Decimal places of the measure's column. */
  decimalPlaces: number;
  dimension: Field | null;
  timeline?: Timeline;
  /** Present when the dataset has a date field and the widget compares. */
  comparison?: Comparison;
  /** A KPI's value per period, in date order. */
  sparkline?: { grain: Grain; groups: Group[] };
  split?: { field: Field; series: Series[] };
  table?: TablePage;
}

export interface RowsResult extends FilteredResult {
  table: TablePage;
}

export interface ProfileResult extends DatasetStamp {
  rowCount: number;
  /** Stored fields, then calculated ones. */
  fields: FieldProfile[];
}
