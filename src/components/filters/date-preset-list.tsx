import { useTranslation } from 'react-i18next';

import type { DateFacet } from '@core/api/facets';
import { DATE_PRESETS, type DatePresetName } from '@core/date-presets';

import { ListRow } from '@/components/ui/list-row';

import { findDatePreset } from './date-preset-names';
import { createRelativeSelection, type SelectionProps } from './selections';
import { useCountLabels } from './use-count-labels';
import { useResolvedDates } from './use-resolved-dates';

interface DatePresetListProps extends SelectionProps {
  /** Rows have no counts until `presetCounts` is given. */
  facet: Pick<DateFacet, 'name' | 'type'> & Partial<DateFacet>;
  presets: readonly DatePresetName[];
}

/** A row for each preset, with the dates that it stands for and its row count. */
export function DatePresetList({ facet, presets, selection, onChange }: DatePresetListProps) {
  const { t } = useTranslation('filters');
  const getCountLabels = useCountLabels();
  const getResolvedDates = useResolvedDates();
  const selectedPreset = findDatePreset(selection?.relative);

  return presets.map((name) => {
    const title = t(`dates.presets.${name}`);
    const dates = getResolvedDates(DATE_PRESETS[name]);
    const { countText, accessibilityLabel } = getCountLabels(
      [title, dates].join(', '),
      facet.presetCounts?.[name],
    );
    return (
      <ListRow
        key={name}
        title={title}
        subtitle={dates}
        value={countText}
        accessibilityLabel={accessibilityLabel}
        isSelected={name === selectedPreset}
        onPress={() => {
          onChange(createRelativeSelection(facet, DATE_PRESETS[name]));
        }}
      />
    );
  });
}
