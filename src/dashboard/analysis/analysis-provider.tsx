import { type ReactNode, useMemo } from 'react';

import type { Filter } from '@core/queries/filters';
import type { ChartResult, ResultHeader } from '@core/queries/results';
import { hasPermission } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { playHaptic } from '@/lib/haptics';
import {
  type ChangeSelection,
  type GroupSelection,
  type SharedView,
  type WidgetActions,
  WidgetActionsContext,
  type WidgetSnapshot,
} from '../widget-actions';

import { useSheetState } from '@/hooks/use-sheet-state';
import { NewAlertSheet } from '../alerts/new-alert-sheet';
import { ShareSheet } from '../share/share-sheet';
import { BreakdownSheet } from './breakdown/breakdown-sheet';
import { ChangeSheet } from './change/change-sheet';
import { getGroupRowScope, type RowScope } from './rows/row-scope';
import { RowsSheet } from './rows/rows-sheet';

interface AnalysisProviderProps {
  /** Absent for unsaved widgets. */
  dashboardId?: string;
  /** Adds drill filters to the dashboard view. They select a part of `result`. */
  onDrill: (filters: Filter[], result: ResultHeader) => void;
  children: ReactNode;
}

/** Offers What changed, Break down, See rows, Create alert and Share to the widgets below it, and hosts their sheets. */
export function AnalysisProvider({ dashboardId, onDrill, children }: AnalysisProviderProps) {
  const change = useSheetState<ChangeSelection>();
  const breakdown = useSheetState<GroupSelection>();
  const rows = useSheetState<RowScope>();
  const share = useSheetState<SharedView>();
  const alert = useSheetState<WidgetSnapshot<ChartResult>>();
  const { role, viewedMember } = useWorkspace();
  const createAlert = dashboardId && !viewedMember ? alert.open : undefined;
  const showRows = hasPermission(role, 'build') ? rows.open : undefined;

  const actions = useMemo<WidgetActions>(
    () => ({
      explainChange: change.open,
      breakDown: breakdown.open,
      showRows: showRows && ((selection) => showRows(getGroupRowScope(selection))),
      createAlert,
      share: share.open,
    }),
    [change.open, breakdown.open, showRows, createAlert, share.open],
  );

  const createDrillHandler = (result: ResultHeader) => (filters: Filter[]) => {
    playHaptic('medium');
    change.control.onClose();
    breakdown.control.onClose();
    onDrill(filters, result);
  };

  return (
    <WidgetActionsContext value={actions}>
      {children}
      {change.subject && (
        <ChangeSheet
          key={`change-${change.key}`}
          {...change.control}
          selection={change.subject}
          onDrill={createDrillHandler(change.subject.result)}
          onShowRows={showRows}
        />
      )}
      {breakdown.subject && (
        <BreakdownSheet
          key={`breakdown-${breakdown.key}`}
          {...breakdown.control}
          dashboardId={dashboardId}
          selection={breakdown.subject}
          onDrill={createDrillHandler(breakdown.subject.result)}
          onShowRows={showRows}
        />
      )}
      {rows.subject && <RowsSheet key={`rows-${rows.key}`} {...rows.control} scope={rows.subject} />}
      {alert.subject?.widget.id && (
        <NewAlertSheet
          key={`alert-${alert.key}`}
          {...alert.control}
          snapshot={alert.subject}
          widgetId={alert.subject.widget.id}
        />
      )}
      {share.subject && <ShareSheet key={`share-${share.key}`} {...share.control} view={share.subject} />}
    </WidgetActionsContext>
  );
}
