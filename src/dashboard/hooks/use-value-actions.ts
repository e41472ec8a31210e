import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconShare from '@tabler/icons-react-native/IconShare';
import IconTable from '@tabler/icons-react-native/IconTable';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import type { TFunction } from 'i18next';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { getGroupFilters, getRunningTotalFilters } from '@/utils/group-filters';
import type { Group } from '@core/queries/results';

import { useIsOffline } from '@/hooks/use-is-offline';

import { getPeriodStep } from '../details/period-step';
import type { ValueAction } from '../details/value-details';
import {
  type ChangeSelection,
  type GroupSelection,
  type WidgetActions,
  WidgetActionsContext,
  type WidgetControls,
  type WidgetSnapshot,
} from '../widget-actions';

export interface ActionTarget {
  snapshot: WidgetSnapshot;
  controls: WidgetControls | undefined;
}

interface ActionScope extends ActionTarget {
  handlers: WidgetActions;
  isOffline: boolean;
  t: TFunction<'charts'>;
}

function selectGroup(snapshot: WidgetSnapshot, group: Group | null): GroupSelection {
  const getFilters =
    snapshot.widget.options.transform === 'running-total' ? getRunningTotalFilters : getGroupFilters;
  return { ...snapshot, group, groupFilters: group ? getFilters(snapshot.result, group) : [] };
}

function selectChange(snapshot: WidgetSnapshot, group: Group | null): ChangeSelection | null {
  const { comparison, dimension } = snapshot.result;
  const ranges = group ? getPeriodStep(snapshot.result, group) : comparison;
  const dateField = group ? dimension?.name : comparison?.dateField;
  if (!ranges || !dateField) return null;
  const { current, previous } = ranges;
  return {
    ...snapshot,
    dateField,
    current: { from: current.from, to: current.to },
    previous: { from: previous.from, to: previous.to },
  };
}

function listAnalysisActions(
  { snapshot, controls, handlers, isOffline, t }: ActionScope,
  group: Group | null,
) {
  const { explainChange, breakDown, showRows } = handlers;
  const actions: ValueAction[] = [];
  const change = selectChange(snapshot, group);
  if (explainChange && change) {
    actions.push({
      label: t('actions.explainChange'),
      icon: IconBulb,
      isDisabled: isOffline,
      onPress: () => explainChange(change),
    });
  }
  if ((group ?? snapshot.result).rowCount === 0) return actions;

  if (controls && group) {
    const drillAction = {
      label: t('actions.drillDown'),
      icon: IconZoomIn,
      onPress: () => controls.drillDown(snapshot.result, group),
    };
    // On a bar it comes first, since it names what a long press does.
    if (snapshot.widget.type === 'bar') actions.unshift(drillAction);
    else actions.push(drillAction);
  }
  if (breakDown) {
    const onPress = () => breakDown(selectGroup(snapshot, group));
    actions.push({ label: t('actions.breakDown'), icon: IconArrowsSplit, isDisabled: isOffline, onPress });
  }
  if (showRows) {
    const onPress = () => showRows(selectGroup(snapshot, group));
    actions.push({ label: t('actions.showRows'), icon: IconListDetails, isDisabled: isOffline, onPress });
  }
  return actions;
}

function listViewActions({ snapshot, controls, handlers: { share }, t }: ActionScope) {
  const actions: ValueAction[] = [];
  const openFullScreen = controls?.openFullScreen;
  if (openFullScreen) {
    actions.push({
      label: t('actions.fullScreen'),
      icon: IconArrowsMaximize,
      onPress: () => openFullScreen('chart'),
    });
  }
  if (openFullScreen && snapshot.result.dimension && snapshot.widget.type !== 'table') {
    actions.push({
      label: t('actions.showAsTable'),
      icon: IconTable,
      onPress: () => openFullScreen('table'),
    });
  }
  if (share) actions.push({ label: t('actions.share'), icon: IconShare, onPress: () => share(snapshot) });
  return actions;
}

/** Returns a function that lists what can be done with one group, or for null with the whole widget. */
export function useValueActions(target: ActionTarget): (group: Group | null) => ValueAction[] {
  const { t } = useTranslation('charts');
  const scope = { ...target, handlers: use(WidgetActionsContext), isOffline: useIsOffline(), t };
  return (group) => [...listAnalysisActions(scope, group), ...(group ? [] : listViewActions(scope))];
}
