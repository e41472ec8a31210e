import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_FIELD_NAME_LENGTH } from '@core/common/limits';
import { type Dataset, listFields } from '@core/datasets/datasets';
import { GOOD_DIRECTIONS } from '@core/metrics/metrics';

import { FormatFields } from '@/components/format-fields';
import { SegmentedField } from '@/components/ui/segmented-control';
import { FormTextField } from '@/components/ui/text-field';

import { DefinitionFields } from './definition-fields';
import { LiveValue, useMetricPreview } from './live-value';
import { changeKind, formatDefinition, METRIC_KINDS } from './metric-definition';
import { getDraftFormat, type MetricDraft, suggestName } from './metric-draft';
import { TargetFields } from './target-fields';

interface MetricFormProps {
  dataset: Dataset;
  /** The name of the saved metric being edited. */
  savedName: string | undefined;
  control: Control<MetricDraft>;
}

/** The draft's value. It stands in the sheet's footer, so that it stays in view while a formula is typed. */
export function DraftValue({ dataset, control }: Omit<MetricFormProps, 'savedName'>) {
  const { t } = useTranslation('metrics');
  const [definition, format] = useWatch({ control, name: ['definition', 'format'] });
  const { query } = useMetricPreview(dataset.id, formatDefinition(definition));
  return (
    <LiveValue
      label={t('liveValue')}
      query={query}
      format={getDraftFormat({ format, definition }, dataset)}
    />
  );
}

export function MetricForm({ dataset, savedName, control }: MetricFormProps) {
  const { t } = useTranslation(['metrics', 'editor', 'analysis']);
  const { t: translateChart } = useTranslation('charts');
  const { errors, isSubmitted } = useFormState({ control });
  const { field: definition } = useController({ control, name: 'definition' });
  const { field: chosenFormat } = useController({ control, name: 'format' });
  const { field: goodDirection } = useController({ control, name: 'goodDirection' });
  const { field: target } = useController({ control, name: 'target' });
  const { query, mistake } = useMetricPreview(dataset.id, formatDefinition(definition.value));
  const format = getDraftFormat({ format: chosenFormat.value, definition: definition.value }, dataset);
  const { kind } = definition.value;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('analysis:formulas.name')}
        placeholder={suggestName(definition.value, translateChart)}
        maxLength={MAX_FIELD_NAME_LENGTH}
        invalidMessage={
          errors.name?.type === 'server' ? errors.name.message : t('analysis:formulas.nameRequired')
        }
      />
      <SegmentedField
        label={t('kind')}
        hint={t(`kindHints.${kind}`)}
        options={METRIC_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) =>
          chosen !== kind && definition.onChange(changeKind(definition.value, chosen, listFields(dataset)))
        }
      />
      <DefinitionFields
        label={t('editor:form.measure')}
        dataset={dataset}
        metrics={dataset.metrics.filter(({ name }) => name !== savedName)}
        value={definition.value}
        onChange={definition.onChange}
        mistake={mistake}
        isSubmitted={isSubmitted}
        offersClosing
      />
      <FormatFields value={format ?? undefined} onChange={chosenFormat.onChange} />
      <SegmentedField
        label={t('editor:options.goodDirection')}
        options={GOOD_DIRECTIONS.map((value) => ({ value, label: t(`editor:goodDirections.${value}`) }))}
        value={goodDirection.value}
        onChange={goodDirection.onChange}
      />
      <TargetFields
        dataset={dataset}
        format={format}
        isAdditive={query?.data?.metrics[0]?.isAdditive ?? kind === 'total'}
        value={target.value}
        onChange={target.onChange}
        isInvalid={errors.target !== undefined}
      />
    </>
  );
}
