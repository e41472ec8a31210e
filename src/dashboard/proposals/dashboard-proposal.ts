import type { TFunction } from 'i18next';

import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { findField } from '@core/datasets/fields';
import type { Calculation } from '@core/queries/crosstab';
import type { ProfileResult } from '@core/queries/results';
import { toMeasureProperties } from '@core/widgets/widget-measures';
import {
  mergeOptions,
  type WidgetDefinition,
  widgetDefinitionSchema,
  type WidgetOptions,
  type WidgetType,
} from '@core/widgets/widgets';

import { findBreakdowns, type SummaryReader } from './breakdown-scores';
import { rankFields } from './field-ranking';
import { type HeadlineMeasure, listHeadlineMeasures } from './headline-measures';
import { type MetricOutline, type MetricSuggestion, suggestMetrics } from './metric-suggestions';
import { type PeriodProposal, proposePeriod } from './period-proposal';
import { createChart, type DatasetProfile, getDimensionOptions } from './widget-defaults';

interface ProposalSubject extends DatasetProfile, Pick<ProfileResult, 'anonymousCategories'> {
  metrics: readonly MetricOutline[];
  mainDateName: string | undefined;
}

/** What a dataset's names and numbers suggest for its first dashboard. */
export interface DatasetAnalysis extends ProposalSubject {
  suggestions: MetricSuggestion[];
  breakdowns: FieldProfile[];
  period: PeriodProposal | null;
}

/** With fewer categories than this, a histogram of the main measure is added. */
const MIN_BREAKDOWN_COUNT = 2;
/** A histogram of fewer distinct values shows nothing that the KPI does not. */
const MIN_HISTOGRAM_VALUE_COUNT = 20;
/** As many as fit a phone beside the labels. */
const SUMMARY_COLUMN_COUNT = 3;

export async function analyzeDataset(
  subject: ProposalSubject,
  t: TFunction<'proposals'>,
  readSummary: SummaryReader,
): Promise<DatasetAnalysis> {
  const { datasetId, fields, metrics, mainDateName = '' } = subject;
  const suggestions = suggestMetrics(fields, metrics, t);
  const [lead] = listHeadlineMeasures(fields, [...metrics, ...suggestions]);
  const [breakdowns, period] = await Promise.all([
    findBreakdowns(subject, lead, readSummary),
    proposePeriod(datasetId, findField(fields, mainDateName), readSummary),
  ]);
  return { ...subject, suggestions, breakdowns, period };
}

/** The lead measure with its change or else its share, and the next measures in the remaining columns. */
function proposeSummary(
  { datasetId, period }: DatasetAnalysis,
  dimension: FieldProfile,
  [lead, ...others]: [HeadlineMeasure, ...HeadlineMeasure[]],
): WidgetDefinition {
  const calculations: Calculation[] = ['value'];
  if (period || lead.isAdditive) calculations.push(period ? 'previous-period' : 'share');
  const measures = [
    { ...lead, calculations },
    ...others.slice(0, SUMMARY_COLUMN_COUNT - calculations.length),
  ];
  return widgetDefinitionSchema.parse({
    type: 'summary',
    datasetId,
    dimension: dimension.name,
    options: { measures },
  });
}

/**
 * A first dashboard: KPIs, a trend and the most telling breakdowns. `addedMetrics` are the accepted suggestions.
 * It lists no rows and groups by no identifying field, so publishing it unread exposes no single row's values.
 */
export function proposeWidgets(
  analysis: DatasetAnalysis,
  addedMetrics: readonly MetricOutline[] = [],
): WidgetDefinition[] {
  const { datasetId, fields, metrics, breakdowns, period, mainDateName = '' } = analysis;
  const measures = listHeadlineMeasures(fields, [...metrics, ...addedMetrics]);
  const [lead] = measures;
  const ranked = rankFields(fields);

  function createWidget(
    type: WidgetType,
    measure: HeadlineMeasure,
    dimension?: FieldProfile,
    extraOptions?: WidgetOptions,
  ) {
    const { options, ...properties } = toMeasureProperties(measure);
    const definition = widgetDefinitionSchema.parse({
      type,
      datasetId,
      dimension: dimension?.name,
      ...properties,
    });
    return mergeOptions(definition, {
      ...options,
      ...(dimension && getDimensionOptions(type, dimension)),
      ...extraOptions,
    });
  }

  // KPIs are shown in pairs.
  const widgets = measures
    .slice(0, measures.length < 4 ? 2 : 4)
    .map((measure) => createWidget('kpi', measure));
  const timeAxis = period ? findField(fields, mainDateName) : ranked.timeAxes[0];
  // The previous period of a 13-month trend would compare each December with a November.
  const comparison = period?.trendWindow.unit === 'month' ? 'previous-year' : undefined;
  if (timeAxis)
    widgets.push(createWidget('line', lead, timeAxis, { window: period?.trendWindow, comparison }));
  widgets.push(
    ...breakdowns.map((field, index) =>
      index === 0 ? proposeSummary(analysis, field, measures) : createWidget('bar', lead, field),
    ),
  );
  const [mainNumber] = ranked.measures;
  if (
    mainNumber &&
    mainNumber.distinctCount >= MIN_HISTOGRAM_VALUE_COUNT &&
    breakdowns.length < MIN_BREAKDOWN_COUNT
  ) {
    widgets.push(createChart('bar', datasetId, { dimension: mainNumber }));
  }
  return widgets;
}
