import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Filter } from '@core/queries/filters';
import { getGroupFilters } from '@/utils/group-filters';
import type { Group, WidgetResult } from '@core/queries/results';

import { EmptyState } from '@/components/ui/empty-state';
import type { ValueAction } from '@/dashboard/details/value-details';
import { isContinuous } from '@/dashboard/groups';
import { useWidgetPresenter } from '@/dashboard/hooks/use-widget-presenter';
import type { GroupSelection } from '@/dashboard/widget-actions';
import { AxisChart } from '@/dashboard/widgets/axis-chart';
import { RankingChart } from '@/dashboard/widgets/ranking-chart';

import { createBreakdownWidget } from '../derived-widgets';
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
}: BreakdownTarget & { result: WidgetResult }) {
  const { t } = useTranslation('analysis');
  const dimension = result.dimension?.name ?? null;
  const widget = useMemo(
    () => createBreakdownWidget(selection.widget, dimension),
    [selection.widget, dimension],
  );
  const presenter = useWidgetPresenter(widget, result);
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

  const Chart = isContinuous(result) ? AxisChart : RankingChart;
  return (
    <Chart key={dimension} presenter={presenter} isFullScreen getActions={getActions} onDrill={drillInto} />
  );
}
