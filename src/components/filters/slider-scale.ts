import type { HistogramScale } from '@core/api/facets';

const STEPS_PER_BIN_CHOICES = [5, 4, 2];
const SIGNIFICANT_DIGITS = 15;

/** Maps slider positions `0..stepCount` to round values. Both end positions mean "no bound". */
export interface SliderScale {
  stepCount: number;
  getValue: (position: number) => number;
  getPosition: (value: number) => number;
}

function removeFloatResidue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

export function createSliderScale(
  { start, binWidth, binCount }: HistogramScale,
  decimalPlaces: number,
): SliderScale {
  // A step is a whole multiple of the field's precision, so an integer field never gets a bound of 2.4.
  const unitsPerBin = removeFloatResidue(binWidth * 10 ** decimalPlaces);
  const stepsPerBin = STEPS_PER_BIN_CHOICES.find((choice) => unitsPerBin % choice === 0) ?? 1;
  const stepSize = binWidth / stepsPerBin;
  const stepCount = binCount * stepsPerBin;
  const firstStep = Math.round(start / stepSize);
  return {
    stepCount,
    getValue: (position) => removeFloatResidue((firstStep + position) * stepSize),
    getPosition: (value) => Math.max(0, Math.min(stepCount, Math.round(value / stepSize) - firstStep)),
  };
}
