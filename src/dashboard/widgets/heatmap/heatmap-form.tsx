import IconClock from '@tabler/icons-react-native/IconClock';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@core/common/languages';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { formatFieldReference } from '@core/datasets/formulas';
import { mergeOptions } from '@core/widgets/widgets';

import { useLanguage } from '@/i18n/language-store';

import { ChartFields } from '../../editor/controls/chart-fields';
import { type DefinitionControlsProps, FieldSelect } from '../../editor/controls/field-select';
import { ProvisionRow } from '../../editor/controls/provision-row';

const MAX_WEEK_SETUP_COUNT = 3;

function WeekSetup({
  definition,
  fields,
  onChange,
  timeField,
}: DefinitionControlsProps & { timeField: FieldProfile }) {
  const { t } = useTranslation('plots');
  const reference = formatFieldReference(timeField.name);
  const getWeekdayFormula = (language: string) => `weekdayname(${reference}, "${language}")`;
  return (
    <ProvisionRow
      icon={IconClock}
      title={t('heatmap.form.week', { field: timeField.name })}
      datasetId={definition.datasetId}
      fields={fields}
      requests={[
        {
          name: t('heatmap.form.weekday'),
          formulas: [
            getWeekdayFormula(useLanguage()),
            `weekdayname(${reference})`,
            ...LANGUAGES.map(getWeekdayFormula),
          ],
        },
        { name: t('heatmap.form.hour'), formulas: [`hour(${reference})`] },
      ]}
      onReady={([weekday = '', hour = '']) =>
        onChange(
          mergeOptions(
            { ...definition, dimension: weekday },
            { grain: undefined, columnDimension: { field: hour } },
          ),
        )
      }
    />
  );
}

export function HeatmapFields(props: DefinitionControlsProps) {
  const { definition, fields, onChange } = props;
  const { t } = useTranslation('crosstabs');
  const timeFields = fields
    .filter(({ hasTime, isHidden }) => hasTime && !isHidden)
    .slice(0, MAX_WEEK_SETUP_COUNT);
  return (
    <>
      {timeFields.map((field) => (
        <WeekSetup key={field.name} {...props} timeField={field} />
      ))}
      <ChartFields {...props} dimensionLabel={t('form.rows')}>
        <FieldSelect
          label={t('form.columns')}
          fields={fields}
          value={definition.options.columnDimension?.field}
          onChange={(field) =>
            onChange(mergeOptions(definition, { columnDimension: field ? { field } : undefined }))
          }
        />
      </ChartFields>
    </>
  );
}
