import { hash } from 'ohash';
import { z } from 'zod';

import { idSchema } from '../common/primitives';
import type { SharedOptions } from './shared-options';
import {
  getTypeSchema,
  getWidgetTraits,
  type TypeSchema,
  WIDGET_TYPES,
  type WidgetType,
} from './widget-types';

export type { ValueFormat } from '../datasets/value-format';
export { type Aggregation, AGGREGATIONS, isAdditive } from '../queries/aggregations';
export type { RowSort } from '../queries/query';
export { buildWidgetQuery, getWidgetTraits, WIDGET_TYPES, type WidgetType } from './widget-types';

type UnionMember = z.output<TypeSchema>;
type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;
type ValueInUnion<Union, Key> = Union extends unknown ? Union[Key & keyof Union] : never;

export type WidgetOptionKey = KeyOfUnion<UnionMember['options']>;
/** The options of all types together. */
export type WidgetOptions = { [Key in WidgetOptionKey]?: ValueInUnion<UnionMember['options'], Key> };

/** Declares the other types' options as undefined, so that shared code can read any option without narrowing. */
type WithAllOptionKeys<Member extends UnionMember> = Member extends unknown
  ? Member & { options: Partial<Record<Exclude<WidgetOptionKey, keyof Member['options']>, undefined>> }
  : never;

export type WidgetDefinition = WithAllOptionKeys<UnionMember>;

type DefinitionInput = Omit<z.input<TypeSchema>, 'options'> & {
  options?: WidgetOptions | z.input<TypeSchema>['options'];
};

/** Parsing drops the options that the definition's type does not have. */
export const widgetDefinitionSchema: z.ZodType<WidgetDefinition, DefinitionInput> = z.lazy(() =>
  z.discriminatedUnion('type', WIDGET_TYPES.map(getTypeSchema) as [TypeSchema, ...TypeSchema[]]),
);

/** What `widgets/{dashboardId}_{slot}` holds beside the definition. Slots 0–19 let the rules cap the count. */
export const widgetPlacementSchema = z.object({
  id: idSchema,
  dashboardId: idSchema,
  /** Random and permanent. A slot is reused, so bookmarks and view state refer to this, never to `id`. */
  key: z.string().default(''),
  order: z.int(),
});

export const widgetSchema = widgetDefinitionSchema.and(widgetPlacementSchema);
export type Widget = z.infer<typeof widgetSchema>;

/** Whether the widget reads a dataset at all. */
export function hasQuery({ type }: { type: WidgetType }): boolean {
  return getWidgetTraits(type).content !== 'static';
}

/** Whether the widget shows aggregates of its `measure`. Another type may name a `measure` and not show it. */
export function showsMeasure({ type }: { type: WidgetType }): boolean {
  return getWidgetTraits(type).content === 'measure';
}

/** Whether the widget shows single rows of its dataset. */
export function showsRows({ type }: { type: WidgetType }): boolean {
  return getWidgetTraits(type).content === 'rows';
}

export function hasDimension({ type }: { type: WidgetType }): boolean {
  return getWidgetTraits(type).dimensionTypes.length > 0;
}

/** The fields by which the widget groups rows. */
export function listDimensionNames(definition: WidgetDefinition): string[] {
  if (!hasDimension(definition)) return [];
  const { splitBy, innerDimension, columnDimension, cohortField } = definition.options;
  return [definition.dimension, splitBy, innerDimension?.field, columnDimension?.field, cohortField].flatMap(
    (name) => name ?? [],
  );
}

export function listOptionKeys(type: WidgetType): WidgetOptionKey[] {
  return getTypeSchema(type).shape.options.in.unwrap().keyof().options;
}

/** Whether those of `options` that the type has are valid for it. */
export function acceptsOptions(type: WidgetType, options: WidgetOptions): boolean {
  return widgetDefinitionSchema.safeParse({ type, options }).success;
}

export function getComparison({ type, options }: WidgetDefinition): SharedOptions['comparison'] {
  return options.comparison ?? getWidgetTraits(type).defaultComparison;
}

/** The definition with those of `changes` that its type has. An undefined value removes the option. */
export function mergeOptions(
  { type, options, ...properties }: WidgetDefinition,
  changes: WidgetOptions,
): WidgetDefinition {
  const entries = Object.entries({ ...options, ...changes }).filter(([, value]) => value !== undefined);
  return { ...widgetDefinitionSchema.parse({ type, options: Object.fromEntries(entries) }), ...properties };
}

export function getWidgetId(dashboardId: string, slot: number): string {
  return `${dashboardId}_${slot}`;
}

export function getDashboardIdOfWidget(widgetId: string): string | undefined {
  return /^(.+)_\d+$/.exec(widgetId)?.[1];
}

/** Equal on app and server for equal definitions, so a result can be matched with the widget it answers. */
export function getDefinitionHash(definition: WidgetDefinition): string {
  // Parsing drops the document's own fields and fixes key order; JSON drops undefined options.
  return hash(JSON.stringify(getTypeSchema(definition.type).parse(definition)));
}
