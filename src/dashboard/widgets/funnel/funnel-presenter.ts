import { sort } from 'd3-array';

import type { CrosstabResult } from '@core/queries/crosstab';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';
import type { Sentence } from '@core/wording/sentence';

import { createMetricPresenter } from '@core/wording/metric-presenter';
import type { Wording } from '@core/wording/value-presenter';
import { removeCellResidue } from '../../charts/chart-export';
import type { ChartTableContent } from '../../charts/chart-table';
import type { MarkSelection } from '../../hooks/use-mark-actions';
import { createFunnel, type Stage } from './funnel-stages';

const RATE_FORMAT = { style: 'percent', decimals: 1 } as const;

/** The stage with the lowest of several conversions. Undefined if it is tied. */
function findWeakestStage(stages: readonly Stage[]): Stage | undefined {
  const [weakest, next] = sort(
    stages.filter(({ conversion }) => conversion !== null),
    ({ conversion }) => conversion,
  );
  return next && weakest?.conversion !== next.conversion ? weakest : undefined;
}

/** Words and formats one funnel, so that its bars, tooltips, table and file agree. */
export function createFunnelPresenter(widget: WidgetDefinition, result: CrosstabResult, wording: Wording) {
  const { t, formatters } = wording;
  const [dimension] = result.dimensions;
  // Under a reader's filter on the stages, a stage without rows is hidden and not empty.
  const isFilteredByStage = result.applied.some(({ field, isOwn }) => field === dimension?.name && !isOwn);
  const chosenStages = widget.options.stages?.filter(
    (label) => !isFilteredByStage || result.rows.some(({ labels }) => labels[0] === label),
  );
  const { stages, isCumulative, hasConversions, isOrderedBySize, omittedCount } = createFunnel(result, {
    ...widget.options,
    stages: chosenStages,
  });
  const metrics = result.metrics.map((metric, index) =>
    createMetricPresenter(listWidgetMeasures(widget)[index]!, metric, wording),
  );
  const rateNames = {
    conversion: t('funnel.ofPrevious', { ns: 'plots' }),
    totalConversion: t('funnel.ofFirst', { ns: 'plots' }),
  };

  const getName = ({ labels, metricIndex }: Stage) => labels[0] ?? metrics[metricIndex]!.name;

  const weakestStage = findWeakestStage(stages);

  function describeWeakestStep(): string {
    if (!weakestStage) return '';
    return t('funnel.weakest', {
      ns: 'plots',
      from: getName(stages[stages.indexOf(weakestStage) - 1]!),
      to: getName(weakestStage),
    });
  }

  function summarize(): Sentence | null {
    const grown = stages.find(({ value }, index) => (value ?? 0) > (stages[index - 1]?.value ?? Infinity));
    if (grown)
      return { text: t('funnel.grows', { ns: 'plots', stage: getName(grown) }), emphasis: getName(grown) };
    const last = stages.at(-1);
    if (typeof last?.totalConversion !== 'number') return null;
    const emphasis = formatters.formatPercent(last.totalConversion);
    const overall = t('funnel.overall', {
      ns: 'plots',
      rate: emphasis,
      first: getName(stages[0]!),
      last: getName(last),
    });
    return { text: `${overall} ${describeWeakestStep()}`.trim(), emphasis };
  }

  function getTable(): ChartTableContent {
    const valueColumn = dimension
      ? metrics[0]!.column
      : { name: t('calculations.value', { ns: 'crosstabs' }), type: 'number' as const };
    return {
      columns: [
        { name: dimension?.name ?? t('funnel.stage', { ns: 'plots' }), type: 'text' },
        valueColumn,
        ...Object.values(rateNames).map((name) => ({ name, type: 'number' as const, format: RATE_FORMAT })),
      ],
      rows: stages.map((stage) =>
        [getName(stage), stage.value, stage.conversion, stage.totalConversion].map(removeCellResidue),
      ),
    };
  }

  return {
    stages,
    weakestStage,
    getName,
    getTable,
    sentence: hasConversions ? summarize() : null,
    notes: [
      isCumulative && t('funnel.cumulative', { ns: 'plots' }),
      isOrderedBySize && t('funnel.bySize', { ns: 'plots' }),
      omittedCount > 0 && t('funnel.omitted', { ns: 'plots', count: omittedCount }),
    ],
    formatValue: ({ value, metricIndex }: Stage) => metrics[metricIndex]!.formatShort(value),
    describeStage: (stage: Stage) => ({
      title: getName(stage),
      valueText: metrics[stage.metricIndex]!.formatExact(stage.value),
      rows: (['conversion', 'totalConversion'] as const).flatMap((rate) =>
        stage[rate] === null
          ? []
          : { label: rateNames[rate], valueText: formatters.formatPercent(stage[rate]) },
      ),
    }),
    selectStage: ({ labels, rowCount, metricIndex }: Stage): MarkSelection => ({
      hasRows: rowCount > 0,
      drillFilters: dimension
        ? [{ field: dimension.name, type: dimension.type, op: 'in', values: labels, scope: 'drill' }]
        : [],
      metricIndex,
    }),
  };
}
