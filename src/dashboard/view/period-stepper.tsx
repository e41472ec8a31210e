import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconWorld from '@tabler/icons-react-native/IconWorld';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type DateBounds, hasNoDays } from '@core/queries/date-filters';
import type { StepDirection } from '@core/queries/period-filters';
import { formatIsoDate } from '@core/time/calendar';

import { PeriodSheet } from '@/components/filters/period-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MountOnOpen } from '@/components/ui/mount-on-open';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWorkspace } from '@/contexts/workspace-context';
import type { FilterTarget } from '@/hooks/use-facets';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useFormatters } from '@/i18n/use-formatters';
import { playHaptic } from '@/lib/haptics';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { iconSize, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';
import { isGlobalFilter } from '@/utils/filter-scope';

import { splitPeriods } from '@core/dashboards/default-filters';
import { getRangeName } from '@core/wording/range-names';
import { ComparisonRow } from './comparison-controls';
import { findChosenPeriod, getReportingPeriod, replacePeriod } from './period-changes';
import type { DashboardView } from './use-dashboard-view';

function usePeriodName(bounds: DateBounds | null, hasDateFilter: boolean): string {
  const { t } = useTranslation(['filters', 'period']);
  const formatters = useFormatters();
  const { describeDateBounds } = useFilterDescriber();
  const { today } = useWorkspace().calendar;
  const length = useIsNarrowLayout() ? 'short' : 'long';
  if (!bounds) return t(hasDateFilter ? 'period:title' : 'global.allDates');
  const { from, to } = bounds;
  if (from === null || to === null || hasNoDays(bounds)) return describeDateBounds(bounds);
  return (
    formatters.formatWholeMonths({ from, to }, length) ??
    getRangeName({ from, to }, formatIsoDate(today), formatters)
  );
}

function StepButton({ view, direction }: { view: DashboardView; direction: StepDirection }) {
  const { t } = useTranslation('period');
  return (
    <IconButton
      icon={direction < 0 ? IconChevronLeft : IconChevronRight}
      color={useTheme().colors.brandText}
      label={t(direction < 0 ? 'previous' : 'next')}
      isDisabled={!view.canStep(direction)}
      onPress={() => {
        playHaptic('selection');
        view.stepPeriod(direction);
      }}
    />
  );
}

interface PeriodStepperProps {
  view: DashboardView;
  target: FilterTarget;
  mainDateNames: readonly string[];
  /** False if no widget has a main date that is open to the reader, so that no other period would apply. */
  hasDates: boolean;
  onCompare: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Names the reporting period. The arrows step it, and a tap on the name chooses another. */
export function PeriodStepper({
  view,
  target,
  mainDateNames,
  hasDates,
  onCompare,
  style,
}: PeriodStepperProps) {
  const { t } = useTranslation('period');
  const styles = useStyles();
  const { colors } = useTheme();
  const { describeCondition } = useFilterDescriber();
  const [isOpen, setIsOpen] = useState(false);
  const bounds = getReportingPeriod(view.filters, useWorkspace().calendar);
  const name = usePeriodName(
    bounds,
    view.filters.some(({ type }) => type === 'date'),
  );
  const { periods, others } = splitPeriods(view.filters);
  const chosen = findChosenPeriod(view.filters);
  const isGlobal = chosen !== undefined && isGlobalFilter(chosen);
  const canChoose = hasDates || isGlobal;
  const hasArrows = hasDates && bounds !== null && bounds.from !== null && bounds.to !== null;
  // "December 2026" explains itself, whereas "Dec 11 – Jan 9" does not read as the last 30 days.
  const relative = periods.length === 1 ? chosen?.relative : undefined;
  const isRolling = relative && (relative.count > 1 || relative.unit === 'week' || relative.end === 'today');
  const caption = chosen && isRolling ? describeCondition(chosen) : undefined;
  const isNarrowLayout = useIsNarrowLayout();
  const color = bounds ? colors.brandText : colors.text;

  const labelProps = {
    'aria-label': t(isGlobal ? 'globalLabel' : 'label', { period: caption ? `${name}, ${caption}` : name }),
    style: [styles.name, !hasArrows && styles.paddedName],
  };

  function showComparisons() {
    setIsOpen(false);
    onCompare();
  }

  const label = (
    <>
      {isGlobal && <IconWorld size={iconSize.button} color={color} />}
      {!bounds && <IconCalendar size={iconSize.button} color={color} />}
      <View style={styles.texts}>
        <Text
          variant={isNarrowLayout ? 'caption' : 'body'}
          weight="semibold"
          align="center"
          numberOfLines={2}
          style={[styles.nameText, { color }]}
        >
          {name}
        </Text>
        {caption !== undefined && (
          <Text variant="micro" tone="brand" align="center" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.stepper, style]}>
      <View style={[styles.pill, bounds && styles.selected]} />
      {hasArrows && <StepButton view={view} direction={-1} />}
      {canChoose ? (
        <Touchable {...labelProps} aria-live="polite" onPress={() => setIsOpen(true)}>
          {label}
          {!hasArrows && <IconChevronDown size={iconSize.button} color={color} />}
        </Touchable>
      ) : (
        <View {...labelProps} accessible role="group">
          {label}
        </View>
      )}
      {hasArrows && <StepButton view={view} direction={1} />}
      <MountOnOpen isOpen={isOpen}>
        <PeriodSheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          query={{ ...target, filters: others, selections: [] }}
          notice={isGlobal ? t('globalNotice') : undefined}
          lastRow={<ComparisonRow choice={view.comparison} onPress={showComparisons} />}
          selection={chosen}
          onChange={(period) => view.replaceFilters(replacePeriod(view.filters, period, mainDateNames))}
        />
      </MountOnOpen>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    position: 'absolute',
    top: spacing.xxs,
    bottom: spacing.xxs,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  paddedName: { paddingHorizontal: spacing.md },
  nameText: { lineHeight: 17 },
  texts: { flexShrink: 1 },
}));
