import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { PERIOD_FIELD } from '@core/queries/period-filters';
import { hasPermission } from '@core/workspaces/permissions';

import { Badge } from '@/components/ui/badge';
import { Popover } from '@/components/ui/popover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescription } from '@/hooks/use-filter-description';

interface NotAppliedBadgeProps {
  /** The field names that a result reports as skipped. */
  notApplied: readonly string[];
  /** The filters of the request. */
  filters: readonly Filter[];
}

function SkippedFilters({ notApplied, filters }: NotAppliedBadgeProps) {
  const { t } = useTranslation(['filters', 'period']);
  const describeFilter = useFilterDescription();
  // A viewer is not told whether a field is absent or only closed to viewers.
  const reason = hasPermission(useWorkspace().role, 'build') ? 'missingField' : 'closedField';

  return notApplied.map((field) => (
    <View key={field}>
      {filters
        .filter((filter) => getFieldKey(filter.field) === getFieldKey(field))
        .map((filter, index) => (
          <Text key={index} weight="semibold">
            {describeFilter(filter)}
          </Text>
        ))}
      <Text variant="small" tone="muted">
        {field === PERIOD_FIELD.name ? t('period:notApplied') : t(`notApplied.${reason}`, { field })}
      </Text>
    </View>
  ));
}

/** Marks a widget that ignores a filter. A tap says which filter and why. */
export function NotAppliedBadge({ notApplied, filters }: NotAppliedBadgeProps) {
  const { t } = useTranslation('filters');
  const [isOpen, setIsOpen] = useState(false);
  if (notApplied.length === 0) return null;

  return (
    <Popover
      align="end"
      isOpen={isOpen}
      onClose={() => {
        setIsOpen(false);
      }}
      anchor={
        <Touchable onPress={() => setIsOpen(true)}>
          <Badge tone="warning" label={t('notApplied.badge')} />
        </Touchable>
      }
    >
      <SkippedFilters notApplied={notApplied} filters={filters} />
    </Popover>
  );
}
