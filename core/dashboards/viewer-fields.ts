import { type Field, getFieldKey } from '../datasets/fields';
import { MAX_GROUPS } from '../common/limits';
import { getWidgetFieldNames, type WidgetDefinition } from '../widgets/widgets';

export interface FieldProfile extends Field {
  blankCount: number;
  /** Non-blank cells. */
  valueCount: number;
  distinctCount: number;
  /** Numbers and ISO dates only. */
  min: number | string | null;
  max: number | string | null;
  /** 0 unless the field holds numbers. */
  decimalPlaces: number;
}

/** A text field in which no value repeats identifies single rows, so it stays closed however short it is. */
export function isOpenToViewersByDefault(
  profile: FieldProfile,
  widgets: readonly WidgetDefinition[],
): boolean {
  const key = getFieldKey(profile.name);
  const isUsed = widgets.flatMap(getWidgetFieldNames).some((name) => getFieldKey(name) === key);
  const isCategory =
    profile.type === 'text' &&
    profile.distinctCount <= MAX_GROUPS &&
    profile.distinctCount < profile.valueCount;
  return isUsed || isCategory || profile.type === 'date';
}
