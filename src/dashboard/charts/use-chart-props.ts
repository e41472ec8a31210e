import type { Group } from '@core/queries/results';

import { useValueActions } from '../hooks/use-value-actions';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { canSelectGroups } from '../open-fields';
import type { SnapshotViewProps } from '../widgets/widget-module';
import type { ChartMark, ChartProps } from './chart-props';

export function useChartProps(
  { snapshot, accent, display, controls }: SnapshotViewProps,
  mark: ChartMark,
): ChartProps {
  const { widget, result, legend } = snapshot;
  const presenter = useWidgetPresenter(widget, result);
  const getActions = useValueActions({ snapshot, display, controls, drillsOnLongPress: mark === 'bar' });
  const drillInto = (group: Group) => {
    if (group.rowCount > 0) controls?.drillDown(result, group);
  };
  const canDrill = controls !== undefined && canSelectGroups(result);
  return {
    presenter,
    accent,
    getActions,
    legend,
    onDrill: canDrill ? drillInto : undefined,
  };
}
