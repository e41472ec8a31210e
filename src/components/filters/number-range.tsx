import { startTransition, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { NumberFacet } from '@core/api/facets';

import { FieldRow } from '@/components/ui/field-row';
import { Text } from '@/components/ui/text';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';

import { type Bounds, BoundSlider, END_LABEL_WIDTH, type RangeEnd } from './bound-slider';
import { Histogram } from './histogram';
import { NumberInput } from './number-input';
import { createRangeSelection, getRangeBounds, isReversedRange, type SelectionProps } from './selections';
import { createSliderScale } from './slider-scale';

const RANGE_ENDS = ['from', 'to'] as const;
/** A drag reaches the draft when it ends, or pauses for this long. */
const DRAG_PAUSE_MS = 250;

/** A field's histogram over two linked sliders, with inputs for exact bounds. */
export function NumberRange({ facet, selection, onChange }: SelectionProps & { facet: NumberFacet }) {
  const { t } = useTranslation('filters');
  const { formatCell } = useFormatters();
  const { histogram, decimalPlaces, name: field } = facet;
  // Each step of a drag redraws only this control. A change of the draft redraws the whole sheet.
  const [draggedBounds, setDraggedBounds] = useState<Bounds>();
  const commitBounds = useDebouncedCallback((bounds: Bounds) => {
    startTransition(() => {
      setDraggedBounds(undefined);
      onChange(createRangeSelection(facet, bounds.from, bounds.to));
    });
  }, DRAG_PAUSE_MS);
  const dragBounds = useCallback(
    (bounds: Bounds) => {
      setDraggedBounds(bounds);
      commitBounds(bounds);
    },
    [commitBounds],
  );
  const scale = useMemo(
    () => histogram && createSliderScale(histogram, decimalPlaces),
    [histogram, decimalPlaces],
  );
  if (!histogram || !scale) return <Text tone="muted">{t('fields.allBlank')}</Text>;

  const [selectedFrom = null, selectedTo = null] = getRangeBounds(selection).map((bound) =>
    bound === null ? null : Number(bound),
  );
  const bounds = draggedBounds ?? { from: selectedFrom, to: selectedTo };
  const binFlags = histogram.counts.map((_count, index) => scale.isBinInRange(index, bounds.from, bounds.to));
  const extent = {
    from: formatCell(histogram.min, 'number', field),
    to: formatCell(histogram.max, 'number', field),
  };

  function setBound(end: RangeEnd, bound: number | null) {
    commitBounds.cancel();
    setDraggedBounds(undefined);
    const nextBounds = { ...bounds, [end]: bound };
    onChange(createRangeSelection(facet, nextBounds.from, nextBounds.to));
  }

  function getError(end: RangeEnd): string | undefined {
    if (Number.isNaN(bounds[end])) return t('range.notNumber');
    return end === 'to' && selection && isReversedRange(selection) ? t('range.belowFrom') : undefined;
  }

  return (
    <View>
      {scale.stepCount > 0 && (
        <>
          <View style={styles.histogram}>
            <Histogram
              label={t('range.histogram', { field, ...extent })}
              counts={histogram.counts}
              firstSelectedIndex={binFlags.indexOf(true)}
              lastSelectedIndex={binFlags.lastIndexOf(true)}
            />
          </View>
          {RANGE_ENDS.map((end) => (
            <BoundSlider
              key={end}
              end={end}
              label={t(`range.${end}Label`, { field })}
              scale={scale}
              from={selectedFrom}
              to={selectedTo}
              onDrag={dragBounds}
              onRelease={commitBounds.flush}
            />
          ))}
        </>
      )}
      <FieldRow>
        {RANGE_ENDS.map((end) => (
          <NumberInput
            key={end}
            label={t(`range.${end}Label`, { field })}
            isLabelHidden
            placeholder={t(`range.${end}Placeholder`, { bound: extent[end] })}
            keyboardType={histogram.min < 0 ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
            value={bounds[end]}
            error={getError(end)}
            onChange={(bound) => {
              setBound(end, bound);
            }}
          />
        ))}
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: { marginLeft: END_LABEL_WIDTH, paddingHorizontal: spacing.sm },
});
