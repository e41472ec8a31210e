import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';

import { mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

import { type Formatters, useFormatters } from '@/i18n/use-formatters';

import type { FormTexts } from '../../widgets/widget-module';
import { WIDGET_MODULES } from '../../widgets/widget-modules';

/** Typing reaches the preview after this pause, since each change of a definition is a new query. */
const PREVIEW_DEBOUNCE_MS = 400;

/** Has the inputs of every type, because the author can change the type. */
function getInitialTexts(initial: WidgetDefinition | null, formatters: Formatters): FormTexts {
  const entries = Object.values(WIDGET_MODULES)
    .flatMap(({ form }) => Object.entries(form.textOptions ?? {}))
    .map(([name, option]) => [name, initial ? option.formatText(initial, formatters) : ''] as const);
  return { ...Object.fromEntries(entries), title: initial?.title ?? '' };
}

function applyTitle(definition: WidgetDefinition, texts: Partial<FormTexts>): WidgetDefinition {
  return { ...definition, title: texts.title?.trim() ?? '' };
}

/** `changes` is null for an invalid text. */
function parseTextOptions(definition: WidgetDefinition, texts: Partial<FormTexts>, formatters: Formatters) {
  return Object.entries(WIDGET_MODULES[definition.type].form.textOptions ?? {}).map(([name, option]) => ({
    name,
    changes: option.parseText(texts[name] ?? '', applyTitle(definition, texts), formatters),
  }));
}

function applyTexts(definition: WidgetDefinition, texts: Partial<FormTexts>, formatters: Formatters) {
  let result = applyTitle(definition, texts);
  for (const { changes } of parseTextOptions(definition, texts, formatters)) {
    if (changes) result = mergeOptions(result, changes);
  }
  return result;
}

function createTextsSchema(definition: WidgetDefinition | null, formatters: Formatters) {
  return z.record(z.string(), z.string()).superRefine((texts, context) => {
    for (const { name, changes } of definition ? parseTextOptions(definition, texts, formatters) : []) {
      if (!changes) context.addIssue({ code: 'custom', path: [name] });
    }
  });
}

/** The typed parts of the widget form, which are kept apart from `definition` until they are applied to it. */
export function useFormTexts(initial: WidgetDefinition | null, definition: WidgetDefinition | null) {
  const formatters = useFormatters();
  const { control, formState, handleSubmit } = useForm<FormTexts>({
    resolver: zodResolver(createTextsSchema(definition, formatters)),
    mode: 'onTouched',
    defaultValues: getInitialTexts(initial, formatters),
  });
  const [texts] = useDebounce(useWatch({ control }), PREVIEW_DEBOUNCE_MS);
  const preview = useMemo(
    () => definition && applyTexts(definition, texts, formatters),
    [definition, texts, formatters],
  );

  function submitForm(onValid: (result: WidgetDefinition) => void) {
    if (definition) void handleSubmit((values) => onValid(applyTexts(definition, values, formatters)))();
  }

  return {
    control,
    preview,
    hasInvalidText: Object.keys(formState.errors).length > 0,
    hasChangedText: formState.isDirty,
    submitForm,
  };
}
