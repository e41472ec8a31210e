import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { View } from 'react-native';

import { getGroupKey } from '@core/queries/group-key';

import { Button } from '@/components/ui/button';
import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { describeBarTarget } from '@core/wording/target-wording';
import { BarTrack } from '../../charts/bar-track';
import { MarkRow } from '../../charts/mark-row';
import { Swatch } from '../../charts/swatch';
import { TargetCaption } from '../../targets/target-caption';
import { type ComboChartProps, describeComboGroup } from './combo-details';
import { type ComboSeries, groupByScale } from './combo-series';

const COLLAPSED_ROW_COUNT = 5;

/** Categories have no order for a line to follow, so each measure gets a column of bars with their values. */
export function ComboRows({ showsAllRows, ...props }: ComboChartProps & { showsAllRows: boolean }) {
  const { presenter, seriesList, onDrill } = props;
  const { widget, result, t, formatters } = presenter;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = widget.options.topCount ?? COLLAPSED_ROW_COUNT;
  const isCollapsed = !showsAllRows && !isExpanded && result.groups.length > collapsedCount + 1;
  const groups = isCollapsed ? result.groups.slice(0, collapsedCount) : result.groups;
  const targets = groups.map((group) => describeBarTarget(presenter, group).target);
  const scales = groupByScale(seriesList);

  /** Other is left out, as it is of ranked bars. */
  function getDomain(series: ComboSeries): [number, number] {
    const members = scales.find((scale) => scale.includes(series))!;
    const valueLists = [
      ...members.map(({ values }) => values),
      members.includes(seriesList[0]!) ? targets : [],
    ];
    const values = valueLists.flatMap((list) =>
      groups.map(({ other }, index) => (other ? 0 : (list[index] ?? 0))),
    );
    const [min, max] = [Math.min(0, ...values), Math.max(0, ...values)];
    return min === max ? [0, 1] : [min, max];
  }
  const columns = seriesList.map((series) => ({
    ...series,
    domain: getDomain(series),
    texts: series.values.map((value) => formatters.formatCompact(value, series.format)),
  }));
  const measureNames = seriesList.map(({ label }) => label).join(', ');

  return (
    <View style={styles.chart}>
      <View aria-hidden style={[styles.columns, styles.header]}>
        {columns.map(({ key, label, color }) => (
          <View key={key} style={[styles.column, styles.name]}>
            <Swatch color={color} symbol="square" />
            <ChartText variant="caption" numberOfLines={2} style={styles.column}>
              {label}
            </ChartText>
          </View>
        ))}
      </View>
      {groups.map((group, index) => {
        const name = presenter.formatGroupLabel(group);
        return (
          <MarkRow
            key={getGroupKey(group)}
            spokenLabel={`${name}: ${columns.map(({ texts }) => texts[index]).join(', ')} (${measureNames})`}
            getDetails={() => describeComboGroup(props, group)}
            onDrill={onDrill && (() => onDrill(group))}
            style={styles.row}
          >
            <ChartText
              variant="small"
              tone={group.other || group.label === null ? 'muted' : 'default'}
              numberOfLines={2}
            >
              {name}
            </ChartText>
            <View style={styles.columns}>
              {columns.map(({ key, color, values, texts, domain }, column) => (
                <View key={key} style={[styles.column, styles.cell]}>
                  <BarTrack
                    segments={[
                      {
                        key,
                        color: group.other ? colors.chartMuted : color,
                        from: 0,
                        to: values[index] ?? 0,
                      },
                    ]}
                    target={column === 0 ? targets[index] : undefined}
                    domain={domain}
                    thickness={10}
                    isGrouped={false}
                  />
                  <ChartText variant="caption" weight="semibold" isTabular numberOfLines={1}>
                    {texts[index]}
                  </ChartText>
                </View>
              ))}
            </View>
          </MarkRow>
        );
      })}
      <TargetCaption presenter={presenter} />
      {isCollapsed && (
        <Button
          variant="link"
          size="small"
          icon={IconChevronDown}
          label={t('bars.showAll', { groupCount: result.groups.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1, paddingBottom: spacing.xs },
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  column: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minWidth: 72 },
  cell: { gap: spacing.xs, minWidth: 72 },
  row: { gap: spacing.xs, paddingVertical: 6 },
}));
