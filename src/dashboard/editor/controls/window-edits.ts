import { type Field, findField } from '@core/datasets/fields';
import { listOptionKeys, mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

/**
 * `definition` with a window in place of its own filter up to today on `mainDate`, such as "Year to date", which a
 * reporting period would cut. Without a period both cover the same days. Null if it has no such filter.
 */
export function convertFilterToWindow(
  definition: WidgetDefinition,
  mainDate: Pick<Field, 'name'>,
): WidgetDefinition | null {
  const { type, options, localFilters } = definition;
  const filter = localFilters.find(
    ({ field, relative, exclude }) => relative?.end === 'today' && !exclude && findField([mainDate], field),
  );
  if (!filter?.relative || options.window || !listOptionKeys(type).includes('window')) return null;
  const { unit, count } = filter.relative;
  return mergeOptions(
    { ...definition, localFilters: localFilters.filter((other) => other !== filter) },
    { window: { unit, count } },
  );
}
