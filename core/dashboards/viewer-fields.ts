import { type Field, findField } from '../datasets/fields';
import { listColumnNames } from '../widgets/types/table';
import { listDimensionNames, showsRows, type WidgetDefinition } from '../widgets/widgets';

export interface FieldProfile extends Field {
  blankCount: number;
  /** Non-blank cells. */
  valueCount: number;
  distinctCount: number;
  /** Many long texts, such as comments. They are not compared, so `distinctCount` is `valueCount`. */
  isFreeText?: true;
  /** Numbers and ISO dates only. */
  min: number | string | null;
  max: number | string | null;
  /** 0 unless the field holds numbers. */
  decimalPlaces: number;
  /** Its values have an order of their own, which charts follow by default. */
  hasValueOrder?: boolean;
}

/** The fields whose values `widget` displays: a table's columns, or the fields that it groups by. */
export function listShownFields<T extends Field>(widget: WidgetDefinition, fields: readonly T[]): T[] {
  const names = showsRows(widget) ? listColumnNames(widget) : listDimensionNames(widget);
  return names.flatMap((name) => findField(fields, name) ?? []);
}

/**
 * The names of the fields to open when the author chooses none: what `widgets` show, dates, and the categories
 * that single nobody out. An aggregated number is not among them, because its filter reveals single values.
 */
export function proposeViewerFields(
  fields: readonly Field[],
  widgets: readonly WidgetDefinition[],
  anonymousCategories: readonly string[],
): string[] {
  const shownFields = widgets.flatMap((widget) => listShownFields(widget, fields));
  const categoryNames = new Set(anonymousCategories);
  return fields
    .filter(
      (field) =>
        shownFields.includes(field) ||
        (!field.isHidden && (field.type === 'date' || categoryNames.has(field.name))),
    )
    .map(({ name }) => name);
}
