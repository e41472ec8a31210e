import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import {
  type DashboardDraft,
  type DraftWidget,
  draftWidgetSchema,
  type StoredDashboard,
} from '@core/dashboards/dashboard-writes';
import { type DefaultView, EMPTY_DEFAULT_VIEW } from '@core/dashboards/default-view';
import { getDefinitionHash } from '@core/widgets/widgets';
import { isEqual } from 'ohash';

import { getFilterListSignature } from '@/utils/filter-signature';

type DraftContent = Omit<DashboardDraft, 'title'>;

export function createDraft(stored: StoredDashboard | null): DashboardDraft & { defaultView: DefaultView } {
  return {
    title: stored?.dashboard.title ?? '',
    viewerFields: stored?.dashboard.viewerFields ?? {},
    defaultView: stored?.dashboard.defaultView ?? EMPTY_DEFAULT_VIEW,
    widgets:
      stored?.widgets.map((widget) => draftWidgetSchema.parse({ ...widget, key: widget.key || widget.id })) ??
      [],
  };
}

/** Ignores the viewer fields of datasets that no widget uses, since a save drops them. */
export function hasEqualContent(left: DraftContent, right: DraftContent): boolean {
  const getSignature = ({ widgets, viewerFields }: DraftContent) =>
    widgets.map((widget) => [
      widget.key,
      getDefinitionHash(widget),
      widget.datasetId && viewerFields[widget.datasetId],
    ]);
  const getViewSignature = ({ defaultView = EMPTY_DEFAULT_VIEW }: DraftContent) => [
    getFilterListSignature(defaultView.filters),
    defaultView.pinnedFields,
  ];
  return (
    isEqual(getSignature(left), getSignature(right)) &&
    isEqual(getViewSignature(left), getViewSignature(right))
  );
}

/** Returns `widgets` itself if the dashboard is full or already holds the widget. */
export function insertWidget(widgets: DraftWidget[], widget: DraftWidget, index: number): DraftWidget[] {
  if (widgets.length >= MAX_WIDGETS_PER_DASHBOARD || widgets.some(({ key }) => key === widget.key))
    return widgets;
  return [...widgets.slice(0, index), widget, ...widgets.slice(index)];
}

export function removeWidget(widgets: DraftWidget[], { key }: DraftWidget): DraftWidget[] {
  return widgets.filter((widget) => widget.key !== key);
}

export function moveWidget(widgets: DraftWidget[], widget: DraftWidget, index: number): DraftWidget[] {
  return insertWidget(removeWidget(widgets, widget), widget, index);
}

/** Replaces the widget that has the same key, or else appends `widget`. */
export function upsertWidget(widgets: DraftWidget[], widget: DraftWidget): DraftWidget[] {
  const index = widgets.findIndex(({ key }) => key === widget.key);
  return moveWidget(widgets, widget, index < 0 ? widgets.length : index);
}
