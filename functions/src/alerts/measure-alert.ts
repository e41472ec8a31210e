import type { AlertResult, AlertSource, Measurement } from '@core/api/alerts';
import type { ChartResult } from '@core/queries/results';

import { checkWidgetTarget } from '../access/target-limits';
import type { QueryContext } from '../queries/query-context';
import { type AlertQuery, authorizeAlertQuery, describeSubject, queryOverview } from './alert-query';
import { canReadSeries, isSum, measurePeriods } from './measure-periods';

/** Empty for a caller who sees no row at all: that is no fall to zero. */
async function measureTotal(alertQuery: AlertQuery, overview: ChartResult): Promise<Measurement[]> {
  const { total, target } = overview;
  const value = total ?? (isSum(alertQuery, overview) ? 0 : null);
  if (value === null || (await alertQuery.source.loadTable([])).rowCount === 0) return [];
  return [
    {
      range: null,
      isUnfinished: false,
      value,
      ...(typeof target?.value === 'number' && { target: target.value }),
    },
  ];
}

function hasApplicableTarget(
  { definition, source, span }: AlertQuery,
  { target, applied }: ChartResult,
): boolean {
  if (definition.options.target !== undefined)
    return !checkWidgetTarget(definition, source, applied).omitsWidgetTarget;
  if (!target || target.isUnavailable || target.missingFields.length > 0) return false;
  // A target with dates is for its periods, not for the total of all dates.
  return Boolean(span) || !target.range;
}

function replaceTarget(
  { target: _target, pace: _pace, ...measurement }: Measurement,
  target?: number,
): Measurement {
  return target === undefined ? measurement : { ...measurement, target };
}

export async function measureAlert(alertQuery: AlertQuery): Promise<AlertResult> {
  const overview = await queryOverview(alertQuery);
  const hasTarget = hasApplicableTarget(alertQuery, overview);
  const ownTarget = hasTarget ? alertQuery.definition.options.target : undefined;
  const measurements = await (alertQuery.span ? measurePeriods : measureTotal)(alertQuery, overview);
  const { datasetId, datasetVersion, lookupVersions, dataUpdatedAt, today, applied, openFields, rowCount } =
    overview;
  return {
    datasetId,
    datasetVersion,
    ...(lookupVersions && { lookupVersions }),
    dataUpdatedAt,
    today,
    applied,
    notApplied: [],
    ...(openFields && { openFields }),
    rowCount,
    subject: describeSubject(alertQuery, overview),
    hasTarget,
    marksUnusual: canReadSeries(alertQuery),
    measurements:
      hasTarget && ownTarget === undefined
        ? measurements
        : measurements.map((measurement) => replaceTarget(measurement, ownTarget)),
  };
}

export async function queryAlert(request: AlertSource, context: QueryContext): Promise<AlertResult> {
  return measureAlert(await authorizeAlertQuery(request, context));
}
