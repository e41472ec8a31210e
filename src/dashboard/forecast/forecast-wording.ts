import type { Estimate } from '@core/forecast/forecast';
import type { Group } from '@core/queries/results';
import type { Sentence } from '@core/wording/sentence';

import { getRangeName } from '@core/wording/range-names';
import type { ValueDetails } from '../details/value-details';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import { isForecastOnly } from './forecast-periods';

const DIGIT_COUNTS = { min: 3, max: 5 };
const MIN_STATED_ERROR = 0.01;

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

export function formatPastError({ formatters, t }: WidgetPresenter, pastError: number): string {
  const share = formatters.formatPercent(Math.max(pastError, MIN_STATED_ERROR), 0);
  return pastError < MIN_STATED_ERROR ? t('underShare', { ns: 'forecast', share }) : share;
}

/** The forecast's sum, or else its last period, and how far to trust it; or why there is none. */
export function describeForecast(presenter: WidgetPresenter): Sentence | null {
  const { result, formatters, t } = presenter;
  const { forecastNotes: notes, timeline, today } = result;
  if (notes?.refusal) return { text: t(`refusals.${notes.refusal}`, { ns: 'forecast' }) };
  const lastPoint = result.forecast?.at(-1);
  if (!notes || !lastPoint || !timeline) return null;

  const range = notes.total
    ? getRangeName(notes.range, today, formatters)
    : formatters.formatPeriod(lastPoint.label, timeline.grain, 'long');
  const { value, band } = formatEstimate(presenter, notes.total ?? lastPoint);
  const estimate = band ? t('likely', { ns: 'forecast', value, band }) : value;
  const sentences = [
    t('total', { ns: 'forecast', range, estimate }),
    t('pastError', { ns: 'forecast', share: formatPastError(presenter, notes.pastError) }),
  ];
  return { text: sentences.join(' '), emphasis: value };
}

/** A tooltip's `details` with the forecast of its period, if that has one. */
export function addForecastDetails(
  presenter: WidgetPresenter,
  group: Group,
  details: ValueDetails,
): ValueDetails {
  if (!group.forecast) return details;
  const { t } = presenter;
  const { value, band } = formatEstimate(presenter, group.forecast);
  const name = t('name', { ns: 'forecast' });
  const bandRows = band ? [{ label: t('band', { ns: 'forecast' }), valueText: band }] : [];
  return isForecastOnly(group)
    ? { ...details, valueText: value, note: name, rows: [...bandRows, ...details.rows] }
    : { ...details, rows: [{ label: name, valueText: value }, ...bandRows, ...details.rows] };
}
