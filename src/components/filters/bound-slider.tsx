import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import type { SliderScale } from './slider-scale';

export const END_LABEL_WIDTH = 44;
/** A fraction of one slider step. The slider rejects equal limits, as when the other thumb is at the end of the track. */
const LIMIT_MARGIN = 0.25;

export type RangeEnd = 'from' | 'to';
/** Null is an open bound, and NaN one that is being typed. */
export type Bounds = Record<RangeEnd, number | null>;

interface BoundSliderProps extends Bounds {
  end: RangeEnd;
  label: string;
  scale: SliderScale;
  onDrag: (bounds: Bounds) => void;
  onRelease: () => void;
}

/**
 * A thumb at its own end of the track leaves that bound open, so outliers and new extremes stay in. The library
 * moves the thumb by itself, so the bounds need not follow a drag.
 */
export const BoundSlider = memo(function BoundSlider({
  end,
  label,
  scale,
  onDrag,
  onRelease,
  ...bounds
}: BoundSliderProps) {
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

  function getBoundAt(position: number): number | null {
    // The library also reports a position that it was given, which must not round a typed bound.
    if (position === getPosition(end)) return bound;
    if (position === openPositions[end]) return null;
    // A typed bound lies between two steps, so this thumb could pass the other by part of a step.
    const value = scale.getValue(position);
    const otherBound = end === 'from' ? bounds.to : bounds.from;
    const isPastOther = otherBound !== null && (end === 'from' ? value > otherBound : value < otherBound);
    return isPastOther ? otherBound : value;
  }

  return (
    <View style={styles.row}>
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
        onValueChange={(sliderValue) => onDrag({ ...bounds, [end]: getBoundAt(Math.round(sliderValue)) })}
        onSlidingComplete={onRelease}
        thumbTintColor={colors.brand}
        minimumTrackTintColor={end === 'from' ? colors.fill : colors.brand}
        maximumTrackTintColor={end === 'from' ? colors.brand : colors.fill}
        style={styles.slider}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  endLabel: { width: END_LABEL_WIDTH },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
