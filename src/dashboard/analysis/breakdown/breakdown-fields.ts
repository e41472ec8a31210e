import { sort } from 'd3-array';

import { type FacetsResult, findFacet, MAX_FACET_VALUES } from '@core/api/facets';
import { type Field, type FieldType } from '@core/datasets/fields';

import { isFieldFixed } from '@/dashboard/open-fields';
import type { GroupSelection } from '@/dashboard/widget-actions';

const TYPE_ORDER: readonly FieldType[] = ['text', 'date', 'number'];

/**
 * The fields worth breaking `selection` down by: small categories first, and none that a filter has narrowed
 * to one value. The chart's own dimension comes first for Other, which it opens, and otherwise last.
 */
export function listBreakdownFields(
  { fields, facets }: FacetsResult,
  { widget, result, group, groupFilters }: GroupSelection,
): Field[] {
  const getRank = ({ name, type }: Field) => {
    if (name !== widget.dimension) return TYPE_ORDER.indexOf(type);
    return group?.other ? -1 : TYPE_ORDER.length;
  };
  const isSmallCategory = (field: Field) => {
    const facet = findFacet(facets, field);
    return facet?.type === 'text' && facet.valueCount > 1 && facet.valueCount <= MAX_FACET_VALUES;
  };
  return sort(
    fields.filter(({ name }) => !isFieldFixed([...result.applied, ...groupFilters], name)),
    getRank,
    (field) => !isSmallCategory(field),
  );
}
