import IconEye from '@tabler/icons-react-native/IconEye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DefaultView, MAX_PINNED_FIELDS } from '@core/dashboards/default-view';
import { findField } from '@core/datasets/fields';

import { ChipGroup } from '@/components/filters/chip-group';
import { LocalFilterField } from '@/components/filters/local-filter-field';
import { PeriodSheet } from '@/components/filters/period-sheet';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useFilterDescriber } from '@/hooks/use-filter-description';

import { splitPeriods } from '@core/dashboards/default-filters';
import { FieldChips } from './field-chips';
import { useDatasetOptions } from './use-dataset-options';

interface DefaultViewProps {
  /** The datasets of the dashboard's widgets; at least one. */
  datasetIds: string[];
  value: DefaultView;
  onChange: (value: DefaultView) => void;
}

function PeriodField({
  datasetId,
  value,
  onChange,
}: Omit<DefaultViewProps, 'datasetIds'> & { datasetId: string }) {
  const { t } = useTranslation(['period', 'filters']);
  const { describeCondition } = useFilterDescriber();
  const [isOpen, setIsOpen] = useState(false);
  const {
    periods: [period],
    others,
  } = splitPeriods(value.filters);
  const name = period ? describeCondition(period) : t('filters:global.allDates');
  return (
    <FormField label={t('title')}>
      <ChipGroup>
        <Chip
          hasChevron
          label={name}
          accessibilityLabel={t('label', { period: name })}
          isSelected={period !== undefined}
          onPress={() => setIsOpen(true)}
        />
      </ChipGroup>
      <PeriodSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        query={{ source: { datasetId }, datasetIds: [datasetId], filters: others, selections: [] }}
        selection={period}
        onChange={(nextPeriod) =>
          onChange({ ...value, filters: nextPeriod ? [nextPeriod, ...others] : others })
        }
      />
    </FormField>
  );
}

function DefaultViewForm({ datasetIds, value, onChange }: DefaultViewProps) {
  const { t } = useTranslation('period');
  const [datasetId, setDatasetId] = useState(datasetIds[0]!);
  const datasetOptions = useDatasetOptions()?.filter((option) => datasetIds.includes(option.value)) ?? [];
  const profileRead = useDatasetProfile(datasetId);
  const { periods, others } = splitPeriods(value.filters);

  return (
    <>
      <Text variant="small" tone="muted">
        {t('defaults.hint')}
      </Text>
      <PeriodField datasetId={datasetId} value={value} onChange={onChange} />
      {datasetIds.length > 1 && (
        <Select
          label={t('defaults.dataset')}
          options={datasetOptions}
          value={datasetId}
          onChange={setDatasetId}
        />
      )}
      <LocalFilterField
        label={t('defaults.filters')}
        hint={t('defaults.filtersHint')}
        datasetId={datasetId}
        value={others}
        onChange={(filters) => onChange({ ...value, filters: [...periods, ...filters] })}
      />
      <FormField label={t('defaults.pinned')} hint={t('defaults.pinnedHint', { count: MAX_PINNED_FIELDS })}>
        <ReadBoundary read={profileRead} isCompact>
          {({ fields }) => {
            // The period has a control of its own.
            const ownChoices = fields
              .filter(({ type, isHidden }) => type !== 'date' && !isHidden)
              .map(({ name, type }) => ({ datasetId, name, type }));
            // A pin of another dataset, or of a deleted field, must stay removable.
            const choices = [
              ...ownChoices,
              ...value.pinnedFields.filter(({ name }) => !findField(ownChoices, name)),
            ];
            return (
              <FieldChips
                fields={choices}
                selectedNames={value.pinnedFields.map(({ name }) => findField(choices, name)!.name)}
                onChange={(names) =>
                  onChange({
                    ...value,
                    pinnedFields: names.slice(-MAX_PINNED_FIELDS).map((name) => findField(choices, name)!),
                  })
                }
              />
            );
          }}
        </ReadBoundary>
      </FormField>
    </>
  );
}

/** Sums up how the dashboard opens, and leads to its default period, default filters and pinned fields. */
export function DefaultViewField(props: DefaultViewProps) {
  const { t } = useTranslation(['period', 'filters', 'common']);
  const { describeCondition, describeFilterList } = useFilterDescriber();
  const [isOpen, setIsOpen] = useState(false);
  const {
    periods: [period],
    others,
  } = splitPeriods(props.value.filters);
  const pinnedNames = props.value.pinnedFields.map(({ name }) => name);
  const summaryParts = [
    period ? describeCondition(period) : t('filters:global.allDates'),
    others.length > 0 && describeFilterList(others),
    pinnedNames.length > 0 && t('defaults.pinnedSummary', { fields: pinnedNames.join(', ') }),
  ];
  const close = () => setIsOpen(false);

  return (
    <Card isPadded={false}>
      <ListRow
        hasChevron
        icon={IconEye}
        title={t('defaults.title')}
        subtitle={summaryParts.filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={close}
        icon={IconEye}
        title={t('defaults.title')}
        footer={<Button label={t('common:done')} onPress={close} />}
      >
        <DefaultViewForm {...props} />
      </Sheet>
    </Card>
  );
}
