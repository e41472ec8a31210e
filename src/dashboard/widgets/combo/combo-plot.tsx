import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getValues, toPoints } from '@/utils/points';

import { typography } from '@/theme/tokens';

import { CanvasLabels } from '../../charts/canvas-labels';
import { ChartCanvas } from '../../charts/chart-canvas';
import { ChartFrame, getSpokenSummary } from '../../charts/chart-frame';
import { ChartLegend } from '../../charts/chart-legend';
import { getBarSegments } from '../../charts/chart-series';
import { ColumnSeries } from '../../charts/column-series';
import { describeGroupAxis } from '../../charts/group-axis';
import { LineSeries, listLineValues } from '../../charts/line-series';
import { OffAxisGroups } from '../../charts/off-axis-groups';
import { PeriodBands } from '../../charts/period-bands';
import { PlotAxes } from '../../charts/plot-axes';
import { PlotCursor } from '../../charts/plot-cursor';
import { findNearestIndex } from '../../charts/plot-layout';
import { TrendMarks } from '../../charts/trend-marks';
import { summarizeTrend } from '../../charts/trend-summary';
import { formatTicks } from '../../charts/value-axis';
import { useIsPhoneLandscape } from '../../components/rotate-button';
import { ForecastColumns, ForecastMarks, listForecastBounds } from '../../forecast/forecast-marks';
import { getAxisGroups } from '../../groups';
import { TargetCaption } from '../../targets/target-caption';
import { TargetMarks, useTargetLines } from '../../targets/target-marks';
import { type ComboChartProps, describeComboGroup } from './combo-details';
import { type ComboLayout, getMinComboHeight, layOutCombo } from './combo-layout';
import { groupByScale } from './combo-series';

/** Columns and lines over periods or bins. The sentence, the target and the forecast are those of the first measure. */
export function ComboPlot({
  title,
  onToggle,
  ...props
}: ComboChartProps & { title: string; onToggle: (key: string) => void }) {
  const { presenter, seriesList, onDrill } = props;
  const { result, formatters } = presenter;
  const isLandscape = useIsPhoneLandscape();
  const lead = seriesList[0]!;
  const groups = getAxisGroups(result);
  const trend = summarizeTrend(presenter, useTranslation('trends').t);
  const sentence = trend && { ...trend, text: `${lead.label}: ${trend.text}` };
  const { targetLines, toggleTarget } = useTargetLines(presenter, lead.mark);

  const scales = groupByScale(seriesList.filter(({ isVisible }) => isVisible)).map((members) => {
    const bars = members.filter(({ mark }) => mark === 'bar');
    const lines = members
      .filter(({ mark }) => mark === 'line')
      .map((line) => ({
        ...line,
        values: listLineValues(result, line.values, { isForecast: line === lead }),
      }));
    const hasLead = members.includes(lead);
    const targets = targetLines.filter(({ isVisible }) => isVisible && hasLead);
    return {
      hasLead,
      bars,
      lines,
      targets,
      title: members.map(({ label }) => label).join(', '),
      values: [...bars, ...lines, ...targets]
        .flatMap(({ values }) => getValues(toPoints(values.slice(0, groups.length))))
        .concat(hasLead ? listForecastBounds(groups) : []),
      includesZero: bars.length > 0,
      formatTicks: (values: number[]) => formatTicks(values, members[0]!.format, formatters),
    };
  });

  const LeadForecast = lead.mark === 'bar' ? ForecastColumns : ForecastMarks;
  const renderMarks = ({ panes, fontSize }: ComboLayout) =>
    scales.map(({ hasLead, bars, lines, targets }, index) => {
      const { frame } = panes[index]!;
      return (
        <Fragment key={index}>
          {hasLead && <PeriodBands frame={frame} fontSize={fontSize} presenter={presenter} />}
          {hasLead && <LeadForecast frame={frame} periods={groups} series={lead} />}
          <ColumnSeries
            frame={frame}
            groups={groups}
            segments={groups.map((_group, group) => getBarSegments(bars, group, 'grouped'))}
            layout="grouped"
          />
          {targets.map((line) => (
            <TargetMarks key={line.key} frame={frame} line={line} />
          ))}
          {lines.map((series) => (
            <LineSeries key={series.key} frame={frame} groups={groups} series={series} />
          ))}
          {hasLead && result.trend && (
            <TrendMarks
              frame={frame}
              periods={groups}
              trend={result.trend}
              lineColor={lead.mark === 'line' ? lead.color : undefined}
            />
          )}
        </Fragment>
      );
    });

  return (
    <ChartFrame sentence={sentence}>
      <ChartCanvas
        minHeight={getMinComboHeight(
          Math.max(scales.length, seriesList.length - 1),
          typography.micro.fontSize,
          isLandscape,
        )}
        createLayout={(size) => layOutCombo(describeGroupAxis(presenter, lead.mark === 'bar'), scales, size)}
        renderAxes={({ panes, titles, fontSize }) => (
          <>
            {panes.map((pane, index) => (
              <PlotAxes key={index} layout={pane} />
            ))}
            <CanvasLabels labels={titles} fontSize={fontSize} />
          </>
        )}
        renderMarks={renderMarks}
        findGroupIndex={({ frame }, x) => findNearestIndex(frame, x)}
        renderCursor={({ frame, panes }) => (
          <PlotCursor
            frame={frame}
            groups={groups}
            summary={getSpokenSummary(title, sentence)}
            getDetails={(group) => describeComboGroup(props, group)}
            lines={scales.flatMap(({ lines }, index) =>
              lines.map((line) => ({ ...line, frame: panes[index]!.frame })),
            )}
            onLongPress={onDrill}
          />
        )}
      >
        <ChartLegend
          items={[lead, ...targetLines, ...seriesList.slice(1)]}
          onToggle={(key) => (key === targetLines[0]?.key ? toggleTarget() : onToggle(key))}
        />
        <OffAxisGroups {...props} />
      </ChartCanvas>
      <TargetCaption presenter={presenter} />
    </ChartFrame>
  );
}
