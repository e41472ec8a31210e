import { useMemo, useState } from 'react';

import type { Dataset } from '@core/datasets/datasets';
import {
  hasQuery,
  type WidgetDefinition,
  widgetDefinitionSchema,
  type WidgetType,
} from '@core/widgets/widgets';

import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasets } from '@/hooks/use-datasets';

import { WIDGET_MODULES } from '../../widgets/widget-modules';
import { changeType } from './change-type';
import { useFormTexts } from './use-form-texts';

/** The dataset that the dashboard already uses, or else the one that changed last. */
function chooseDefaultDataset(datasets: Dataset[], usedDatasetId: string | undefined): string | null {
  const usedDataset = datasets.find(({ id }) => id === usedDatasetId);
  const [latestDataset] = [...datasets].sort((left, right) => right.updatedAt - left.updatedAt);
  return (usedDataset ?? latestDataset)?.id ?? null;
}

/** The state of the widget sheet. `initial` is null for a new widget, which follows the defaults until edited. */
export function useWidgetForm(initial: WidgetDefinition | null, usedDatasetId: string | undefined) {
  const [type, setType] = useState(initial?.type ?? 'bar');
  const [chosenDatasetId, setChosenDatasetId] = useState(initial?.datasetId ?? null);
  // Two states, so that a visit to a static type in the gallery loses neither a chart's fields nor a picture.
  const [editedQuery, setEditedQuery] = useState(initial && hasQuery(initial) ? initial : null);
  const [editedStatic, setEditedStatic] = useState(initial && !hasQuery(initial) ? initial : null);
  const widgetModule = WIDGET_MODULES[type];

  const datasets = useDatasets().data ?? [];
  const datasetId =
    editedQuery?.datasetId ?? chosenDatasetId ?? chooseDefaultDataset(datasets, usedDatasetId);
  const profileRead = useDatasetProfile(datasetId);
  const profile = profileRead.data;

  const definition = useMemo(() => {
    if (widgetModule.kind === 'static') {
      return editedStatic?.type === type ? editedStatic : widgetDefinitionSchema.parse({ type });
    }
    return editedQuery ?? (profile ? widgetModule.form.createDefault(profile) : null);
  }, [type, widgetModule, editedQuery, editedStatic, profile]);
  const { hasChangedText, ...texts } = useFormTexts(initial, definition);

  function selectType(newType: WidgetType) {
    setType(newType);
    const newModule = WIDGET_MODULES[newType];
    if (!editedQuery || newModule.kind === 'static' || newType === editedQuery.type) return;
    setEditedQuery(
      profile ? changeType(editedQuery, newModule.form.createDefault(profile), profile.fields) : null,
    );
  }

  function selectDataset(newDatasetId: string) {
    if (newDatasetId === datasetId) return;
    setChosenDatasetId(newDatasetId);
    setEditedQuery(null);
  }

  function isComplete(): boolean {
    if (!definition) return false;
    if (widgetModule.kind === 'static') return widgetModule.form.isComplete(definition);
    return profile !== undefined && widgetModule.form.isComplete(definition, profile.fields);
  }

  return {
    ...texts,
    type,
    widgetModule,
    datasetId,
    profileRead,
    definition,
    hasChanges: hasChangedText || [editedQuery, editedStatic].some((edited) => edited && edited !== initial),
    canSubmit: isComplete(),
    selectType,
    selectDataset,
    setDefinition: widgetModule.kind === 'static' ? setEditedStatic : setEditedQuery,
  };
}

export type WidgetForm = ReturnType<typeof useWidgetForm>;
