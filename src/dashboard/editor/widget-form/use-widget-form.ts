import type { Dataset } from '@core/datasets/datasets';
import { MAX_CAPTION_LENGTH, MAX_TITLE_LENGTH } from '@core/common/limits';
import { createDefaultWidget } from '@/dashboard/proposals/widget-defaults';
import {
  mergeOptions,
  type WidgetDefinition,
  widgetDefinitionSchema,
  type WidgetType,
} from '@core/widgets/widgets';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';

import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasets } from '@/hooks/use-datasets';
import { useFormatters } from '@/i18n/use-formatters';

import { changeType, hasRequiredFields } from './widget-edits';

/** Typing reaches the preview after this pause, since each change of a definition is a new query. */
const PREVIEW_DEBOUNCE_MS = 400;

const textsSchema = z.object({
  title: z.string().max(MAX_TITLE_LENGTH),
  caption: z.string().max(MAX_CAPTION_LENGTH),
  target: z.string(),
});
type WidgetTexts = z.infer<typeof textsSchema>;
type NumberParser = (text: string) => number | null;

/** The target of a percentage is typed as 95 and stored as 0.95. */
function convertTarget(target: number, { options }: WidgetDefinition, unit: 'stored' | 'typed'): number {
  if (options.format?.style !== 'percent') return target;
  // Rounding removes the float residue of the multiplication.
  return Number((unit === 'typed' ? target * 100 : target / 100).toPrecision(15));
}

function applyTexts(
  definition: WidgetDefinition,
  texts: Partial<WidgetTexts>,
  parseNumber: NumberParser,
): WidgetDefinition {
  const { type } = definition;
  const caption = type === 'image' ? texts.caption?.trim() : undefined;
  const target = type === 'kpi' ? parseNumber(texts.target ?? '') : null;
  return mergeOptions(
    { ...definition, title: texts.title?.trim() ?? '' },
    {
      caption: caption === '' ? undefined : caption,
      target: target === null ? undefined : convertTarget(target, definition, 'stored'),
    },
  );
}

/** The dataset that the dashboard already uses, or else the one that changed last. */
function chooseDefaultDataset(datasets: Dataset[], usedDatasetId: string | undefined): string | null {
  const usedDataset = datasets.find(({ id }) => id === usedDatasetId);
  const [latestDataset] = [...datasets].sort((left, right) => right.updatedAt - left.updatedAt);
  return (usedDataset ?? latestDataset)?.id ?? null;
}

/** The state of the widget sheet. `initial` is null for a new widget, which follows the defaults until edited. */
export function useWidgetForm(initial: WidgetDefinition | null, usedDatasetId: string | undefined) {
  const { parseNumber, formatNumberInput } = useFormatters();
  const [type, setType] = useState(initial?.type ?? 'bar');
  const [chosenDatasetId, setChosenDatasetId] = useState(initial?.datasetId ?? null);
  const [edited, setEdited] = useState<WidgetDefinition | null>(initial?.type === 'image' ? null : initial);
  const [imageUrl, setImageUrl] = useState(initial?.imageUrl ?? null);

  const datasets = useDatasets().data ?? [];
  const datasetId = edited?.datasetId ?? chosenDatasetId ?? chooseDefaultDataset(datasets, usedDatasetId);
  const profileRead = useDatasetProfile(datasetId);
  const profile = profileRead.data;

  const targetSchema = z
    .string()
    .refine((text) => type !== 'kpi' || text.trim() === '' || parseNumber(text) !== null);
  const { control, formState, handleSubmit } = useForm<WidgetTexts>({
    resolver: zodResolver(textsSchema.extend({ target: targetSchema })),
    mode: 'onTouched',
    defaultValues: {
      title: initial?.title ?? '',
      caption: initial?.options.caption ?? '',
      target:
        initial?.options.target === undefined
          ? ''
          : formatNumberInput(convertTarget(initial.options.target, initial, 'typed')),
    },
  });
  const [texts] = useDebounce(useWatch({ control }), PREVIEW_DEBOUNCE_MS);

  const definition = useMemo(() => {
    if (type === 'image') return imageUrl ? widgetDefinitionSchema.parse({ type, imageUrl }) : null;
    return edited ?? (profile ? createDefaultWidget(type, profile) : null);
  }, [type, imageUrl, edited, profile]);
  const preview = useMemo(
    () => definition && applyTexts(definition, texts, parseNumber),
    [definition, texts, parseNumber],
  );

  function selectType(newType: WidgetType) {
    setType(newType);
    if (!edited || newType === 'image' || newType === edited.type) return;
    setEdited(profile ? changeType(edited, newType, profile) : null);
  }

  function selectDataset(newDatasetId: string) {
    if (newDatasetId === datasetId) return;
    setChosenDatasetId(newDatasetId);
    setEdited(null);
  }

  function submitForm(onValid: (result: WidgetDefinition) => void) {
    if (definition) void handleSubmit((values) => onValid(applyTexts(definition, values, parseNumber)))();
  }

  const hasFields =
    definition !== null && profile !== undefined && hasRequiredFields(definition, profile.fields);
  const isEdited = (edited !== null && edited !== initial) || imageUrl !== (initial?.imageUrl ?? null);
  return {
    type,
    datasetId,
    profileRead,
    definition,
    preview,
    control,
    hasInvalidTarget: formState.errors.target !== undefined,
    hasChanges: formState.isDirty || isEdited,
    canSubmit: type === 'image' ? definition !== null : hasFields,
    selectType,
    selectDataset,
    setDefinition: setEdited,
    setImageUrl,
    submitForm,
  };
}

export type WidgetForm = ReturnType<typeof useWidgetForm>;
