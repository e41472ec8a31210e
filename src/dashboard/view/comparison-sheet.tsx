import IconArrowsDiff from '@tabler/icons-react-native/IconArrowsDiff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ComparisonChoice, EARLIER_PERIODS } from '@core/queries/comparisons';
import { type DateBounds, readDateBounds } from '@core/queries/date-filters';
import { createPeriodFilter, PERIOD_FIELD } from '@core/queries/period-filters';
import { dateRangeSchema } from '@core/time/calendar';

import { CustomDates } from '@/components/filters/custom-dates';
import { Button } from '@/components/ui/button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

const OPTIONS = ['default', ...EARLIER_PERIODS, 'range', 'target', 'none'] as const;
const NO_BOUNDS: DateBounds = { from: null, to: null };

interface ComparisonSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Undefined leaves each widget its own comparison. */
  choice: ComparisonChoice | undefined;
  onChange: (choice: ComparisonChoice | undefined) => void;
}

/** What the reader compares the dashboard's numbers with. */
export function ComparisonSheet({ isOpen, onClose, choice, onChange }: ComparisonSheetProps) {
  const { t } = useTranslation(['period', 'common']);
  const [draftBounds, setDraftBounds] = useState<DateBounds | null>(null);
  const draftRange = dateRangeSchema.safeParse(draftBounds).data;
  const selectedOption = typeof choice === 'object' ? 'range' : (choice ?? 'default');

  function closeSheet() {
    onClose();
    setDraftBounds(null);
  }

  function applyChoice(nextChoice: ComparisonChoice | undefined) {
    onChange(nextChoice);
    closeSheet();
  }

  function selectOption(option: (typeof OPTIONS)[number]) {
    if (option === 'range') setDraftBounds(typeof choice === 'object' ? choice : NO_BOUNDS);
    else applyChoice(option === 'default' ? undefined : option);
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon={IconArrowsDiff}
      title={t('comparison.title')}
      onClose={closeSheet}
      onBack={draftBounds ? () => setDraftBounds(null) : undefined}
      footer={
        draftBounds && (
          <Button
            label={t('common:apply')}
            isDisabled={!draftRange}
            onPress={() => applyChoice(draftRange)}
          />
        )
      }
    >
      {draftBounds ? (
        <CustomDates
          facet={{ ...PERIOD_FIELD, extent: null }}
          selection={createPeriodFilter(draftBounds)}
          onChange={(selection) => setDraftBounds(selection ? readDateBounds(selection) : NO_BOUNDS)}
        />
      ) : (
        <ListRows isFullBleed>
          {OPTIONS.map((option) => (
            <ListRow
              key={option}
              title={t(`comparison.choices.${option}`)}
              subtitle={t(`comparison.hints.${option}`)}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListRows>
      )}
    </Sheet>
  );
}
