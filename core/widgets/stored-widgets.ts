import { z } from 'zod';

import { getTypeSchema, WIDGET_TYPES } from './widget-types';
import { type WidgetDefinition, widgetPlacementSchema } from './widgets';

/** Stands in for a definition with a type, property or value that this release does not know. */
interface UnsupportedDefinition {
  type: 'unsupported';
  title: string;
}

export type StoredDefinition = WidgetDefinition | UnsupportedDefinition;

/** Release 1 stored any of these options with any of these types. A type that lacks one ignores it. */
const RELEASE_1_TYPES = ['line', 'bar', 'kpi', 'table', 'image'];
const RELEASE_1_OPTION_PATHS =
  'format sort topCount grain comparison dateField target goodDirection denominator transform isBinned splitBy seriesLayout columns rowSort caption'
    .split(' ')
    .map((key) => `options.${key}`);

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** The paths, such as `options.format.notation`, that `stored` has and `parsed` lacks. */
function listDroppedPaths(stored: unknown, parsed: unknown): string[] {
  if (!isObject(stored) || !isObject(parsed)) return [];
  return Object.keys(stored).flatMap((key) =>
    key in parsed ? listDroppedPaths(stored[key], parsed[key]).map((path) => `${key}.${path}`) : [key],
  );
}

function isParsedWithoutLoss(stored: Record<string, unknown>, definition: WidgetDefinition): boolean {
  const ignoredPaths = RELEASE_1_TYPES.includes(definition.type) ? RELEASE_1_OPTION_PATHS : [];
  return listDroppedPaths(stored, definition).every((path) => ignoredPaths.includes(path));
}

function parseStoredDefinition(stored: Record<string, unknown>): StoredDefinition {
  const type = WIDGET_TYPES.find((knownType) => knownType === stored.type);
  const definition = type && getTypeSchema(type).safeParse(stored).data;
  if (definition && isParsedWithoutLoss(stored, definition)) return definition;
  return { type: 'unsupported', title: typeof stored.title === 'string' ? stored.title : '' };
}

/** A definition that any release may have stored. It also parses its own output. */
export const storedDefinitionSchema = z.looseObject({}).transform(parseStoredDefinition);

/** A widget document that any release may have stored. It also parses its own output. */
export const storedWidgetSchema = widgetPlacementSchema
  .loose()
  .transform(({ id, dashboardId, key, order, ...definition }) => ({
    ...parseStoredDefinition(definition),
    id,
    dashboardId,
    key,
    order,
  }));
export type StoredWidget = z.infer<typeof storedWidgetSchema>;

export function isSupported<Stored extends StoredDefinition>(
  widget: Stored,
): widget is Exclude<Stored, UnsupportedDefinition> {
  return widget.type !== 'unsupported';
}
