import type { WidgetPresenter } from '@core/wording/widget-presenter';
import { getAxisGroups } from '../groups';
import type { PlotContent } from './plot-layout';

export type GroupAxis = Pick<PlotContent, 'labels' | 'cycleLength' | 'labelAlignment'>;

const LABEL_CYCLES = { hour: 24, day: 7, week: 1, month: 12, quarter: 4, year: 1 };

/** The labels along the bottom of a chart. */
export function describeGroupAxis(
  { result, formatGroupLabel }: WidgetPresenter,
  hasColumns: boolean,
): GroupAxis {
  const { timeline } = result;
  const groups = getAxisGroups(result);
  return {
    labels: groups.map((group) => formatGroupLabel(group, 'short')),
    cycleLength: timeline
      ? { ...LABEL_CYCLES, day: timeline.weekdayCount ?? LABEL_CYCLES.day }[timeline.grain]
      : 1,
    labelAlignment: hasColumns && groups[0]?.bin ? 'start' : 'center',
  };
}
