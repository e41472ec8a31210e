import type { TFunction } from 'i18next';

import type { QueryRequest } from '@core/api/queries';
import type { Caption } from '@core/captions/describe-result';
import { DomainError } from '@core/errors/domain-error';
import { isCrosstabResult } from '@core/queries/crosstab';
import type { ResultHeader, WidgetResult } from '@core/queries/results';
import { isSupported, type StoredWidget } from '@core/widgets/stored-widgets';
import { getDefinitionHash, getWidgetTraits, hasQuery, type Widget } from '@core/widgets/widgets';

import type { Formatters } from '@/i18n/use-formatters';
import { isTransientError, toDomainError } from '@/lib/errors';
import { queryDataset } from '@/services/dataset-queries';
import { readImage } from '@/services/images';
import { convertToPng } from '@/services/photo-library';
import type { ViewSnapshot } from '@/stores/view-state';

import { getReaderOptions, getWidgetQuery } from '../widget-query';
import { getQueryModule } from '../widgets/widget-modules';
import { moveLongTablesToAppendix } from './appendix';
import { captureWidget } from './print-views';
import type { Report, ReportBlock } from './report';
import { describeReport } from './report-captions';
import { readCrosstabTable, readRowsTable } from './report-tables';
import type { CaptureView } from './use-print-stage';

export interface ReportSource extends Pick<Report, 'title' | 'workspaceName'> {
  widgets: StoredWidget[];
  view: ViewSnapshot;
  t: TFunction<'charts'>;
  formatters: Formatters;
  describeResult: (result: ResultHeader) => Caption;
  getWidgetTitle: (widget: StoredWidget) => string;
  getErrorMessage: (error: unknown) => string;
  captureView: CaptureView;
}

type WidgetBlock = ReportBlock & { result?: WidgetResult };

function createMessageBlock(title: string, text: string): ReportBlock {
  return { title, captions: [{ text, tone: 'warning' }] };
}

function createStaticBlock(widget: Widget, { getWidgetTitle }: ReportSource): ReportBlock {
  const { title, imageUrl, options } = widget;
  if (!imageUrl) return { title, captions: [], text: options.note ?? '' };
  return {
    title: getWidgetTitle(widget),
    captions: options.caption ? [{ text: options.caption }] : [],
    drawPicture: async () => ({
      format: 'png',
      base64: await convertToPng(await readImage(imageUrl)),
      breaks: [],
    }),
  };
}

async function createContent(
  { widget, request, result }: { widget: Widget; request: QueryRequest<'widget'>; result: WidgetResult },
  source: ReportSource,
): Promise<Partial<ReportBlock>> {
  if (result.rowCount === 0) return { captions: [{ text: source.t('states.noRows') }] };
  if (getWidgetTraits(widget.type).isTabular && isCrosstabResult(result))
    return { table: await readCrosstabTable(request, { widget, result }, source) };
  if ('table' in result) return { table: await readRowsTable(request, result, source) };
  const snapshot = { widget, result, filters: source.view.filters };
  const title = source.getWidgetTitle(widget);
  return {
    isCompact: getQueryModule(widget).isHalfWidth,
    drawPicture: (width) => captureWidget(snapshot, { title, width }, source.captureView),
  };
}

/** A widget that cannot work says why, as its tile does. A failure that may pass fails the whole report. */
async function createBlock(widget: StoredWidget, source: ReportSource): Promise<WidgetBlock> {
  const { view, t, getWidgetTitle, getErrorMessage } = source;
  const title = getWidgetTitle(widget);
  if (!isSupported(widget)) return createMessageBlock(title, t('unsupported.update'));
  if (!hasQuery(widget)) return createStaticBlock(widget, source);

  const request = {
    ...getWidgetQuery(widget, view.filters, getReaderOptions(widget, view)),
    includesForecast: true,
  };
  const result = await queryDataset<'widget'>(request).catch(toDomainError);
  if (result instanceof DomainError) {
    if (isTransientError(result) || result.code === 'permission-denied') throw result;
    return createMessageBlock(title, getErrorMessage(result));
  }
  if (result.definitionHash !== getDefinitionHash(widget)) throw new DomainError('definitionMismatch');
  return { title, captions: [], result, ...(await createContent({ widget, request, result }, source)) };
}

/** Asks for all widgets anew and in one call, so that every number comes from the same version of the data. */
export async function createReport(source: ReportSource): Promise<Report> {
  const { title, workspaceName, widgets, describeResult } = source;
  const widgetBlocks = await Promise.all(widgets.map((widget) => createBlock(widget, source)));
  const results = widgetBlocks.flatMap(({ result }) => result ?? []);
  const { listDifferences, ...heading } = describeReport(results, describeResult);
  const blocks = widgetBlocks.map(({ result, ...block }) =>
    result ? { ...block, captions: [...listDifferences(result), ...block.captions] } : block,
  );
  return { title, workspaceName, ...heading, blocks: moveLongTablesToAppendix(blocks, source.t) };
}
