import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconDots from '@tabler/icons-react-native/IconDots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateFacet } from '@core/api/facets';
import { DATE_PRESETS, findDatePreset } from '@core/time/date-presets';

import { Chip } from '@/components/ui/chip';
import { useFilterDescriber } from '@/hooks/use-filter-description';

import { COMMON_DATE_PRESETS } from '@/i18n/date-preset-names';
import { ChipGroup } from './chip-group';
import { CustomDates } from './custom-dates';
import { createRelativeSelection, isValidSelection, type SelectionProps } from './selections';
import { useCountLabels } from './use-count-labels';

interface DatePresetChipsProps extends SelectionProps {
  facet: DateFacet;
  onShowAll: () => void;
}

/** The common relative ranges, a custom range, and the way to all the others. */
export function DatePresetChips({ facet, selection, onChange, onShowAll }: DatePresetChipsProps) {
  const { t } = useTranslation('filters');
  const { describeCondition } = useFilterDescriber();
  const getCountLabels = useCountLabels();
  const [isPicking, setIsPicking] = useState(false);
  const hasFixedDates = selection !== undefined && !selection.relative;
  // A drag across the timeline does not open the date fields, which would push the sections below.
  const hasDateFields = isPicking && !selection?.relative;
  const selectedPreset = COMMON_DATE_PRESETS.find((name) => name === findDatePreset(selection?.relative));
  const hasOtherRange = selection?.relative && !selectedPreset && isValidSelection(selection);

  return (
    <>
      <ChipGroup>
        {COMMON_DATE_PRESETS.map((name) => {
          const label = t(`dates.presets.${name}`);
          const { accessibilityLabel, hasNoRows, countText } = getCountLabels(
            label,
            facet.presetCounts[name],
          );
          return (
            <Chip
              key={name}
              role="radio"
              label={label}
              detail={hasNoRows ? countText : undefined}
              accessibilityLabel={accessibilityLabel}
              isDimmed={hasNoRows}
              isSelected={name === selectedPreset}
              onPress={() => {
                setIsPicking(false);
                onChange(
                  name === selectedPreset ? undefined : createRelativeSelection(facet, DATE_PRESETS[name]),
                );
              }}
            />
          );
        })}
        <Chip
          role="radio"
          icon={IconCalendarEvent}
          label={t('dates.pick')}
          isSelected={hasFixedDates || hasDateFields}
          onPress={() => {
            setIsPicking(!hasDateFields);
            if (hasDateFields || !hasFixedDates) onChange(undefined);
          }}
        />
        {hasOtherRange ? (
          <Chip isSelected hasChevron label={describeCondition(selection)} onPress={onShowAll} />
        ) : (
          <Chip
            icon={IconDots}
            label={t('dates.more')}
            accessibilityLabel={t('dates.moreRanges')}
            onPress={onShowAll}
          />
        )}
      </ChipGroup>
      {hasDateFields && <CustomDates facet={facet} selection={selection} onChange={onChange} />}
    </>
  );
}
