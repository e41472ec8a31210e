import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { useState } from 'react';
import { View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { getGroupKey } from '@core/queries/group-key';
import type { Group } from '@core/queries/results';

import { Button } from '@/components/ui/button';
import { spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { getSeriesLayout } from '@core/wording/series-layout';
import { describeBarTarget } from '@core/wording/target-wording';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import { ComparedRanges } from '../details/compared-ranges';
import { DetailsPopover } from '../details/details-popover';
import { describeGroup, prefetchActions, type ValueDetails } from '../details/value-details';
import { getComparedValue } from '../groups';
import { useChartSeries } from '../hooks/use-chart-series';
import { TargetCaption } from '../targets/target-caption';
import { ChartLegend } from './chart-legend';
import type { ChartProps } from './chart-props';
import { getBarSegments } from './chart-series';
import { GestureHint } from './gesture-hint';
import { type RankedBar, RankedBars } from './ranked-bars';

const COLLAPSED_BAR_COUNT = 5;
const MIN_PRINTED_SHARE = 0.01;

function formatShare({ formatters }: WidgetPresenter, share: number): string {
  const isTiny = share > 0 && share < MIN_PRINTED_SHARE;
  return isTiny ? `<${formatters.formatPercent(MIN_PRINTED_SHARE, 0)}` : formatters.formatPercent(share, 0);
}

interface BarTooltipProps {
  barKey: string;
  /** The selected bar's key. A store, so that a tooltip opens and closes without redrawing the bars. */
  selection: StoreApi<string | null>;
  getDetails: () => ValueDetails;
}

function BarTooltip({ barKey, selection, getDetails }: BarTooltipProps) {
  const isSelected = useStore(selection, (selectedKey) => selectedKey === barKey);
  return isSelected && <DetailsPopover details={getDetails()} onClose={() => selection.setState(null)} />;
}

/** Horizontal bars with value and share: the top N, or else the first few until expanded. */
export function RankingChart({
  presenter,
  accent,
  getActions,
  onDrill,
  legend,
  showsAllBars,
}: ChartProps & { showsAllBars: boolean }) {
  const { widget, result, t } = presenter;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selection] = useState(() => createStore<string | null>(() => null));
  const { seriesList, toggleSeries } = useChartSeries(presenter, accent, 'bar', legend);
  const seriesLayout = getSeriesLayout(widget);

  const { sort, topCount } = widget.options;
  const collapsedCount = topCount ?? COLLAPSED_BAR_COUNT;
  // The control is as tall as a bar, so hiding a single bar would save nothing.
  const isCollapsible = !showsAllBars && result.groups.length > collapsedCount + 1;
  const groups = isCollapsible && !isExpanded ? result.groups.slice(0, collapsedCount) : result.groups;
  const leadingValues = groups.slice(0, COLLAPSED_BAR_COUNT).map((group) => group.value);

  const bars = groups.map((group, index): RankedBar & { group: Group } => {
    const label = presenter.formatGroupLabel(group);
    const segments = getBarSegments(seriesList, index, seriesLayout);
    // A remainder of one group comes with that group's name, but is not part of the top N.
    const isRemainder = group.other ?? (index === topCount && sort !== 'label');
    return {
      group,
      key: getGroupKey(group),
      label,
      valueText: presenter.formatShort(group.value, leadingValues),
      detailText: group.share === undefined ? undefined : formatShare(presenter, group.share),
      change: presenter.describeChange(getComparedValue(group), group.previous),
      segments:
        isRemainder && !result.split
          ? segments.map((segment) => ({ ...segment, color: colors.chartMuted }))
          : segments,
      ...describeBarTarget(presenter, group),
      isRemainder,
      isBlank: group.label === null,
    };
  });

  return (
    <View style={styles.chart}>
      {result.split && <ChartLegend items={seriesList} onToggle={toggleSeries} />}
      <View style={styles.bars}>
        <RankedBars
          bars={bars}
          isGrouped={seriesLayout === 'grouped'}
          onPress={({ key }) => selection.setState(key)}
          onLongPress={onDrill && (({ group }) => onDrill(group))}
          onDrillIntent={({ group }) => prefetchActions(getActions(group))}
          renderOverlay={({ key, group }) => (
            <BarTooltip
              barKey={key}
              selection={selection}
              getDetails={() => describeGroup(presenter, group, seriesList, getActions(group))}
            />
          )}
        />
        {bars.some((bar) => bar.change) && (
          <View style={styles.ranges}>
            <ComparedRanges presenter={presenter} prefix={`${t('details.change')}: `} />
          </View>
        )}
      </View>
      <TargetCaption presenter={presenter} />
      {(isCollapsible || onDrill) && (
        <View style={[styles.footer, isCollapsible && styles.splitFooter]}>
          {onDrill && <GestureHint gesture="drill" />}
          {isCollapsible && (
            <Button
              variant="link"
              size="small"
              icon={isExpanded ? IconChevronUp : IconChevronDown}
              label={
                isExpanded ? t('bars.showFewer') : t('bars.showAll', { groupCount: result.groups.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1 },
  bars: { flexGrow: 1, paddingVertical: spacing.xs },
  ranges: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  splitFooter: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between', paddingRight: spacing.sm },
}));
