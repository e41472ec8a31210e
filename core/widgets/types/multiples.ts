import { z } from 'zod';

import { DomainError } from '../../errors/domain-error';
import type { Query } from '../../queries/query';
import { buildAxisQuery } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema } from '../type-contract';
import { LINE_TRAITS } from './line';

/** These fill rows of two, three or four panels. */
export const PANEL_COUNTS = { default: 12, max: 24 };

export const multiplesSchema = createDefinitionSchema(
  'multiples',
  sharedOptionsSchema
    .pick({
      format: true,
      grain: true,
      denominator: true,
      isBinned: true,
      splitBy: true,
      metric: true,
      window: true,
    })
    .extend({
      /** The largest values of `splitBy` get a panel each. */
      panelCount: z.int().min(1).max(PANEL_COUNTS.max),
    }),
);

export const MULTIPLES_TRAITS: typeof LINE_TRAITS = {
  ...LINE_TRAITS,
  dimensionTypes: ['date', 'number'],
  defaultComparison: 'none',
};

export function buildMultiplesQuery({
  options,
  ...definition
}: z.output<typeof multiplesSchema>): Query<'chart'> {
  if (!options.splitBy) throw new DomainError('dimensionMissing');
  const seriesCount = options.panelCount ?? PANEL_COUNTS.default;
  return buildAxisQuery({ ...definition, options: { ...options, seriesCount } }, MULTIPLES_TRAITS);
}
