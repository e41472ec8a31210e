import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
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
  type GroupSelection,
  WidgetActionsContext,
  type WidgetControls,
  type WidgetSnapshot,
} from '../widget-actions';

/** What a cell, point or bar stands for. */
export interface MarkSelection extends Partial<Pick<GroupSelection, 'group'>> {
  hasRows: boolean;
  drillFilters: Filter[];
  /** The widget's grain after the drill-down. */
  drillGrain?: Grain;
  /** With `drillFilters`, these select exactly its rows. Null if no filter can. */
  furtherFilters?: Filter[] | null;
}

export interface MarkActions {
  /** Undefined if the reader cannot drill into the mark. */
  onDrill?: () => void;
  actions: ValueAction[];
}

/** Break down and See rows go by the widget's first measure. */
export function useMarkActions(
  snapshot: WidgetSnapshot,
  controls: WidgetControls | undefined,
): (mark: MarkSelection) => MarkActions {
  const { result } = snapshot;
  const { t } = useTranslation('charts');
  const { breakDown, showRows } = use(WidgetActionsContext);
  const isDisabled = useIsOffline();
  const areOpen = (filters: Filter[]) => filters.every(({ field }) => canFilterBy(result, field));

  return ({ hasRows, drillFilters, drillGrain, furtherFilters = [], group = null }) => {
    if (!hasRows || !areOpen(drillFilters)) return { actions: [] };
    const onDrill =
      controls && drillFilters.length > 0
        ? () => controls.addDrill(drillFilters, result, drillGrain)
        : undefined;
    const actions: ValueAction[] = onDrill
      ? [{ label: t('actions.drillDown'), icon: IconZoomIn, onPress: onDrill }]
      : [];
    if (!furtherFilters || !areOpen(furtherFilters)) return { onDrill, actions };

    const selection = { ...snapshot, group, groupFilters: [...drillFilters, ...furtherFilters] };
    if (breakDown && hasBreakdownField(result, selection.groupFilters)) {
      actions.push({
        label: t('actions.breakDown'),
        icon: IconArrowsSplit,
        isDisabled,
        onPress: () => breakDown(selection),
      });
    }
    if (showRows)
      actions.push({
        label: t('actions.showRows'),
        icon: IconListDetails,
        isDisabled,
        onPress: () => showRows(selection),
      });
    return { onDrill, actions };
  };
}
