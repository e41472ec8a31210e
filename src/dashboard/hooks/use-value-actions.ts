import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import IconBellPlus from '@tabler/icons-react-native/IconBellPlus';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconShare from '@tabler/icons-react-native/IconShare';
import IconTable from '@tabler/icons-react-native/IconTable';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import type { TFunction } from 'i18next';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { getGroupFilters, getRunningTotalFilters } from '@/utils/group-filters';
import type { Filter } from '@core/queries/filters';
import type { ChartResult, Group } from '@core/queries/results';
import { getWidgetTraits, hasDimension, showsMeasure } from '@core/widgets/widgets';

import { useIsOffline } from '@/hooks/use-is-offline';

import { canAlertOn } from '../alerts/alert-spans';
import { getPeriodStep } from '../details/period-step';
import type { ValueAction } from '../details/value-details';
import { isChartResult } from '../groups';
import { canFilterBy, canSelectGroups, hasBreakdownField } from '../open-fields';
import {
  type ChangeSelection,
  type WidgetActions,
  WidgetActionsContext,
  type WidgetControls,
  type WidgetSnapshot,
} from '../widget-actions';
import type { WidgetDisplay } from '../widgets/widget-module';

export interface ActionTarget {
  snapshot: WidgetSnapshot;
  display: WidgetDisplay;
  controls: WidgetControls | undefined;
  /** Lists Drill down first, where it names what a long press does. */
  drillsOnLongPress?: boolean;
}

interface ActionScope extends ActionTarget {
  handlers: WidgetActions;
  isOffline: boolean;
  t: TFunction<'charts'>;
}

type ChartSnapshot = WidgetSnapshot<ChartResult>;

/** The filters that select the rows behind the group's value. */
function selectGroupRows({ widget, result }: ChartSnapshot, group: Group | null): Filter[] {
  const getFilters = widget.options.transform === 'running-total' ? getRunningTotalFilters : getGroupFilters;
  return group ? getFilters(result, group) : [];
}

function selectChange(snapshot: ChartSnapshot, group: Group | null): ChangeSelection | null {
  const { comparison, dimension } = snapshot.result;
  const ranges = group ? getPeriodStep(snapshot.result, group) : comparison;
  const dateField = group ? dimension?.name : comparison?.dateField;
  if (!ranges || !dateField || !canFilterBy(snapshot.result, dateField)) return null;
  return {
    ...snapshot,
    groupFilters: [],
    dateField,
    ranges,
    cutsAlike: 'cutsAlike' in ranges && ranges.cutsAlike,
  };
}

function listChartActions(
  { controls, drillsOnLongPress, handlers, isOffline, t }: ActionScope,
  snapshot: ChartSnapshot,
  group: Group | null,
) {
  const { explainChange, breakDown } = handlers;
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
  if (group && !canSelectGroups(snapshot.result)) return actions;

  if (controls && group) {
    const drillAction = {
      label: t('actions.drillDown'),
      icon: IconZoomIn,
      onPress: () => controls.drillDown(snapshot.result, group),
      prefetch: () => controls.prefetchDrillDown?.(snapshot.result, group),
    };
    if (drillsOnLongPress) actions.unshift(drillAction);
    else actions.push(drillAction);
  }
  const groupFilters = selectGroupRows(snapshot, group);
  if (breakDown && hasBreakdownField(snapshot.result, groupFilters)) {
    const onPress = () => breakDown({ ...snapshot, group, groupFilters });
    actions.push({ label: t('actions.breakDown'), icon: IconArrowsSplit, isDisabled: isOffline, onPress });
  }
  return actions;
}

function listAnalysisActions(scope: ActionScope, group: Group | null) {
  const {
    snapshot,
    handlers: { showRows },
    isOffline,
    t,
  } = scope;
  const { result } = snapshot;
  const chart = isChartResult(result) ? { ...snapshot, result } : null;
  const actions = chart ? listChartActions(scope, chart, group) : [];
  if (showRows && (group ?? result).rowCount > 0) {
    const onPress = () => showRows({ ...snapshot, groupFilters: chart ? selectGroupRows(chart, group) : [] });
    actions.push({ label: t('actions.showRows'), icon: IconListDetails, isDisabled: isOffline, onPress });
  }
  return actions;
}

function listViewActions({ snapshot, display, controls, handlers, isOffline, t }: ActionScope) {
  const { createAlert, share } = handlers;
  const { result } = snapshot;
  const actions: ValueAction[] = [];
  const openFullScreen = controls?.openFullScreen;
  if (openFullScreen) {
    actions.push({
      label: t('actions.fullScreen'),
      icon: IconArrowsMaximize,
      onPress: () => openFullScreen('chart'),
    });
  }
  if (openFullScreen && hasDimension(snapshot.widget) && !getWidgetTraits(snapshot.widget.type).isTabular) {
    actions.push({
      label: t('actions.showAsTable'),
      icon: IconTable,
      onPress: () => openFullScreen('table'),
    });
  }
  if (createAlert && showsMeasure(snapshot.widget) && isChartResult(result) && canAlertOn(result)) {
    actions.push({
      label: t('create', { ns: 'alerts' }),
      icon: IconBellPlus,
      isDisabled: isOffline,
      onPress: () => createAlert({ ...snapshot, result }),
    });
  }
  if (share) {
    actions.push({
      label: t('actions.share'),
      icon: IconShare,
      onPress: () => share({ ...snapshot, display }),
    });
  }
  return actions;
}

/** Returns a function that lists what can be done with one group, or for null with the whole widget. */
export function useValueActions(target: ActionTarget): (group: Group | null) => ValueAction[] {
  const { t } = useTranslation('charts');
  const scope = { ...target, handlers: use(WidgetActionsContext), isOffline: useIsOffline(), t };
  return (group) => [...listAnalysisActions(scope, group), ...(group ? [] : listViewActions(scope))];
}
