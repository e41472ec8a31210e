import type { HistogramScale } from '@core/api/facets';
import { removeFloatResidue } from '@core/common/float-residue';

const STEPS_PER_BIN_CHOICES = [5, 4, 2];

/** Maps the slider positions `0..stepCount` to round values. */
export interface SliderScale {
  stepCount: number;
  getValue: (position: number) => number;
  /** The nearest position; the end position for a value beyond the scale. */
  getPosition: (value: number) => number;
  /** Whether a value of the bin can lie in the range. A null bound is open. */
  isBinInRange: (binIndex: number, from: number | null, to: number | null) => boolean;
}

export function createSliderScale(
  { start, binWidth, binCount }: HistogramScale,
  decimalPlaces: number,
): SliderScale {
  // A step is a whole multiple of the field's precision, so an integer field never gets a bound of 2.4.
  const valuesPerBin = removeFloatResidue(binWidth * 10 ** decimalPlaces);
  const stepsPerBin = STEPS_PER_BIN_CHOICES.find((choice) => valuesPerBin % choice === 0) ?? 1;
  const stepSize = binWidth / stepsPerBin;
  // Where a bin is a single value, the track ends on the last value and not on the edge after it.
  const stepCount = valuesPerBin === 1 ? binCount - 1 : binCount * stepsPerBin;
  const firstStep = Math.round(start / stepSize);
  const getValue = (position: number) => removeFloatResidue((firstStep + position) * stepSize);

  return {
    stepCount,
    getValue,
    getPosition: (value) => Math.max(0, Math.min(stepCount, Math.round(value / stepSize) - firstStep)),
    isBinInRange: (binIndex, from, to) => {
      const binStart = binIndex === 0 ? -Infinity : getValue(binIndex * stepsPerBin);
      const binEnd = binIndex === binCount - 1 ? Infinity : getValue((binIndex + 1) * stepsPerBin);
      return (from === null || from < binEnd) && (to === null || to >= binStart);
    },
  };
}
