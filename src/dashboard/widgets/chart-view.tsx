import { memo, useMemo } from 'react';

import type { Group } from '@core/queries/results';

import { getAxisGroups, isContinuous } from '../groups';
import { type ActionTarget, useValueActions } from '../hooks/use-value-actions';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { getKpiHistory } from '../kpi-history';
import { DataTable } from '@/components/table/data-table';
import { getResultTable } from '../result-table';
import { AxisChart } from './axis-chart';
import { KpiView } from './kpi-view';
import { RankingChart } from './ranking-chart';

/** `tile` is the dashboard's stack; the others are the two modes of the full-screen view. */
export type WidgetDisplay = 'tile' | 'chart' | 'table';

interface ChartViewProps extends ActionTarget {
  display: WidgetDisplay;
  isStatic?: boolean;
}

function useViewProps({ display, isStatic, ...target }: ChartViewProps) {
  const { snapshot, controls } = target;
  const drillInto = (group: Group) => {
    if (group.rowCount > 0) controls?.drillDown(snapshot.result, group);
  };
  return {
    presenter: useWidgetPresenter(snapshot.widget, snapshot.result),
    isFullScreen: display !== 'tile',
    isStatic,
    getActions: useValueActions(target),
    onDrill: controls && drillInto,
  };
}

function GroupsView(props: ChartViewProps) {
  const viewProps = useViewProps(props);
  const { widget, result } = props.snapshot;
  if (props.display === 'table') return <DataTable {...getResultTable(viewProps.presenter)} />;
  const hasAxis = isContinuous(result) || (widget.type === 'line' && getAxisGroups(result).length > 0);
  return hasAxis ? <AxisChart {...viewProps} /> : <RankingChart {...viewProps} />;
}

/** Full screen, the sparkline grows into a chart or table of its own. */
function KpiWithHistory(props: ChartViewProps) {
  const { snapshot, display } = props;
  const viewProps = useViewProps(props);
  const history = useMemo(() => getKpiHistory(snapshot.result), [snapshot.result]);
  return (
    <>
      <KpiView {...viewProps} />
      {display === 'chart' && history && (
        <GroupsView {...props} snapshot={{ ...snapshot, result: history }} />
      )}
      {display === 'table' && (
        <GroupsView {...props} snapshot={{ ...snapshot, result: history ?? snapshot.result }} />
      )}
    </>
  );
}

/** Draws the result of a KPI, line or bar widget. Memoised, since dimming a stale tile must not redraw it. */
export const ChartView = memo(function ChartView(props: ChartViewProps) {
  return props.snapshot.widget.type === 'kpi' ? <KpiWithHistory {...props} /> : <GroupsView {...props} />;
});
