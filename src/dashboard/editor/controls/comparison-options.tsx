import { useTranslation } from 'react-i18next';

import { comparisonModeSchema } from '@core/queries/comparisons';
import { getComparison } from '@core/widgets/widgets';

import { SegmentedField } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';

import { getDateFields } from './chart-edits';
import { FieldSelect } from './field-select';
import type { OptionControlsProps } from './option-controls';

const GOOD_DIRECTIONS = ['up', 'down'] as const;

export function ComparisonOptions({
  definition,
  fields,
  applicableOptions,
  onOptionsChange,
}: OptionControlsProps) {
  const { t } = useTranslation(['editor', 'period']);
  const modes = comparisonModeSchema.options;
  const choices = applicableOptions.has('addsPreviousYear') ? [...modes, 'both' as const] : modes;
  const dateFields = getDateFields(fields);
  return (
    <>
      {applicableOptions.has('comparison') && (
        <>
          <Select
            label={t('options.comparison')}
            options={choices.map((value) => ({ value, label: t(`period:comparison.choices.${value}`) }))}
            value={definition.options.addsPreviousYear ? 'both' : getComparison(definition)}
            onChange={(choice) =>
              onOptionsChange(
                choice === 'both'
                  ? { comparison: 'previous-period', addsPreviousYear: true }
                  : { comparison: choice, addsPreviousYear: undefined },
              )
            }
          />
          {applicableOptions.has('dateField') && (
            <FieldSelect
              label={t('options.dateField')}
              fields={dateFields}
              value={definition.options.dateField ?? dateFields[0]?.name}
              onChange={(name) => onOptionsChange({ dateField: name ?? undefined })}
            />
          )}
        </>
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
