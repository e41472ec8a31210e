import { useTranslation } from 'react-i18next';

import { getComparison } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';

import { FieldSelect } from './field-select';
import type { OptionControlsProps } from './option-controls';
import { getDateFields } from './chart-edits';

const COMPARISONS = ['none', 'previous-period', 'previous-year'] as const;
const GOOD_DIRECTIONS = ['up', 'down'] as const;

export function ComparisonOptions({
  definition,
  fields,
  applicableOptions,
  onOptionsChange,
}: OptionControlsProps) {
  const { t } = useTranslation('editor');
  const dateFields = getDateFields(fields);
  return (
    <>
      {applicableOptions.has('comparison') && (
        <FieldRow>
          <Select
            label={t('options.comparison')}
            options={COMPARISONS.map((value) => ({ value, label: t(`comparisons.${value}`) }))}
            value={getComparison(definition)}
            onChange={(comparison) => onOptionsChange({ comparison })}
          />
          {applicableOptions.has('dateField') && (
            <FieldSelect
              label={t('options.dateField')}
              fields={dateFields}
              value={definition.options.dateField ?? dateFields[0]?.name}
              onChange={(name) => onOptionsChange({ dateField: name ?? undefined })}
            />
          )}
        </FieldRow>
      )}
      {applicableOptions.has('goodDirection') && (
        <SegmentedField
          label={t('options.goodDirection')}
          options={GOOD_DIRECTIONS.map((value) => ({ value, label: t(`goodDirections.${value}`) }))}
          value={definition.options.goodDirection ?? 'up'}
          onChange={(goodDirection) => onOptionsChange({ goodDirection })}
        />
      )}
    </>
  );
}
