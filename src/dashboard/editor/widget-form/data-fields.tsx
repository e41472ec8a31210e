import { hasQuery, WIDGET_TYPES } from '@core/widgets/widgets';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocalFilterField } from '@/components/filters/local-filter-field';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';
import { spacing, typography } from '@/theme/tokens';
import { estimateTextWidth } from '@/utils/text-width';

import { getQueryModule, WIDGET_MODULES } from '@/dashboard/widgets/widget-modules';
import { BASIC_AGGREGATIONS } from '../controls/chart-fields';
import type { DefinitionControlsProps } from '../controls/field-select';
import { WindowOptions } from '../controls/window-options';
import { WindowSuggestion } from '../controls/window-suggestion';
import { useDatasetOptions } from '../use-dataset-options';
import { MismatchList } from './mismatch-list';
import { MoreOptions } from './more-options';
import { TitleField } from './title-field';
import type { WidgetForm } from './use-widget-form';

const DATA_WIDGET_TYPES = WIDGET_TYPES.filter((type) => hasQuery({ type }));
/** A select's padding, icon and chevron. */
const SELECT_INSETS = 80;

function DefinitionFields({
  form,
  datasetId,
  ...props
}: DefinitionControlsProps & { form: WidgetForm; datasetId: string }) {
  const { definition, fields, onChange } = props;
  const { t } = useTranslation('charts');
  const { Fields, Options, optionsSummaryKey, multiMeasureType, createDefault } =
    getQueryModule(definition).form;
  return (
    <>
      <MismatchList
        {...props}
        onStartOver={() => onChange(createDefault({ datasetId, fields: [...fields] }))}
      />
      {Fields && <Fields {...props} control={form.control} />}
      <LocalFilterField
        allowsMetricFilters
        datasetId={datasetId}
        value={definition.localFilters}
        onChange={(localFilters) => onChange({ ...definition, localFilters })}
      />
      <WindowSuggestion {...props} />
      <TitleField form={form} />
      {Options && (
        <MoreOptions
          summary={t(optionsSummaryKey)}
          isInitiallyExpanded={!BASIC_AGGREGATIONS.includes(definition.aggregation)}
          hasError={form.hasInvalidText}
        >
          {multiMeasureType && (
            <Button
              variant="link"
              size="small"
              icon={IconPlus}
              label={t('form.addMeasure', { ns: 'plots' })}
              onPress={() => form.selectType(multiMeasureType)}
              style={styles.addMeasure}
            />
          )}
          <Options {...props} control={form.control} />
          <WindowOptions {...props} />
        </MoreOptions>
      )}
    </>
  );
}

export function DataFields({ form, onOpenDatasets }: { form: WidgetForm; onOpenDatasets: () => void }) {
  const { t } = useTranslation(['editor', 'charts', 'plots']);
  const datasetOptions = useDatasetOptions();
  const { definition } = form;
  const typeNameWidth = estimateTextWidth(t(`charts:types.${form.type}.name`), typography.bodyLarge.fontSize);

  if (datasetOptions?.length === 0) {
    return (
      <EmptyState icon={IconDatabase} title={t('noDatasets.title')} message={t('noDatasets.message')}>
        <Button label={t('noDatasets.action')} onPress={onOpenDatasets} />
      </EmptyState>
    );
  }
  return (
    <>
      <FieldRow minFieldWidth={typeNameWidth + SELECT_INSETS}>
        <Select
          label={t('form.type')}
          options={DATA_WIDGET_TYPES.map((value) => ({
            value,
            label: t(`charts:types.${value}.name`),
            description: form.recommendedTypes.includes(value) ? t('plots:gallery.suited') : undefined,
            icon: WIDGET_MODULES[value].icon,
          }))}
          value={form.type}
          onChange={form.selectType}
        />
        <Select
          label={t('form.dataset')}
          options={datasetOptions ?? []}
          value={form.datasetId}
          onChange={form.selectDataset}
        />
      </FieldRow>
      <ReadBoundary read={form.profileRead} isCompact>
        {({ datasetId, fields }) =>
          definition && (
            <DefinitionFields
              form={form}
              datasetId={datasetId}
              definition={definition}
              fields={fields}
              onChange={form.setDefinition}
            />
          )
        }
      </ReadBoundary>
    </>
  );
}

const styles = StyleSheet.create({ addMeasure: { alignSelf: 'flex-start', marginVertical: -spacing.md } });
