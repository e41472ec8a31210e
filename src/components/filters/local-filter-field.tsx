import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Filter } from '@core/queries/filters';

import { Chip } from '@/components/ui/chip';
import { FormField, type FormFieldProps } from '@/components/ui/form-field';

import { ChipGroup } from './chip-group';
import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { getFilterPage, type SheetPage } from './sheet-page';

interface LocalFilterFieldProps extends Partial<FormFieldProps> {
  datasetId: string;
  value: Filter[];
  onChange: (filters: Filter[]) => void;
  allowsMetricFilters?: boolean;
}

/** The form field for the own filters of a widget or a metric. */
export function LocalFilterField({
  datasetId,
  value,
  onChange,
  allowsMetricFilters,
  ...fieldProps
}: LocalFilterFieldProps) {
  const { t } = useTranslation('filters');
  const [page, setPage] = useState<SheetPage | null>(null);
  const filters = useMemo(() => value.map((filter): Filter => ({ ...filter, scope: 'local' })), [value]);

  return (
    <FormField label={t('local.label')} hint={t('local.hint')} {...fieldProps}>
      <ChipGroup>
        <FilterChips
          filters={filters}
          onPress={(filter) => {
            setPage(getFilterPage(filter));
          }}
          onRemove={(removed) => {
            onChange(filters.filter((filter) => filter !== removed));
          }}
        />
        <Chip
          icon={IconPlus}
          label={t('local.add')}
          onPress={() => {
            setPage({ name: 'overview' });
          }}
        />
      </ChipGroup>
      <FilterSheet
        key={datasetId}
        page={page}
        onPageChange={setPage}
        source={{ datasetId }}
        datasetIds={[datasetId]}
        filters={filters}
        scope="local"
        onApply={onChange}
        allowsMetricFilters={allowsMetricFilters}
      />
    </FormField>
  );
}
