import type { i18n } from 'i18next';

import { describeFinding, type FindingText } from '../findings/describe-finding';
import type { Finding, MetricFinding } from '../findings/findings';
import { toMeasureProperties } from '../widgets/widget-measures';
import type { Formatters } from './formatters';
import { describeMeasure } from './measure-description';
import { getRangeName } from './range-names';
import { createWidgetPresenter } from './widget-presenter';

export function createFindingPresenter(
  { subject, chart }: MetricFinding,
  translator: i18n,
  formatters: Formatters,
) {
  const definition = { title: subject.title, ...toMeasureProperties(subject) };
  return createWidgetPresenter(definition, chart, translator.getFixedT(null, 'charts'), formatters);
}

/** `describeFinding` in the language of `translator`. */
export function wordFinding(finding: Finding, translator: i18n, formatters: Formatters): FindingText {
  return describeFinding(finding, {
    t: translator.getFixedT(null, 'findings'),
    describeMeasure: (measure) => describeMeasure(measure, translator.getFixedT(null, 'charts')),
    formatRange: (range, today) => getRangeName(range, today, formatters),
    formatPeriod: formatters.formatPeriod,
    formatPercent: formatters.formatPercent,
    getValueWording: (metricFinding) => createFindingPresenter(metricFinding, translator, formatters),
  });
}
