import { use } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateFacet } from '@core/api/facets';
import {
  DATE_PRESET_NAMES,
  DATE_PRESETS,
  type DatePresetName,
  findDatePreset,
} from '@core/time/date-presets';

import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/i18n/use-formatters';

import { createRelativeSelection, type SelectionProps } from './selections';
import { CountsKnownContext } from './use-count-labels';
import { FacetMetricContext } from './use-figure-labels';
import { useResolvedDates } from './use-resolved-dates';

/** A row for each preset, with the dates that it stands for and its figure. */
export function DatePresetList({ facet, selection, onChange }: SelectionProps & { facet: DateFacet }) {
  const { t } = useTranslation(['filters', 'common']);
  const { formatCompact } = useFormatters();
  const areCountsKnown = use(CountsKnownContext);
  const format = use(FacetMetricContext)?.reference.format;
  const getResolvedDates = useResolvedDates();
  const selectedPreset = findDatePreset(selection?.relative);

  function describeFigure(name: DatePresetName): string {
    return facet.presetMetricValues
      ? formatCompact(facet.presetMetricValues[name], format)
      : t('common:rowCount', { count: facet.presetCounts[name] });
  }

  return DATE_PRESET_NAMES.map((name) => {
    const presetSelection = createRelativeSelection(facet, DATE_PRESETS[name]);
    return (
      <ListRow
        key={name}
        title={t(`dates.presets.${name}`)}
        subtitle={getResolvedDates(presetSelection)}
        value={areCountsKnown ? describeFigure(name) : undefined}
        isSelected={name === selectedPreset}
        onPress={() => {
          onChange(presetSelection);
        }}
      />
    );
  });
}
