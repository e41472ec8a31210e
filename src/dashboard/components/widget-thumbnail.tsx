import { greatest } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WidgetResult } from '@core/queries/results';
import { mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { HeadlineValue } from '../charts/headline-value';
import { SparkColumns } from '../charts/spark-columns';
import { Sparkline } from '../charts/sparkline';
import { ChangeLine } from '../details/change-line';
import { getAxisGroups, getComparedValue, isContinuous } from '../groups';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { getMeasureLabel } from '../hooks/use-widget-title';
import { WIDGET_CATALOG } from '../widget-catalog';
import type { ChangeDescription, WidgetPresenter } from '../widget-presenter';

const TABLE_LINE_COUNT = 3;

interface Headline {
  label: string;
  valueText: string;
  change: ChangeDescription | null;
}

/** `total` is presented without the widget's transform, since a total is never a share. */
function getHeadline(presenter: WidgetPresenter, totalPresenter: WidgetPresenter): Headline {
  const { widget, result, formatters, t } = presenter;
  if (widget.type === 'table') {
    return {
      label: widget.title || t('measures.rows'),
      valueText: formatters.formatCount(result.rowCount),
      change: null,
    };
  }

  const { sort, transform } = widget.options;
  const isRanking = widget.type === 'bar' && !isContinuous(result) && transform !== 'running-total';
  const sign = sort === 'smallest' ? -1 : 1;
  const leader =
    isRanking && greatest(getAxisGroups(result), ({ value }) => (value === null ? NaN : sign * value));
  if (leader) {
    return {
      label: t(sign > 0 ? 'thumbnail.top' : 'thumbnail.lowest', {
        label: presenter.formatGroupLabel(leader),
      }),
      valueText: presenter.formatShort(leader.value),
      change: presenter.describeChange(getComparedValue(leader), leader.previous),
    };
  }
  return {
    label: widget.title || getMeasureLabel(widget, t),
    valueText: totalPresenter.formatShort(result.total),
    change: totalPresenter.describeChange(
      result.comparison?.current.value,
      result.comparison?.previous.value,
    ),
  };
}

function ThumbnailChart({ presenter: { widget, result, formatters } }: { presenter: WidgetPresenter }) {
  const { base: color, tint } = useTheme().accents[WIDGET_CATALOG[widget.type].accent];
  if (result.table) {
    const { columns, rows } = result.table;
    return (
      <View aria-hidden style={styles.tableLines}>
        {rows.slice(0, TABLE_LINE_COUNT).map((row, rowIndex) => (
          <ChartText
            key={rowIndex}
            variant="micro"
            weight="regular"
            numberOfLines={1}
            style={[styles.tableLine, { backgroundColor: tint }]}
          >
            {columns
              .map((column, index) => formatters.formatCell(row[index] ?? null, column.type))
              .join(' · ')}
          </ChartText>
        ))}
      </View>
    );
  }
  if (widget.type === 'bar') {
    return (
      <SparkColumns
        groups={getAxisGroups(result)}
        isRanking={!isContinuous(result)}
        color={color}
        style={styles.chart}
      />
    );
  }
  return (
    <Sparkline
      groups={result.sparkline?.groups ?? getAxisGroups(result)}
      color={color}
      style={styles.chart}
    />
  );
}

/** A widget at a glance: its headline value and change, beside a small chart. */
export function WidgetThumbnail({
  definition,
  result,
}: {
  definition: WidgetDefinition;
  result: WidgetResult;
}) {
  const untransformed = useMemo(() => mergeOptions(definition, { transform: undefined }), [definition]);
  const presenter = useWidgetPresenter(definition, result);
  const { label, valueText, change } = getHeadline(presenter, useWidgetPresenter(untransformed, result));

  return (
    <View style={styles.thumbnail}>
      <View style={styles.headline}>
        <ChartText variant="small" tone="muted" numberOfLines={1}>
          {label}
        </ChartText>
        <HeadlineValue text={valueText} />
        {change ? (
          <ChangeLine change={change} comparison={result.comparison} />
        ) : (
          <ChartText variant="small" tone="muted">
            {presenter.t('rowCount', { ns: 'common', count: result.rowCount })}
          </ChartText>
        )}
      </View>
      <View style={styles.chartSlot}>{result.rowCount > 0 && <ThumbnailChart presenter={presenter} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 84 },
  headline: { flex: 5 },
  chartSlot: { flex: 6 },
  chart: { height: 76 },
  tableLines: { gap: spacing.xs },
  tableLine: { overflow: 'hidden', paddingHorizontal: 6, paddingVertical: spacing.xs, borderRadius: 3 },
});
