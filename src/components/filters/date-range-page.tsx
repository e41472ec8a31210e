import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateFacet } from '@core/api/facets';
import type { Filter } from '@core/queries/filters';
import { findDatePreset } from '@core/time/date-presets';
import { resolveRelativeRange } from '@core/time/relative-range';

import { ListRows } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import { useWorkspace } from '@/contexts/workspace-context';
import { spacing } from '@/theme/tokens';

import { CustomDates } from './custom-dates';
import { DatePresetList } from './date-preset-list';
import { DateTimeline } from './date-timeline';
import { DEFAULT_LAST_PERIODS, LastPeriods } from './last-periods';
import { PageControls } from './page-controls';
import {
  createRangeSelection,
  createRelativeSelection,
  isValidSelection,
  type SelectionProps,
} from './selections';

const MODES = ['preset', 'lastPeriods', 'custom'] as const;

type Mode = (typeof MODES)[number];

function getInitialMode(selection: Filter | undefined): Mode {
  if (!selection || findDatePreset(selection.relative)) return 'preset';
  return selection.relative ? 'lastPeriods' : 'custom';
}

/** Every way to choose dates: all presets, the last N periods, or a first and last day. */
export function DateRangePage({ facet, selection, onChange }: SelectionProps & { facet: DateFacet }) {
  const { t } = useTranslation('filters');
  const { calendar } = useWorkspace();
  const [chosenMode, setChosenMode] = useState(getInitialMode(selection));
  const relative = selection?.relative;
  const mode = chosenMode === 'lastPeriods' && !relative ? 'preset' : chosenMode;

  /** Each form starts from the current range, so that what it shows is always what Apply applies. */
  function changeMode(nextMode: Mode) {
    setChosenMode(nextMode);
    if (nextMode === 'lastPeriods') {
      onChange(createRelativeSelection(facet, relative ?? DEFAULT_LAST_PERIODS));
    } else if (selection && !isValidSelection(selection)) {
      onChange(undefined);
    } else if (nextMode === 'custom' && relative) {
      const { from, to } = resolveRelativeRange(relative, calendar);
      onChange(createRangeSelection(facet, from, to));
    }
  }

  function pickDates(dates: Filter | undefined) {
    setChosenMode('custom');
    onChange(dates);
  }

  return (
    <>
      <SheetScrollView key={mode} contentContainerStyle={styles.form}>
        {mode === 'preset' && (
          <ListRows isFullBleed>
            <DatePresetList facet={facet} selection={selection} onChange={onChange} />
          </ListRows>
        )}
        {mode === 'lastPeriods' && relative && (
          <LastPeriods
            field={facet}
            range={relative}
            onChange={(range) => {
              onChange(createRelativeSelection(facet, range));
            }}
          />
        )}
        {mode === 'custom' && <CustomDates facet={facet} selection={selection} onChange={onChange} />}
      </SheetScrollView>
      <PageControls>
        <View style={styles.timeline}>
          <DateTimeline facet={facet} selection={selection} onChange={pickDates} />
        </View>
        <SegmentedControl
          label={t('dates.range')}
          options={MODES.map((value) => ({ value, label: t(`dates.modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
      </PageControls>
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
  timeline: { paddingTop: spacing.xs },
});
