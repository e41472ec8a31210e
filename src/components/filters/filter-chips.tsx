import IconCornerDownRight from '@tabler/icons-react-native/IconCornerDownRight';
import IconWorld from '@tabler/icons-react-native/IconWorld';
import { useTranslation } from 'react-i18next';

import type { Filter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';

import { Chip } from '@/components/ui/chip';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { getFilterScope } from '@/utils/filter-scope';

const SCOPE_ICONS = { global: IconWorld, local: undefined, drill: IconCornerDownRight };

interface FilterChipsProps {
  filters: readonly Filter[];
  onPress?: (filter: Filter) => void;
  onRemove: (filter: Filter) => void;
}

/** A removable chip for each filter, marked with its scope. */
export function FilterChips({ filters, onPress, onRemove }: FilterChipsProps) {
  const { t } = useTranslation('filters');
  const { describeCondition, describeFilter } = useFilterDescriber();

  return filters.map((filter, index) => (
    <Chip
      key={index}
      isSelected
      icon={SCOPE_ICONS[getFilterScope(filter)]}
      label={isPeriodFilter(filter) ? describeCondition(filter) : describeFilter(filter)}
      accessibilityLabel={t(`chip.${getFilterScope(filter)}`, { filter: describeFilter(filter) })}
      onPress={
        onPress &&
        (() => {
          onPress(filter);
        })
      }
      onRemove={() => {
        onRemove(filter);
      }}
    />
  ));
}
