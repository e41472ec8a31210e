import { isEqual } from 'ohash';

import type { Estimate } from '../forecast/forecast';
import type { DateRange } from '../time/calendar';
import { formatEstimate, formatPastError } from './estimate-wording';
import { getTargetProgress, getWidgetTarget } from './target-progress';
import { getNounKey, isTargetMet } from './target-wording';
import type { WidgetPresenter } from './widget-presenter';

export interface Outlook {
  /** Where the KPI is heading, and whether that reaches its target. Absent if there is no forecast. */
  heading?: { text: string; tone: 'default' | 'brand' | 'warning' };
  /** Quiet lines under `heading`. */
  notes: string[];
}

/** The KPI's target, unless it is for other days than the forecast, as that of a year to date is. */
function findTarget(presenter: WidgetPresenter, range: DateRange): number | undefined {
  const targetRange = getWidgetTarget(presenter) === undefined ? presenter.result.target?.range : undefined;
  return isEqual(targetRange ?? range, range) ? getTargetProgress(presenter)?.target : undefined;
}

function compareWithTarget({ lower, upper }: Estimate, target: number): 'above' | 'below' | 'open' {
  if (lower > target) return 'above';
  return upper < target ? 'below' : 'open';
}

/** Null unless the KPI is in an unfinished period, and its forecast has arrived. */
export function describeOutlook(presenter: WidgetPresenter): Outlook | null {
  const { result, formatters, t } = presenter;
  const notes = result.forecastNotes;
  if (notes?.refusal) return { notes: [t(`refusals.${notes.refusal}`, { ns: 'forecast' })] };
  if (!notes?.total) return null;

  const { value, band } = formatEstimate(presenter, notes.total);
  const heading: Outlook['heading'] = {
    text: t('heading.value', { ns: 'forecast', value }),
    tone: 'default',
  };
  const target = findTarget(presenter, notes.range);
  if (target !== undefined) {
    const verdict = compareWithTarget(notes.total, target);
    heading.text += `, ${t(`heading.${verdict}.${getNounKey(presenter)}`, { ns: 'forecast' })}`;
    if (verdict !== 'open')
      heading.tone = isTargetMet(presenter, notes.total.value, target) ? 'brand' : 'warning';
  }
  return {
    heading,
    notes: [
      t('heading.band', {
        ns: 'forecast',
        band: band ?? value,
        date: formatters.formatPeriod(notes.range.to, 'day'),
      }),
      t('heading.pastError', { ns: 'forecast', share: formatPastError(presenter, notes) }),
    ],
  };
}
