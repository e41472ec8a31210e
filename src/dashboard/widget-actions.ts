import { createContext } from 'react';

import type { Filter } from '@core/queries/filters';
import type { ChartResult, Group, WidgetResult } from '@core/queries/results';
import type { DateRange } from '@core/time/calendar';
import type { TimeGrain } from '@core/time/date-time';
import type { RowSort } from '@core/widgets/widgets';

import type { LegendStore } from './charts/legend-state';
import type { MissingForecast } from './forecast/use-forecast';
import type { QueryableWidget } from './widget-query';
import type { WidgetDisplay } from './widgets/widget-module';

/** A widget as the user sees it. */
export interface WidgetSnapshot<Result = WidgetResult> {
  widget: QueryableWidget;
  /** The filters of the request that gave `result`. */
  filters: Filter[];
  result: Result;
  /** The grain that the viewer chose, in place of the widget's own. */
  grain?: TimeGrain;
  /** The order that the viewer chose for a table, in place of the widget's own. */
  rowSort?: RowSort;
  legend?: LegendStore;
  /** Present while `result` lacks the forecast that belongs to it. */
  missingForecast?: MissingForecast;
}

/** A widget with the form in which it was on screen when the user chose Share. */
export interface SharedView<Result = WidgetResult> extends WidgetSnapshot<Result> {
  display: WidgetDisplay;
}

/** One number of a widget. */
interface ValueSelection extends WidgetSnapshot {
  /** Added to `filters`, these select exactly the rows behind the number. */
  groupFilters: Filter[];
  /** Among the widget's measures. Default: the first. */
  metricIndex?: number;
}

export interface GroupSelection extends ValueSelection {
  /** Null for the widget as a whole. */
  group: Pick<Group, 'label' | 'other'> | null;
}

export type RowSelection = Pick<ValueSelection, 'widget' | 'filters' | 'groupFilters' | 'metricIndex'>;

export interface ChangeScope {
  dateField: string;
  /** Default: those that a KPI compares under the same filters. */
  ranges?: { current: DateRange; previous: DateRange };
  /** Whether both ranges are still to be cut to the same number of days. */
  cutsAlike?: boolean;
}

export interface ChangeSelection extends ValueSelection, ChangeScope {}

/** The follow-up questions that a screen can answer. Tooltips and menus offer those that are provided. */
export interface WidgetActions {
  explainChange?: (selection: ChangeSelection) => void;
  breakDown?: (selection: GroupSelection) => void;
  showRows?: (selection: RowSelection) => void;
  createAlert?: (snapshot: WidgetSnapshot<ChartResult>) => void;
  share?: (view: SharedView) => void;
}

/** Keep the value's identity stable: a new one redraws every chart. */
export const WidgetActionsContext = createContext<WidgetActions>({});

/** How a widget changes the dashboard view that it is part of. A preview has none. */
export interface WidgetControls {
  setGrain: (grain: TimeGrain) => void;
  drillDown: (result: ChartResult, group: Group) => void;
  /** Starts loading what `drillDown` would show. */
  prefetchDrillDown?: (result: ChartResult, group: Group) => void;
  /** Narrows the view to a part of `result`, and moves the widget to `grain`. */
  addDrill: (filters: Filter[], result: WidgetResult, grain?: TimeGrain) => void;
  /** Starts loading what `addDrill` would show. */
  prefetchDrill?: WidgetControls['addDrill'];
  clearFilters: () => void;
  /** Absent on the full-screen view itself. */
  openFullScreen?: (mode: 'chart' | 'table') => void;
}
