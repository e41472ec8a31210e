import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findFacet } from '@core/api/facets';
import { resolveDateBounds } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';
import { createPeriodFilter, PERIOD_FIELD } from '@core/queries/period-filters';
import { DATE_PRESET_NAMES, DATE_PRESETS, findDatePreset } from '@core/time/date-presets';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { type FacetQuery, useFacets } from '@/hooks/use-facets';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useFormatters } from '@/i18n/use-formatters';

import { ChipGroup } from './chip-group';
import { CustomDates } from './custom-dates';
import { DEFAULT_LAST_PERIODS, LastPeriods } from './last-periods';
import { isValidSelection, type SelectionProps } from './selections';

interface PeriodSheetProps extends SelectionProps {
  isOpen: boolean;
  onClose: () => void;
  /** Tells which presets have rows, and how far the data reaches. The sheet works without an answer. */
  query: FacetQuery;
  notice?: string;
  /** Names the choice of no period. Default: All dates. */
  emptyLabel?: string;
  /** A `ListRow` below the sheet's own. */
  lastRow?: ReactNode;
}

/** A period that is being typed, on one of the sheet's two forms. */
interface PeriodDraft {
  form: 'lastPeriods' | 'custom';
  period: Filter | undefined;
}

/** Chooses the period of the portal, a dashboard or a default view. A preset applies at once. */
export function PeriodSheet({
  isOpen,
  onClose,
  query,
  notice,
  emptyLabel,
  lastRow,
  selection,
  onChange,
}: PeriodSheetProps) {
  const { t } = useTranslation(['filters', 'period', 'common']);
  const { calendar } = useWorkspace();
  const { describeCondition } = useFilterDescriber();
  const { formatDateRange } = useFormatters();
  const [draft, setDraft] = useState<PeriodDraft | null>(null);
  const read = useFacets(query, { fields: [PERIOD_FIELD], includePeriod: true, isEnabled: isOpen });
  const facet = findFacet(read.isCurrent ? (read.data?.facets ?? []) : [], PERIOD_FIELD);
  const { presetCounts, extent } = facet?.type === 'date' ? facet : { presetCounts: null, extent: null };
  const preset = findDatePreset(selection?.relative);
  const otherName = selection && !preset ? describeCondition(selection) : undefined;

  function close() {
    setDraft(null);
    onClose();
  }

  function applyPeriod(period: Filter | undefined) {
    onChange(period);
    close();
  }

  function renderForm({ form, period }: PeriodDraft) {
    const setPeriod = (nextPeriod: Filter | undefined) => setDraft({ form, period: nextPeriod });
    return period?.relative ? (
      <LastPeriods
        field={PERIOD_FIELD}
        range={period.relative}
        onChange={(range) => setPeriod(createPeriodFilter(range))}
      />
    ) : (
      <CustomDates facet={{ ...PERIOD_FIELD, extent }} selection={period} onChange={setPeriod} />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon={IconCalendar}
      title={draft ? t(`dates.modes.${draft.form}`) : t('period:title')}
      onClose={close}
      onBack={draft ? () => setDraft(null) : undefined}
      footer={
        draft && (
          <Button
            label={t('common:apply')}
            isDisabled={draft.period !== undefined && !isValidSelection(draft.period)}
            onPress={() => applyPeriod(draft.period)}
          />
        )
      }
    >
      {notice && <Notice message={notice} />}
      {draft ? (
        renderForm(draft)
      ) : (
        <>
          <ChipGroup>
            <Chip
              role="radio"
              label={emptyLabel ?? t('global.allDates')}
              isSelected={!selection}
              onPress={() => applyPeriod(undefined)}
            />
            {DATE_PRESET_NAMES.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`dates.presets.${name}`)}
                isSelected={name === preset}
                isDimmed={presetCounts?.[name] === 0}
                onPress={() => applyPeriod(createPeriodFilter(DATE_PRESETS[name]))}
              />
            ))}
          </ChipGroup>
          <ListRows isFullBleed>
            <ListRow
              hasChevron
              icon={IconHistory}
              title={t('dates.modes.lastPeriods')}
              value={selection?.relative && otherName}
              onPress={() =>
                setDraft({
                  form: 'lastPeriods',
                  period: createPeriodFilter(selection?.relative ?? DEFAULT_LAST_PERIODS),
                })
              }
            />
            <ListRow
              hasChevron
              icon={IconCalendarEvent}
              title={t('dates.modes.custom')}
              subtitle={
                extent
                  ? t('dates.extent', { range: formatDateRange(extent) })
                  : t('period:comparison.hints.range')
              }
              value={selection?.relative ? undefined : otherName}
              onPress={() =>
                setDraft({
                  form: 'custom',
                  period: selection && createPeriodFilter(resolveDateBounds(selection, calendar)),
                })
              }
            />
            {lastRow}
          </ListRows>
        </>
      )}
    </Sheet>
  );
}
