import { use } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateFacet } from '@core/api/facets';
import { DATE_PRESETS, type DatePresetName, findDatePreset } from '@core/time/date-presets';

import { ListRow } from '@/components/ui/list-row';

import { createRelativeSelection, type SelectionProps } from './selections';
import { CountsKnownContext } from './use-count-labels';
import { useResolvedDates } from './use-resolved-dates';

interface DatePresetListProps extends SelectionProps {
  /** Rows have no counts until `presetCounts` is given. */
  facet: Pick<DateFacet, 'name' | 'type'> & Partial<DateFacet>;
  presets: readonly DatePresetName[];
}

/** A row for each preset, with the dates that it stands for and its row count. */
export function DatePresetList({ facet, presets, selection, onChange }: DatePresetListProps) {
  const { t } = useTranslation(['filters', 'common']);
  const areCountsKnown = use(CountsKnownContext);
  const getResolvedDates = useResolvedDates();
  const selectedPreset = findDatePreset(selection?.relative);

  return presets.map((name) => {
    const count = areCountsKnown ? facet.presetCounts?.[name] : undefined;
    const presetSelection = createRelativeSelection(facet, DATE_PRESETS[name]);
    return (
      <ListRow
        key={name}
        title={t(`dates.presets.${name}`)}
        subtitle={getResolvedDates(presetSelection)}
        value={count === undefined ? undefined : t('common:rowCount', { count })}
        isSelected={name === selectedPreset}
        onPress={() => {
          onChange(presetSelection);
        }}
      />
    );
  });
}
