import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { NumberFacet } from '@core/api/facets';

import { FieldRow } from '@/components/ui/field-row';
import { Text } from '@/components/ui/text';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import { useFormatters } from '@/i18n/use-formatters';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Histogram } from './histogram';
import { NumberInput } from './number-input';
import { createRangeSelection, getRangeBounds, isReversedRange, type SelectionProps } from './selections';
import { createSliderScale, type SliderScale } from './slider-scale';

const RANGE_ENDS = ['from', 'to'] as const;
const END_LABEL_WIDTH = 44;
/** Part of a step. The slider rejects equal limits, as when the other thumb is at the end of the track. */
const LIMIT_MARGIN = 0.25;
/** A drag reaches the draft when it ends, or pauses for this long. */
const DRAG_PAUSE_MS = 250;

type RangeEnd = (typeof RANGE_ENDS)[number];
type Bounds = Record<RangeEnd, number | null>;

interface BoundSliderProps {
  end: RangeEnd;
  label: string;
  scale: SliderScale;
  bounds: Bounds;
  onChange: (bound: number | null) => void;
  onRelease: () => void;
}

/** A thumb at its own end of the track leaves that bound open, so outliers and new extremes stay in. */
function BoundSlider({ end, label, scale, bounds, onChange, onRelease }: BoundSliderProps) {
  const { t } = useTranslation('filters');
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const openPositions = { from: 0, to: scale.stepCount };
  const bound = bounds[end];
  const valueText = bound === null || Number.isNaN(bound) ? t('range.any') : formatNumber(bound);

  function getPosition(rangeEnd: RangeEnd): number {
    const value = bounds[rangeEnd];
    return value === null || Number.isNaN(value) ? openPositions[rangeEnd] : scale.getPosition(value);
  }

  return (
    <View style={styles.sliderRow}>
      <Text aria-hidden variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={styles.endLabel}>
        {t(`range.${end}`)}
      </Text>
      <Slider
        aria-label={label}
        aria-valuenow={getPosition(end)}
        aria-valuetext={valueText}
        // The native slider is not a `View`, so nothing translates the ARIA props for it.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        tapToSeek
        step={1}
        minimumValue={0}
        maximumValue={scale.stepCount}
        lowerLimit={end === 'to' ? getPosition('from') - LIMIT_MARGIN : undefined}
        upperLimit={end === 'from' ? getPosition('to') + LIMIT_MARGIN : undefined}
        value={getPosition(end)}
        onValueChange={(sliderValue) => {
          const position = Math.round(sliderValue);
          // The library also reports a position that it was given, which must not round a typed bound.
          if (position === getPosition(end)) return;
          onChange(position === openPositions[end] ? null : scale.getValue(position));
        }}
        onSlidingComplete={onRelease}
        thumbTintColor={colors.brand}
        minimumTrackTintColor={end === 'from' ? colors.fill : colors.brand}
        maximumTrackTintColor={end === 'from' ? colors.brand : colors.fill}
        style={styles.slider}
      />
    </View>
  );
}

/** A field's histogram over two linked sliders, with inputs for exact bounds. */
export function NumberRange({ facet, selection, onChange }: SelectionProps & { facet: NumberFacet }) {
  const { t } = useTranslation('filters');
  const { formatCell } = useFormatters();
  const { histogram, name: field } = facet;
  // Each step of a drag redraws only this control. A change of the draft redraws the whole sheet.
  const [draggedBounds, setDraggedBounds] = useState<Bounds>();
  const commitBounds = useDebouncedCallback((bounds: Bounds) => {
    setDraggedBounds(undefined);
    onChange(createRangeSelection(facet, bounds.from, bounds.to));
  }, DRAG_PAUSE_MS);
  if (!histogram) return <Text tone="muted">{t('fields.allBlank')}</Text>;

  const scale = createSliderScale(histogram, facet.decimalPlaces);
  const [selectedFrom = null, selectedTo = null] = getRangeBounds(selection).map((bound) =>
    bound === null ? null : Number(bound),
  );
  const bounds = draggedBounds ?? { from: selectedFrom, to: selectedTo };
  const { from, to } = bounds;
  const extent = {
    from: formatCell(histogram.min, 'number', field),
    to: formatCell(histogram.max, 'number', field),
  };

  function setBound(end: RangeEnd, bound: number | null) {
    const nextBounds = { ...bounds, [end]: bound };
    onChange(createRangeSelection(facet, nextBounds.from, nextBounds.to));
  }

  /** A typed bound lies between two slider steps, so the other thumb could pass it by part of a step. */
  function setSliderBound(end: RangeEnd, bound: number | null) {
    const otherBound = end === 'from' ? to : from;
    const isPastOther =
      bound !== null && otherBound !== null && (end === 'from' ? bound > otherBound : bound < otherBound);
    const nextBounds = { ...bounds, [end]: isPastOther ? otherBound : bound };
    setDraggedBounds(nextBounds);
    commitBounds(nextBounds);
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
              isBinSelected={(binIndex) => scale.isBinInRange(binIndex, from, to)}
            />
          </View>
          {RANGE_ENDS.map((end) => (
            <BoundSlider
              key={end}
              end={end}
              label={t(`range.${end}Label`, { field })}
              scale={scale}
              bounds={bounds}
              onChange={(bound) => {
                setSliderBound(end, bound);
              }}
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
  sliderRow: { flexDirection: 'row', alignItems: 'center' },
  endLabel: { width: END_LABEL_WIDTH },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
