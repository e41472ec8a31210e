import { z } from 'zod';

import type { WidgetTraits } from './type-contract';
import { BAR_TRAITS, barSchema } from './types/bar';
import { IMAGE_TRAITS, imageSchema } from './types/image';
import { KPI_TRAITS, kpiSchema } from './types/kpi';
import { LINE_TRAITS, lineSchema } from './types/line';
import { TABLE_TRAITS, tableSchema } from './types/table';

/** In the gallery's order. `firestore.rules` lists the same types. */
export const widgetUnionSchema = z.discriminatedUnion('type', [
  lineSchema,
  barSchema,
  kpiSchema,
  tableSchema,
  imageSchema,
]);

export const WIDGET_TYPES = widgetUnionSchema.options.map(({ shape }) => shape.type.value);
export type WidgetType = (typeof WIDGET_TYPES)[number];

export const WIDGET_TRAITS: Record<WidgetType, WidgetTraits> = {
  line: LINE_TRAITS,
  bar: BAR_TRAITS,
  kpi: KPI_TRAITS,
  table: TABLE_TRAITS,
  image: IMAGE_TRAITS,
};
