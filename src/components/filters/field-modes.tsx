import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MetricChoice, NumberFacet, TextFacet } from '@core/api/facets';
import { type Filter, isMetricFilter } from '@core/queries/filters';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import type { FacetQuery } from '@/hooks/use-facets';
import { spacing } from '@/theme/tokens';

import { ContainsPage } from './contains-page';
import { MetricFilterPage } from './metric-filter-page';
import { createCondition, createMetricSelection } from './metric-selections';
import { NumberRange } from './number-range';
import { PageControls } from './page-controls';
import { PastedListPage } from './pasted-list-page';
import type { SelectionProps } from './selections';
import { ValueSearchPage } from './value-search-page';

/** The operator of the filter that each mode edits. */
const OPS = { values: 'in', range: 'between', contains: 'contains', list: 'in', metric: 'metric' } as const;
type Mode = keyof typeof OPS;

const MODES: Record<'text' | 'number', [Mode, ...Mode[]]> = {
  text: ['values', 'contains', 'list', 'metric'],
  number: ['range', 'list', 'metric'],
};

interface FieldModesProps extends SelectionProps {
  facet: TextFacet | NumberFacet;
  query: FacetQuery;
  /** Those by which the field can be filtered, the proposed one first. */
  metrics: readonly MetricChoice[];
  isSearchFocused: boolean;
  onRemove: (filter: Filter) => void;
}

/** Every way to filter a text or a number. A field has one filter, so the modes exclude each other. */
export function FieldModes({
  facet,
  query,
  metrics,
  isSearchFocused,
  onRemove,
  ...selectionProps
}: FieldModesProps) {
  const { t } = useTranslation('sheet');
  const { selection, onChange } = selectionProps;
  const [chosenMode, setChosenMode] = useState<Mode>();
  // By operator: what each mode last held, so that a look at another mode loses nothing.
  const [earlierSelections, setEarlierSelections] = useState<Partial<Record<Filter['op'], Filter>>>({});

  const modes = MODES[facet.type];
  const op = selection?.op === 'eq' ? 'in' : selection?.op;
  const fitsSelection = (mode: Mode) => (op ? OPS[mode] === op : mode !== 'metric');
  const mode = chosenMode && fitsSelection(chosenMode) ? chosenMode : (modes.find(fitsSelection) ?? modes[0]);

  function changeMode(nextMode: Mode) {
    setChosenMode(nextMode);
    if (OPS[nextMode] === OPS[mode]) return;
    setEarlierSelections({ ...earlierSelections, [OPS[mode]]: selection });
    const condition = nextMode === 'metric' ? createCondition('top', metrics) : undefined;
    onChange(earlierSelections[OPS[nextMode]] ?? (condition && createMetricSelection(facet, condition)));
  }

  function renderMode() {
    if (selection && isMetricFilter(selection))
      return (
        <MetricFilterPage
          facet={facet}
          query={query}
          metrics={metrics}
          selection={selection}
          onChange={onChange}
          onRemove={onRemove}
        />
      );
    if (mode === 'list') return <PastedListPage facet={facet} query={query} {...selectionProps} />;
    if (facet.type === 'number') {
      return (
        <SheetScrollView contentContainerStyle={styles.range}>
          <NumberRange facet={facet} {...selectionProps} />
        </SheetScrollView>
      );
    }
    if (mode === 'contains') return <ContainsPage facet={facet} query={query} {...selectionProps} />;
    return (
      <ValueSearchPage
        facet={facet}
        query={query}
        isSearchFocused={isSearchFocused && !chosenMode}
        {...selectionProps}
      />
    );
  }

  return (
    <>
      {renderMode()}
      <PageControls>
        <SegmentedControl
          label={t('modes.label', { field: facet.name })}
          options={modes
            .filter((value) => value !== 'metric' || metrics.length > 0 || value === mode)
            .map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
      </PageControls>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
});
