import { MAX_GROUPS, SERIES_COUNTS } from '@core/common/limits';
import { findField } from '@core/datasets/fields';
import { GRAINS } from '@core/time/calendar';
import { TIME_GRAINS } from '@core/time/date-time';
import { acceptsOptions, getWidgetTraits } from '@core/widgets/widgets';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';

import { getSeriesLayoutChoices, getSplitChoices } from './chart-edits';
import { CountSelect } from './count-select';
import { FieldSelect } from './field-select';
import type { OptionControlsProps } from './option-controls';

const SORT_ORDERS = ['largest', 'smallest', 'label'] as const;
const TRANSFORMS = ['running-total', 'share-of-total'] as const;
const SERIES_COUNT_CHOICES = [3, SERIES_COUNTS.default, 7, SERIES_COUNTS.max];
const TOP_COUNTS = [3, 5, 8, 10, 15, 20, 30];

export function GroupingOptions({
  definition,
  fields,
  applicableOptions,
  onOptionsChange,
}: OptionControlsProps) {
  const { t } = useTranslation(['editor', 'fields', 'plots', 'common']);
  const { options } = definition;
  const hasHours = findField(fields, definition.dimension ?? '')?.hasTime ?? options.grain === 'hour';
  const grains = hasHours && acceptsOptions(definition.type, { grain: 'hour' }) ? TIME_GRAINS : GRAINS;
  const hasValueOrder = findField(fields, definition.dimension ?? '')?.hasValueOrder;
  const topCounts = [...new Set(TOP_COUNTS.concat(options.topCount ?? []))].sort(
    (left, right) => left - right,
  );

  const countValues = (fieldName: string | null | undefined) =>
    findField(fields, fieldName ?? '')?.distinctCount ?? 0;

  /** Bars start with as many series as there can be, so that Other hides little. So many lines would tangle. */
  function selectSplit(name: string | null) {
    const showsMost =
      !getWidgetTraits(definition.type).isSequential && countValues(name) > SERIES_COUNTS.default + 1;
    onOptionsChange({ splitBy: name ?? undefined, seriesCount: showsMost ? SERIES_COUNTS.max : undefined });
  }

  return (
    <>
      {applicableOptions.has('splitBy') && (
        <FieldRow>
          <FieldSelect
            label={t('options.splitBy')}
            fields={getSplitChoices(definition, fields)}
            noneLabel={t('options.noSplit')}
            value={options.splitBy}
            onChange={selectSplit}
          />
          {applicableOptions.has('seriesCount') &&
            countValues(options.splitBy) > SERIES_COUNT_CHOICES[0]! + 1 && (
              <CountSelect
                label={t('plots:form.seriesCount')}
                counts={SERIES_COUNT_CHOICES}
                value={options.seriesCount ?? SERIES_COUNTS.default}
                onChange={(seriesCount) => onOptionsChange({ seriesCount })}
              />
            )}
          {applicableOptions.has('seriesLayout') && (
            <Select
              label={t('options.seriesLayout')}
              options={getSeriesLayoutChoices(definition).map((value) => ({
                value,
                label: t(`seriesLayouts.${value}`),
              }))}
              value={options.seriesLayout ?? 'stacked'}
              onChange={(seriesLayout) => onOptionsChange({ seriesLayout })}
            />
          )}
        </FieldRow>
      )}
      {applicableOptions.has('transform') && (
        <Select
          label={t('options.transform')}
          options={[undefined, ...TRANSFORMS].map((value) => ({
            value,
            label: t(`transforms.${value ?? 'none'}`),
          }))}
          value={options.transform}
          onChange={(transform) => onOptionsChange({ transform })}
        />
      )}
      {applicableOptions.has('grain') && (
        <Select
          label={t('options.grain')}
          options={[undefined, ...grains].map((value) => ({
            value,
            label: value ? t(`common:grain.${value}`) : t('options.automatic'),
          }))}
          value={options.grain}
          onChange={(grain) => onOptionsChange({ grain })}
        />
      )}
      {applicableOptions.has('isBinned') && (
        <SwitchRow
          label={t('options.isBinned')}
          description={t('options.isBinnedHint')}
          value={options.isBinned ?? false}
          onChange={(isBinned) => onOptionsChange({ isBinned })}
        />
      )}
      {applicableOptions.has('sort') && (
        <FieldRow>
          <Select
            label={t('options.sort')}
            options={SORT_ORDERS.map((value) => ({
              value,
              label:
                hasValueOrder && value === 'label' ? t('fields:order.sortOption') : t(`sortOrders.${value}`),
            }))}
            value={options.sort ?? (hasValueOrder ? 'label' : 'largest')}
            onChange={(sort) => onOptionsChange({ sort })}
          />
          {applicableOptions.has('topCount') && (
            <Select
              label={t('options.topCount')}
              options={[undefined, ...topCounts].map((value) => ({
                value,
                label: value
                  ? t('options.top', { limit: value })
                  : t('options.allGroups', { limit: MAX_GROUPS }),
              }))}
              value={options.topCount}
              onChange={(topCount) => onOptionsChange({ topCount })}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
