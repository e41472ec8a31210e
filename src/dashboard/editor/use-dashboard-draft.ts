import {
  type DashboardDraft,
  dashboardDraftSchema,
  type StoredDashboard,
} from '@core/dashboards/dashboard-writes';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createDocumentId } from '@/lib/firebase';
import { releaseStagedImages } from '@/services/images';

import { createDraft, hasEqualContent, upsertWidget } from './draft';

const titleResolver = zodResolver(dashboardDraftSchema.pick({ title: true }));

/** The editor's working copy, and the stored revision on which it is based. `initial` is null for a new dashboard. */
export function useDashboardDraft(initial: StoredDashboard | null, addedWidget?: WidgetDefinition) {
  const [dashboardId] = useState(() => initial?.dashboard.id ?? createDocumentId());
  const [stored, setStored] = useState(initial);
  const savedDraft = useMemo(() => createDraft(stored), [stored]);
  const [widgets, setWidgets] = useState(() =>
    addedWidget
      ? upsertWidget(savedDraft.widgets, { ...addedWidget, key: createDocumentId() })
      : savedDraft.widgets,
  );
  const [defaultView, setDefaultView] = useState(savedDraft.defaultView);
  const [editedViewerFields, setViewerFields] = useState(savedDraft.viewerFields);
  // Publishing stores a list for each dataset whose list the author did not edit.
  const viewerFields = useMemo(
    () => ({ ...savedDraft.viewerFields, ...editedViewerFields }),
    [savedDraft, editedViewerFields],
  );
  const titleForm = useForm({ resolver: titleResolver, defaultValues: { title: savedDraft.title } });
  const title = useWatch({ control: titleForm.control, name: 'title' });
  const isContentSaved = useMemo(
    () => hasEqualContent({ widgets, viewerFields, defaultView }, savedDraft),
    [widgets, viewerFields, defaultView, savedDraft],
  );

  useEffect(() => () => releaseStagedImages(dashboardId), [dashboardId]);

  /** Calls `onValid` with the draft, or else shows the title's error and focuses it. */
  function validateDraft(onValid: (draft: DashboardDraft) => void) {
    void titleForm.handleSubmit((values) => onValid({ ...values, widgets, viewerFields, defaultView }))();
  }

  function resetDraft(latest: StoredDashboard) {
    const draft = createDraft(latest);
    setStored(latest);
    setWidgets(draft.widgets);
    setViewerFields(draft.viewerFields);
    setDefaultView(draft.defaultView);
    titleForm.reset({ title: draft.title });
  }

  function suggestTitle(suggestion: string) {
    if (titleForm.getValues('title').trim() === '')
      titleForm.setValue('title', suggestion, { shouldValidate: true });
  }

  return {
    dashboardId,
    stored,
    widgets,
    viewerFields,
    defaultView,
    titleControl: titleForm.control,
    isPublished: stored?.dashboard.state === 'published',
    hasChanges: !isContentSaved || title.trim().normalize('NFC') !== savedDraft.title,
    setStored,
    setWidgets,
    setViewerFields,
    setDefaultView,
    suggestTitle,
    validateDraft,
    resetDraft,
  };
}

export type DraftState = ReturnType<typeof useDashboardDraft>;
