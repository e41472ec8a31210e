import type { Caption } from '@core/captions/describe-result';
import type { Dashboard } from '@core/dashboards/dashboards';
import { listDefaultFilters } from '@core/dashboards/default-filters';
import type { Filter } from '@core/queries/filters';
import type { ChartResult, ResultHeader } from '@core/queries/results';
import { buildWidgetQuery, hasDimension, showsMeasure, type WidgetDefinition } from '@core/widgets/widgets';
import type { ChangeStatement } from '@core/wording/change-statement';
import { describeKpi } from '@core/wording/describe-kpi';
import { describeOutlook, type Outlook } from '@core/wording/kpi-outlook';
import { getMeasureLabel } from '@core/wording/measure-label';
import { STATUS_TONES, type TargetProgress } from '@core/wording/target-progress';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

import { checkWidgetTarget } from '../access/target-limits';
import { skipIfBroken } from '../findings/skip-if-broken';
import type { DataSource } from '../queries/data-source';
import { executeQuery } from '../queries/execute-query';
import type { QueryContext } from '../queries/query-context';
import type { Entry, Line, Section } from './mail-content';
import type { Recipient } from './recipient';

const MAX_FIGURES = 6;

interface Figure {
  definition: WidgetDefinition;
  source: DataSource;
}

/** The dashboard's KPIs, or without any the total of its first line or bar. */
async function listFigures({ widgetIds }: Dashboard, context: QueryContext): Promise<Figure[]> {
  const widgets = await Promise.all(
    widgetIds.map((widgetId) => skipIfBroken(context.authorizeWidget({ widgetId }))),
  );
  const figures = widgets.flatMap((widget) => (widget && showsMeasure(widget.definition) ? widget : []));
  const kpis = figures.filter(({ definition }) => !hasDimension(definition));
  return kpis.length > 0 ? kpis.slice(0, MAX_FIGURES) : figures.slice(0, 1);
}

async function queryFigure({ definition, source }: Figure, filters: Filter[], context: QueryContext) {
  const query = buildWidgetQuery(definition);
  if (query.shape !== 'chart') return null;
  const includesForecast = !hasDimension(definition);
  const result = await executeQuery<'chart'>({ ...query, includesForecast }, source, filters, context);
  return { ...result, ...checkWidgetTarget(definition, source, result.applied), definitionHash: '' };
}

export function createNotes(texts: readonly (string | null)[]): Line[] {
  return texts.flatMap((text) => (text ? { text, isMuted: true } : []));
}

function listChangeLines(statement: ChangeStatement | null): Line[] {
  if (!statement) return [];
  const { period, change, baseText } = statement;
  return [
    ...(period ? [{ text: `${period.name}: ${period.valueText}` }] : []),
    { highlight: { text: change.signedText, tone: change.tone }, text: baseText, isMuted: true },
  ];
}

function listTargetLines(progress: TargetProgress | null): Line[] {
  if (!progress) return [];
  const { ownPeriodName, valueText, text, status, notes = [] } = progress;
  return [
    ...(ownPeriodName ? [{ text: `${ownPeriodName}: ${valueText}` }] : []),
    { highlight: { text, tone: STATUS_TONES[status] } },
    ...createNotes(notes),
  ];
}

function listOutlookLines(outlook: Outlook | null): Line[] {
  return outlook?.heading ? [{ text: outlook.heading.text }, ...createNotes(outlook.notes)] : [];
}

function describeFigure(
  definition: WidgetDefinition,
  result: ChartResult | null,
  { wording, messages }: Recipient,
): Entry {
  const { t, formatters } = wording;
  // A chart's title names its groups, which the mail does not show.
  const label = (!hasDimension(definition) && definition.title.trim()) || getMeasureLabel(definition, t);
  if (!result) return { label, lines: [{ text: messages.figureFailed }] };
  if (result.rowCount === 0) return { label, lines: [{ text: messages.noRows }] };
  // A total is never a share, whatever the groups are.
  const total = { ...definition, options: { ...definition.options, transform: undefined } };
  const presenter = createWidgetPresenter(total, result, t, formatters);
  const kpi = describeKpi(presenter);
  const changeLines = [kpi.statement, kpi.yearStatement].flatMap(listChangeLines);
  const targetLines = listTargetLines(kpi.progress);
  return {
    label: kpi.rangeName ? `${label} · ${kpi.rangeName}` : label,
    valueText: kpi.shortText,
    lines: [
      ...(kpi.isTargetFirst ? [...targetLines, ...changeLines] : [...changeLines, ...targetLines]),
      ...createNotes([kpi.targetCaption]),
      ...listOutlookLines(describeOutlook(presenter)),
    ],
  };
}

function listCaptionTexts({ filters, notApplied, dataTime }: Caption): string[] {
  return [filters, ...(notApplied ? [notApplied] : []), dataTime];
}

/** A dashboard's key numbers in its default view, under `globalFilters`. */
export async function composeDashboardSection(
  dashboard: Dashboard,
  globalFilters: Filter[],
  describeResult: (result: ResultHeader) => Caption,
  recipient: Recipient,
): Promise<Section> {
  const { context } = recipient;
  const filters = [...globalFilters, ...listDefaultFilters(dashboard, globalFilters)];
  const figures = await Promise.all(
    (await listFigures(dashboard, context)).map(async (figure) => {
      const result = await skipIfBroken(queryFigure(figure, filters, context));
      const captions = result && listCaptionTexts(describeResult(result));
      return { entry: describeFigure(figure.definition, result, recipient), captions };
    }),
  );
  // What holds for all figures is said once.
  const captionLists = figures.flatMap(({ captions }) => (captions ? [captions] : []));
  const notes = captionLists[0]?.filter((text) => captionLists.every((texts) => texts.includes(text))) ?? [];
  const entries = figures.map(({ entry, captions }) => ({
    ...entry,
    lines: [...entry.lines, ...createNotes(captions?.filter((text) => !notes.includes(text)) ?? [])],
  }));
  return { title: dashboard.title, path: `dashboards/${dashboard.id}`, entries, notes };
}
