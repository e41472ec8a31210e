import type { Group } from '@core/queries/results';
import { formatEstimate, formatPastError } from '@core/wording/estimate-wording';
import type { Sentence } from '@core/wording/sentence';

import { getMeasureLabel } from '@core/wording/measure-label';
import { getRangeName } from '@core/wording/range-names';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import type { ValueDetails } from '../details/value-details';
import { isForecastOnly } from './forecast-periods';

/** The forecast's sum, or else its last period, and how far to trust it; or why there is none. */
export function describeForecast(presenter: WidgetPresenter): Sentence | null {
  const { widget, result, formatters, t } = presenter;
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
    t(result.otherMetrics ? 'measureTotal' : 'total', {
      ns: 'forecast',
      measure: getMeasureLabel(widget, t),
      range,
      estimate,
    }),
    t('pastError', { ns: 'forecast', share: formatPastError(presenter, notes) }),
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
