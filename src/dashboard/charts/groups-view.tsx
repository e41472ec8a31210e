import { getAxisGroups, isContinuous } from '../groups';
import { getResultTable } from '../result-table';
import type { SnapshotViewProps } from '../widgets/widget-module';
import { AxisChart } from './axis-chart';
import type { ChartMark } from './chart-props';
import { ChartTable, isTableDisplay } from './chart-table';
import { hasValues, NoValues } from './no-values';
import { RankingChart } from './ranking-chart';
import { useChartProps } from './use-chart-props';

/** The groups of a result as lines, columns, ranked bars or a table. */
export function GroupsView({ mark, ...props }: SnapshotViewProps & { mark: ChartMark }) {
  const { snapshot, title, display } = props;
  const { result } = snapshot;
  const chartProps = useChartProps(props, mark);
  if (!hasValues(result)) return <NoValues snapshot={snapshot} />;
  if (isTableDisplay(display))
    return <ChartTable display={display} table={getResultTable(chartProps.presenter)} />;

  const hasAxis = isContinuous(result) || (mark === 'line' && getAxisGroups(result).length > 0);
  return hasAxis ? (
    <AxisChart {...chartProps} title={title} mark={mark} isStatic={display === 'image'} />
  ) : (
    <RankingChart {...chartProps} showsAllBars={display !== 'tile'} />
  );
}
