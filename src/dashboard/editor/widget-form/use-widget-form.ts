import { useMemo, useState } from 'react';

import type { Dataset } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { isPlainMeasure } from '@core/metrics/measures';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { hasQuery, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasets } from '@/hooks/use-datasets';

import { recommendTypes } from '../../proposals/type-recommendations';
import { WIDGET_MODULES } from '../../widgets/widget-modules';
import { listFieldMismatches } from '../controls/field-mismatches';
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
  const metrics = datasets.find(({ id }) => id === datasetId)?.metrics ?? [];

  const definition = useMemo(() => {
    if (widgetModule.kind === 'static') {
      return editedStatic?.type === type ? editedStatic : widgetDefinitionSchema.parse({ type });
    }
    if (editedQuery?.type === type) return editedQuery;
    if (!profile) return null;
    // Derived, so that trying another type and returning loses nothing.
    const defaults = widgetModule.form.createDefault(profile);
    return editedQuery ? changeType(editedQuery, defaults, profile.fields) : defaults;
  }, [type, widgetModule, editedQuery, editedStatic, profile]);
  const { hasChangedText, ...texts } = useFormTexts(initial, definition);

  /** Keeps every choice. The form then asks about those that the new dataset has no field for. */
  function selectDataset(newDatasetId: string) {
    if (newDatasetId === datasetId) return;
    setChosenDatasetId(newDatasetId);
    setEditedQuery(editedQuery && { ...editedQuery, datasetId: newDatasetId });
  }

  function canSubmit(): boolean {
    if (!definition || !widgetModule.form.isComplete(definition)) return false;
    if (widgetModule.kind === 'static') return true;
    const hasMetrics = listWidgetMeasures(definition).every(
      ({ measure }) => isPlainMeasure(measure) || findField(metrics, measure.metric),
    );
    return (
      hasMetrics && profile !== undefined && listFieldMismatches(definition, profile.fields).length === 0
    );
  }

  const isEdited = [editedQuery, editedStatic].some((edited) => edited !== null && edited !== initial);
  return {
    ...texts,
    type,
    widgetModule,
    datasetId,
    profileRead,
    definition,
    recommendedTypes: profile ? recommendTypes(editedQuery, profile.fields, metrics) : [],
    hasChanges: hasChangedText || isEdited || (initial !== null && type !== initial.type),
    canSubmit: canSubmit(),
    selectType: setType,
    selectDataset,
    setDefinition: widgetModule.kind === 'static' ? setEditedStatic : setEditedQuery,
  };
}

export type WidgetForm = ReturnType<typeof useWidgetForm>;
