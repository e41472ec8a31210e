import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { ChartTable, isTableDisplay } from '../../charts/chart-table';
import { useLegendState } from '../../charts/legend-state';
import { getNegativeColor } from '../../charts/negative-color';
import { hasValues, NoValues } from '../../charts/no-values';
import { SparkColumns } from '../../charts/spark-columns';
import { Sparkline } from '../../charts/sparkline';
import { useChartProps } from '../../charts/use-chart-props';
import { ForecastFrame } from '../../forecast/forecast-frame';
import { getAxisGroups, isContinuous } from '../../groups';
import { useWidgetPresenter } from '../../hooks/use-widget-presenter';
import { THUMBNAIL_CHART_STYLE, ThumbnailLayout, useTotalHeadline } from '../../portal/thumbnail-layout';
import { getResultTable } from '../../result-table';
import type { SnapshotViewProps, ThumbnailProps } from '../widget-module';
import { ComboPlot } from './combo-plot';
import { ComboRows } from './combo-rows';
import { listComboColors, listComboSeries } from './combo-series';

function ComboChart(props: SnapshotViewProps) {
  const { snapshot, title, accent, display } = props;
  const { widget, result } = snapshot;
  const chartProps = useChartProps(props, 'bar');
  const [{ hiddenSeriesKeys }, setLegendState] = useLegendState(snapshot.legend);
  const seriesList = listComboSeries(
    chartProps.presenter,
    listComboColors(useTheme(), accent),
    hiddenSeriesKeys,
  );
  if (!hasValues(result)) return <NoValues snapshot={snapshot} />;
  if (isTableDisplay(display))
    return <ChartTable display={display} table={getResultTable(chartProps.presenter)} />;

  function toggleSeries(toggledKey: string) {
    const hidden = seriesList.filter(({ key, isVisible }) => (key === toggledKey ? isVisible : !isVisible));
    setLegendState({ hiddenSeriesKeys: hidden.map(({ key }) => key) });
  }

  const isOrdered =
    isContinuous(result) || (result.dimension?.type === 'number' && widget.options.sort === 'label');
  return isOrdered && getAxisGroups(result).length > 0 ? (
    <ComboPlot {...chartProps} seriesList={seriesList} title={title} onToggle={toggleSeries} />
  ) : (
    <ComboRows {...chartProps} seriesList={seriesList} showsAllRows={display !== 'tile'} />
  );
}

export function ComboView(props: SnapshotViewProps) {
  return (
    <ForecastFrame {...props} renderChart={(snapshot) => <ComboChart {...props} snapshot={snapshot} />} />
  );
}

/** The first measure's total and columns, under the second measure's line. */
export function ComboThumbnail({ widget, result, accent }: ThumbnailProps) {
  const theme = useTheme();
  const presenter = useWidgetPresenter(widget, result);
  const [lead, second] = listComboSeries(presenter, listComboColors(theme, accent));
  const groups = getAxisGroups(result);
  return (
    <ThumbnailLayout
      headline={{ ...useTotalHeadline(widget, result), label: lead!.label }}
      rowCount={result.rowCount}
    >
      <View style={THUMBNAIL_CHART_STYLE}>
        {second && isContinuous(result) && (
          <Sparkline
            groups={groups.map((group, index) => ({ ...group, value: second.values[index] ?? null }))}
            style={styles.line}
          />
        )}
        <SparkColumns
          groups={groups}
          isRanking={!isContinuous(result)}
          color={lead!.color}
          negativeColor={getNegativeColor(presenter.widget, theme)}
          style={styles.columns}
        />
      </View>
    </ThumbnailLayout>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 }, columns: { flex: 2 } });
