import IconHistory from '@tabler/icons-react-native/IconHistory';
import { useTranslation } from 'react-i18next';

import type { FacetsResult } from '@core/api/facets';
import type { Filter } from '@core/queries/filters';
import { isSameMetric } from '@core/queries/metric-filters';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { getFilterSignature } from '@/utils/filter-signature';

import { findSelection, isFilterOnField } from './selections';
import type { FilterDraft } from './use-filter-draft';

const MAX_CHIP_COUNT = 8;

interface RecentFiltersProps {
  /** Latest first. */
  filters: readonly Filter[];
  result: FacetsResult;
  draft: FilterDraft;
}

/** A chip for each recently applied filter whose field and metric this sheet offers. */
export function RecentFilters({ filters, result: { fields, metrics = [] }, draft }: RecentFiltersProps) {
  const { t } = useTranslation('sheet');
  const { describeFilter } = useFilterDescriber();
  const choices = filters
    .filter(
      ({ condition }) =>
        !condition || metrics.some(({ reference }) => isSameMetric(reference, condition.metric)),
    )
    .flatMap((filter) => {
      const field = fields.find((candidate) => isFilterOnField(filter, candidate));
      return field ? [{ filter, field }] : [];
    })
    .slice(0, MAX_CHIP_COUNT);
  if (choices.length === 0) return null;

  return (
    <ChipRow role="group" label={t('recent.title')}>
      {choices.map(({ filter, field }) => {
        const signature = getFilterSignature(filter);
        const selection = findSelection(draft.selections, field);
        const isSelected =
          selection && getFilterSignature({ ...selection, scope: filter.scope }) === signature;
        return (
          <Chip
            key={signature}
            role="checkbox"
            icon={IconHistory}
            label={describeFilter(filter)}
            accessibilityLabel={t('recent.choice', { filter: describeFilter(filter) })}
            isSelected={isSelected}
            onPress={() => draft.select(field, isSelected ? undefined : filter)}
          />
        );
      })}
    </ChipRow>
  );
}
