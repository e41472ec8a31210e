import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getGroupFilters } from '@/utils/group-filters';
import type { Filter } from '@core/queries/filters';
import type { Group, ChartResult } from '@core/queries/results';

import { EmptyState } from '@/components/ui/empty-state';
import { AxisChart } from '@/dashboard/charts/axis-chart';
import type { ChartProps } from '@/dashboard/charts/chart-props';
import { RankingChart } from '@/dashboard/charts/ranking-chart';
import type { ValueAction } from '@/dashboard/details/value-details';
import { isContinuous } from '@/dashboard/groups';
import { useWidgetPresenter } from '@/dashboard/hooks/use-widget-presenter';
import type { GroupSelection } from '@/dashboard/widget-actions';
import { getChartTitle } from '@core/wording/measure-label';

import { getPlainMeasure } from '../derived-widgets';
import { getGroupRowScope, type RowScope } from '../rows/row-scope';

export interface BreakdownTarget {
  selection: GroupSelection;
  onDrill: (filters: Filter[]) => void;
  /** Absent for viewers. */
  onShowRows?: (scope: RowScope) => void;
}

/** The groups within `selection`. Drilling into one keeps the filters of `selection` too. */
export function BreakdownChart({
  selection,
  result,
  onDrill,
  onShowRows,
}: BreakdownTarget & { result: ChartResult }) {
  const { t } = useTranslation('analysis');
  const dimension = result.dimension?.name ?? null;
  const measure = useMemo(() => getPlainMeasure(selection.widget, selection.metricIndex), [selection]);
  const presenter = useWidgetPresenter(measure, result);
  if (result.rowCount === 0) {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={IconFilterOff}
        title={t('rows.empty')}
        message={t('rows.emptyHint')}
      />
    );
  }

  const getFilters = (group: Group) => [...selection.groupFilters, ...getGroupFilters(result, group)];

  function drillInto(group: Group) {
    if (group.rowCount > 0) onDrill(getFilters(group));
  }

  function getActions(group: Group | null): ValueAction[] {
    if (!group?.rowCount) return [];
    const drillAction = {
      label: presenter.t('actions.drillDown'),
      icon: IconZoomIn,
      onPress: () => drillInto(group),
    };
    if (!onShowRows) return [drillAction];
    const onPress = () => onShowRows(getGroupRowScope({ ...selection, groupFilters: getFilters(group) }));
    return [drillAction, { label: presenter.t('actions.showRows'), icon: IconListDetails, onPress }];
  }

  const chartProps: ChartProps = { presenter, accent: 'violet', getActions, onDrill: drillInto };
  if (!isContinuous(result)) return <RankingChart key={dimension} {...chartProps} showsAllBars />;
  const title = getChartTitle({ ...measure, dimension }, presenter.t);
  return <AxisChart key={dimension} {...chartProps} title={title} mark="bar" />;
}
