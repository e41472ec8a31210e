import type { Group } from '@core/queries/results';

import type { AccentName } from '@/theme/themes';

import type { WidgetPresenter } from '@core/wording/widget-presenter';
import type { ValueAction } from '../details/value-details';
import type { LegendStore } from './legend-state';

export type ChartMark = 'line' | 'bar';

export interface ChartProps {
  presenter: WidgetPresenter;
  /** The colour of a chart that has one series. */
  accent: AccentName;
  /** Null stands for the chart as a whole. */
  getActions: (group: Group | null) => ValueAction[];
  onDrill?: (group: Group) => void;
  legend?: LegendStore;
}
