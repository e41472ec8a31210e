import type { Estimate, PastError } from '../forecast/forecast';
import type { WidgetPresenter } from './widget-presenter';

const DIGIT_COUNTS = { min: 3, max: 5 };
const MIN_STATED_ERRORS = { share: 0.01, points: 0.0001 };

/** Rounded to the digits that its band justifies. `band` is null if it is too narrow to state. */
export function formatEstimate(
  { formatShort, formatApart }: WidgetPresenter,
  estimate: Estimate,
): { value: string; band: string | null } {
  const magnitude = Math.max(Math.abs(estimate.lower), Math.abs(estimate.upper));
  const neededCount = Math.ceil(0.7 - Math.log10((estimate.upper - estimate.lower) / (magnitude || 1)));
  const digitCount = Math.min(Math.max(neededCount, DIGIT_COUNTS.min), DIGIT_COUNTS.max);
  const roundValue = (value: number) => Number(value.toPrecision(digitCount));
  const bounds = [roundValue(estimate.lower), roundValue(estimate.upper)] as const;
  // Beside a minus sign, a dash without spaces would read as one too.
  const separator = bounds[0] < 0 ? ' – ' : '–';
  return {
    value: formatShort(roundValue(estimate.value), bounds),
    band: bounds[0] === bounds[1] ? null : formatApart(...bounds).join(separator),
  };
}

/** The error of a percentage is given in points, since "off by 3%" could be read either way. */
export function formatPastError(presenter: WidgetPresenter, { pastError, meanError }: PastError): string {
  const { format, formatters, t } = presenter;
  const isInPoints = format.style === 'percent';
  const [error, minError] = isInPoints
    ? [meanError, MIN_STATED_ERRORS.points]
    : [pastError, MIN_STATED_ERRORS.share];
  const statedError = Math.max(error, minError);
  const share = isInPoints
    ? presenter.formatPoints(100 * statedError)
    : formatters.formatPercent(statedError, 0);
  return error < minError ? t('underShare', { ns: 'forecast', share }) : share;
}
