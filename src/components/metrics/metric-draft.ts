import type { TFunction } from 'i18next';
import { isEqual } from 'ohash';

import { type Dataset, listFieldRenames, listFields } from '@core/datasets/datasets';
import { createNameMapper } from '@core/datasets/field-references';
import { appendSuffix, findField } from '@core/datasets/fields';
import type { ValueFormat } from '@core/datasets/value-format';
import { isPlainMeasure, type Measure } from '@core/metrics/measures';
import { mapMetricFormula } from '@core/metrics/metric-references';
import type { GoodDirection } from '@core/metrics/metrics';
import { isBudgetTarget, type MetricTarget } from '@core/metrics/targets';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { Grain } from '@core/time/calendar';

import type { Formatters } from '@/i18n/use-formatters';
import { convertTypedValue } from '@/utils/typed-value';
import { describeMeasure } from '@core/wording/measure-description';

import {
  createDefinition,
  formatDefinition,
  getLikelyMeasure,
  isWritable,
  type MetricDefinition,
  type Operand,
  parseDefinition,
} from './metric-definition';

export interface BudgetDraft {
  datasetId: string;
  definition: MetricDefinition;
  period?: Grain;
}

export interface TargetDraft {
  kind: 'none' | 'number' | 'budget';
  text: string;
  /** Undefined for a level. */
  period?: Grain;
  budget: BudgetDraft | null;
}

/** The values of the metric form. */
export interface MetricDraft {
  name: string;
  definition: MetricDefinition;
  /** Null until the author chooses one. */
  format: ValueFormat | null;
  goodDirection: GoodDirection;
  target: TargetDraft;
}

export function createBudgetDraft(budget: Dataset): BudgetDraft {
  return { datasetId: budget.id, definition: createDefinition(getLikelyMeasure(listFields(budget))) };
}

export function createTargetDraft(
  target: MetricTarget | null,
  format: ValueFormat | null,
  datasets: readonly Dataset[],
  { formatNumberInput }: Formatters,
): TargetDraft {
  if (!target) return { kind: 'none', text: '', budget: null };
  if (!isBudgetTarget(target)) {
    const text = formatNumberInput(convertTypedValue(target.value, format, 'typed'));
    return { kind: 'number', text, period: target.period, budget: null };
  }
  const { datasetId, formula, period } = target;
  const budget = datasets.find(({ id }) => id === datasetId);
  const toName = createNameMapper(budget && listFieldRenames(budget));
  const definition = parseDefinition(mapMetricFormula(formula, toName), budget ? listFields(budget) : []);
  return { kind: 'budget', text: '', budget: { datasetId, definition, period } };
}

export function toBudgetTarget({ definition, ...budget }: BudgetDraft): MetricTarget {
  return { ...budget, formula: formatDefinition(definition) };
}

/** Undefined while the draft is incomplete. */
export function parseTargetDraft(
  { kind, text, period, budget }: TargetDraft,
  format: ValueFormat | null,
  { parseNumber }: Formatters,
): MetricTarget | null | undefined {
  if (kind === 'none') return null;
  if (kind === 'budget') return budget && isWritable(budget.definition) ? toBudgetTarget(budget) : undefined;
  const value = parseNumber(text);
  return value === null ? undefined : { value: convertTypedValue(value, format, 'stored'), period };
}

function getMeasureFormat(measure: Measure, dataset: Dataset): ValueFormat | null {
  if (!isPlainMeasure(measure)) return findField(dataset.metrics, measure.metric)?.format ?? null;
  const field = AGGREGATION_TRAITS[measure.aggregation].keepsUnit
    ? findField(listFields(dataset), measure.field ?? '')
    : undefined;
  return field?.format ?? null;
}

/** The chosen format, or else the one that the measures imply. A part divided by its whole is a percentage. */
export function getDraftFormat(
  { format, definition }: Pick<MetricDraft, 'format' | 'definition'>,
  dataset: Dataset,
): ValueFormat | null {
  const { kind, operand, divisor } = definition;
  if (format || kind === 'formula') return format;
  const operandFormat = getMeasureFormat(operand.measure, dataset);
  const hasOneUnit =
    isEqual(operand.measure, divisor.measure) ||
    (operandFormat?.style === 'currency' && getMeasureFormat(divisor.measure, dataset)?.style === 'currency');
  return kind === 'ratio' && hasOneUnit ? { style: 'percent' } : operandFormat;
}

/** The name of a metric whose author types none, such as "Amount, Online". Empty for a formula. */
export function suggestName({ kind, operand, divisor }: MetricDefinition, t: TFunction<'charts'>): string {
  if (kind === 'formula') return '';
  const describeOperand = ({ measure, filters }: Operand) =>
    [
      describeMeasure(measure, t),
      ...filters.flatMap(({ op, values, exclude }) => (op === 'between' || exclude ? [] : values)),
    ]
      .filter((part) => part !== null)
      .join(', ');
  const measure = describeOperand(operand);
  const name =
    kind === 'ratio' ? t('measures.ratio', { measure, denominator: describeOperand(divisor) }) : measure;
  return appendSuffix(name, '').trim();
}
