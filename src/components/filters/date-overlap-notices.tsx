import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { hasNoDays, listDateOverlaps } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import { isMainDateRange, PERIOD_FIELD } from '@core/queries/period-filters';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { MainDateNamesContext } from './main-dates';
import { isValidSelection } from './selections';

interface DateOverlapNoticesProps {
  /** Of every scope. */
  filters: readonly Filter[];
  onRemove: (globalFilter: Filter) => void;
  style?: StyleProp<ViewStyle>;
}

/** Names the days that remain where a global date range cuts the dashboard's own, and offers to remove it. */
export function DateOverlapNotices({ filters, onRemove, style }: DateOverlapNoticesProps) {
  const styles = useStyles();
  const { t } = useTranslation(['filters', 'common']);
  const mainDateNames = use(MainDateNamesContext);
  const { calendar } = useWorkspace();
  const { describeCondition, describeDateBounds } = useFilterDescriber();

  const unifiedFilters = filters.map((filter) =>
    isMainDateRange(filter, mainDateNames) ? { ...filter, field: PERIOD_FIELD.name } : filter,
  );

  return listDateOverlaps(unifiedFilters.filter(isValidSelection), calendar).map(
    ({ globalFilter, bounds }, index) => (
      <View key={index} style={[styles.notice, style]}>
        <Text role="status" variant="caption" weight="medium" tone="warning" style={styles.message}>
          {t(hasNoDays(bounds) ? 'dates.overlap.none' : 'dates.overlap.some', {
            range: describeCondition(globalFilter),
            dates: describeDateBounds(bounds),
          })}
        </Text>
        <Button
          variant="link"
          size="small"
          label={t('common:remove')}
          accessibilityLabel={t('dates.overlap.remove')}
          onPress={() => onRemove(filters[unifiedFilters.indexOf(globalFilter)]!)}
        />
      </View>
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: 6 },
}));
