import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldKey } from '@core/fields';
import type { Filter } from '@core/filters';
import { hasPermission } from '@core/permissions';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Popover } from '@/components/ui/popover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescription } from '@/hooks/use-filter-description';
import { iconSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface NotAppliedBadgeProps {
  /** The field names that a result reports as skipped. */
  notApplied: readonly string[];
  /** The filters of the request. */
  filters: readonly Filter[];
  /** Shows an icon without the words, for a half-width tile. */
  isCompact?: boolean;
}

function SkippedFilters({ notApplied, filters }: NotAppliedBadgeProps) {
  const { t } = useTranslation('filters');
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
        {t(`notApplied.${reason}`, { field })}
      </Text>
    </View>
  ));
}

/** Marks a widget that ignores a filter. A tap says which filter and why. */
export function NotAppliedBadge({ notApplied, filters, isCompact = false }: NotAppliedBadgeProps) {
  const { t } = useTranslation('filters');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (notApplied.length === 0) return null;

  const label = t('notApplied.badge');
  const open = () => {
    setIsOpen(true);
  };
  return (
    <Popover
      align="end"
      isOpen={isOpen}
      onClose={() => {
        setIsOpen(false);
      }}
      anchor={
        isCompact ? (
          <IconButton
            icon={IconFilterOff}
            size={iconSize.button}
            color={colors.warningText}
            label={label}
            onPress={open}
          />
        ) : (
          <Touchable onPress={open}>
            <Badge tone="warning" label={label} />
          </Touchable>
        )
      }
    >
      <SkippedFilters notApplied={notApplied} filters={filters} />
    </Popover>
  );
}
