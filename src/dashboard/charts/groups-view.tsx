import type { Group } from '@core/queries/results';

import { DataTable } from '@/components/table/data-table';
import { TableImage } from '@/components/table/table-image';

import { getAxisGroups, isContinuous } from '../groups';
import { useValueActions } from '../hooks/use-value-actions';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { canSelectGroups } from '../open-fields';
import { getResultTable } from '../result-table';
import type { SnapshotViewProps } from '../widgets/widget-module';
import { AxisChart } from './axis-chart';
import type { ChartMark } from './chart-props';
import { hasValues, NoValues } from './no-values';
import { RankingChart } from './ranking-chart';

/** The groups of a result as lines, columns, ranked bars or a table. */
export function GroupsView({
  snapshot,
  title,
  accent,
  display,
  controls,
  mark,
}: SnapshotViewProps & { mark: ChartMark }) {
  const { widget, result } = snapshot;
  const presenter = useWidgetPresenter(widget, result);
  const getActions = useValueActions({ snapshot, display, controls, drillsOnLongPress: mark === 'bar' });
  if (!hasValues(result)) return <NoValues snapshot={snapshot} />;
  if (display === 'table') return <DataTable {...getResultTable(presenter)} />;
  if (display === 'table-image') return <TableImage {...getResultTable(presenter)} />;

  const drillInto = (group: Group) => {
    if (group.rowCount > 0) controls?.drillDown(result, group);
  };
  const onDrill = controls && canSelectGroups(result) ? drillInto : undefined;
  const chartProps = { presenter, accent, getActions, onDrill, legend: snapshot.legend };
  const hasAxis = isContinuous(result) || (mark === 'line' && getAxisGroups(result).length > 0);
  return hasAxis ? (
    <AxisChart {...chartProps} title={title} mark={mark} isStatic={display === 'image'} />
  ) : (
    <RankingChart {...chartProps} showsAllBars={display !== 'tile'} />
  );
}
