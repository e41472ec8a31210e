import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import type { Filter } from '@core/queries/filters';
import type { Grain } from '@core/time/calendar';

import { useIsOffline } from '@/hooks/use-is-offline';

import type { ValueAction } from '../details/value-details';
import { canFilterBy, hasBreakdownField } from '../open-fields';
import {
  type ChangeScope,
  type GroupSelection,
  WidgetActionsContext,
  type WidgetControls,
  type WidgetSnapshot,
} from '../widget-actions';

/** What a cell, point or bar stands for. */
export interface MarkSelection extends Partial<Pick<GroupSelection, 'group' | 'metricIndex'>> {
  hasRows: boolean;
  drillFilters: Filter[];
  /** The widget's grain after the drill-down. */
  drillGrain?: Grain;
  /** With `drillFilters`, these select exactly its rows. Null if no filter can. */
  furtherFilters?: Filter[] | null;
  /** Absent if the mark has no change to explain. */
  change?: ChangeScope;
}

export interface MarkActions {
  /** Undefined if the reader cannot drill into the mark. */
  onDrill?: () => void;
  actions: ValueAction[];
}

export function useMarkActions(
  snapshot: WidgetSnapshot,
  controls: WidgetControls | undefined,
): (mark: MarkSelection) => MarkActions {
  const { result } = snapshot;
  const { t } = useTranslation('charts');
  const { explainChange, breakDown, showRows } = use(WidgetActionsContext);
  const isDisabled = useIsOffline();
  const areOpen = (filters: Filter[]) => filters.every(({ field }) => canFilterBy(result, field));

  function listAnalysisActions({ hasRows, change }: MarkSelection, selection: GroupSelection): ValueAction[] {
    const actions: ValueAction[] = [];
    if (explainChange && change && canFilterBy(result, change.dateField)) {
      const onPress = () => explainChange({ ...selection, ...change });
      actions.push({ label: t('actions.explainChange'), icon: IconBulb, isDisabled, onPress });
    }
    if (hasRows && breakDown && hasBreakdownField(result, selection.groupFilters)) {
      const onPress = () => breakDown(selection);
      actions.push({ label: t('actions.breakDown'), icon: IconArrowsSplit, isDisabled, onPress });
    }
    if (hasRows && showRows) {
      const onPress = () => showRows(selection);
      actions.push({ label: t('actions.showRows'), icon: IconListDetails, isDisabled, onPress });
    }
    return actions;
  }

  return (mark) => {
    const { hasRows, drillFilters, drillGrain, furtherFilters = [], group = null, metricIndex } = mark;
    if (!areOpen(drillFilters)) return { actions: [] };
    const onDrill =
      hasRows && controls && drillFilters.length > 0
        ? () => controls.addDrill(drillFilters, result, drillGrain)
        : undefined;
    const prefetch = () => controls?.prefetchDrill?.(drillFilters, result, drillGrain);
    const actions: ValueAction[] = onDrill
      ? [{ label: t('actions.drillDown'), icon: IconZoomIn, onPress: onDrill, prefetch }]
      : [];
    if (!furtherFilters || !areOpen(furtherFilters)) return { onDrill, actions };

    const selection = { ...snapshot, group, metricIndex, groupFilters: [...drillFilters, ...furtherFilters] };
    return { onDrill, actions: [...actions, ...listAnalysisActions(mark, selection)] };
  };
}
