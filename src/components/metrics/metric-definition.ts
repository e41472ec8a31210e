// The common kinds of metric are chosen, not typed. Only their formula is stored, and it is read back into choices.
import {
  isNamedLikeAmount,
  isNamedLikeHeadlineMeasure,
  isNamedLikeIdentifier,
} from '@core/datasets/field-roles';
import type { Field } from '@core/datasets/fields';
import { formatMeasure, isPlainMeasure, type Measure } from '@core/metrics/measures';
import { AGGREGATIONS } from '@core/queries/aggregations';
import type { Filter } from '@core/queries/filters';

import {
  formatCondition,
  isExpressible,
  parseCondition,
  parseReference,
  REFERENCE_PATTERN,
} from './conditions';

export const METRIC_KINDS = ['total', 'distinct', 'ratio', 'formula'] as const;
type MetricKind = (typeof METRIC_KINDS)[number];

export interface Operand {
  measure: Measure;
  /** Takes the last date with data, as for stock. */
  isClosing: boolean;
  filters: Filter[];
}

/** It holds the choices of every kind, so that trying another kind loses nothing. */
export interface MetricDefinition {
  kind: MetricKind;
  operand: Operand;
  /** For `ratio`. */
  divisor: Operand;
  /** For `formula`. */
  formula: string;
}

const OPERAND = new RegExp(
  String.raw`^(?:where\()?(closing\()?(?:([a-z]+)\((?:${REFERENCE_PATTERN})?\)|${REFERENCE_PATTERN})\)?(?:, (.*)\))?$`,
);
const DIVISION = ' / ';

function createOperand(measure: Measure): Operand {
  return { measure, isClosing: false, filters: [] };
}

const ROW_COUNT = createOperand({ field: null, aggregation: 'count' });

export function createDefinition(measure: Measure): MetricDefinition {
  const definition = { operand: createOperand(measure), divisor: ROW_COUNT, formula: '' };
  if (!isPlainMeasure(measure)) return { ...definition, kind: 'total' };
  const { field, aggregation, denominator = null } = measure;
  if (aggregation !== 'ratio')
    return { ...definition, kind: aggregation === 'distinct' ? 'distinct' : 'total' };
  return {
    kind: 'ratio',
    operand: createOperand({ field, aggregation: 'sum' }),
    divisor: createOperand({ field: denominator, aggregation: 'sum' }),
    formula: '',
  };
}

export function listOperands({ kind, operand, divisor }: MetricDefinition): Operand[] {
  if (kind === 'formula') return [];
  return kind === 'ratio' ? [operand, divisor] : [operand];
}

function formatOperand({ measure, isClosing, filters }: Operand): string {
  const formula = isClosing ? `closing(${formatMeasure(measure)})` : formatMeasure(measure);
  return filters.length > 0 ? `where(${formula}, ${formatCondition(filters)})` : formula;
}

export function formatDefinition(definition: MetricDefinition): string {
  return definition.kind === 'formula'
    ? definition.formula
    : listOperands(definition).map(formatOperand).join(DIVISION);
}

function parseOperand(formula: string, fields: readonly Field[]): Operand | null {
  const [, closing, name, field, metric = '', condition = ''] = OPERAND.exec(formula) ?? [];
  const aggregation = AGGREGATIONS.find((candidate) => candidate === name && candidate !== 'ratio');
  const filters = parseCondition(condition, fields);
  if (!filters || (aggregation && aggregation !== 'count' && !field)) return null;
  const measure = aggregation
    ? { field: field ? parseReference(field) : null, aggregation }
    : { metric: parseReference(metric) };
  const operand = { measure, isClosing: closing !== undefined, filters };
  return formatOperand(operand) === formula ? operand : null;
}

/** The choices that give exactly `formula`, or else the kind `formula`. */
export function parseDefinition(formula: string, fields: readonly Field[]): MetricDefinition {
  const whole = parseOperand(formula, fields);
  if (whole) return { ...createDefinition(whole.measure), operand: whole };
  // The sign may also occur inside a name or a text.
  for (let index = formula.indexOf(DIVISION); index >= 0; index = formula.indexOf(DIVISION, index + 1)) {
    const operand = parseOperand(formula.slice(0, index), fields);
    const divisor = parseOperand(formula.slice(index + DIVISION.length), fields);
    if (operand && divisor) return { kind: 'ratio', operand, divisor, formula: '' };
  }
  return { kind: 'formula', operand: ROW_COUNT, divisor: ROW_COUNT, formula };
}

/** The sum of the field that most likely holds amounts, revenue before quantities, or else the number of rows. */
export function getLikelyMeasure(fields: readonly Field[]): Measure {
  const numberFields = fields.filter(({ type, isHidden }) => type === 'number' && !isHidden);
  const amountFields = numberFields.filter(isNamedLikeAmount);
  const field = amountFields.find(isNamedLikeHeadlineMeasure) ?? amountFields[0] ?? numberFields.at(-1);
  return field ? { field: field.name, aggregation: 'sum' } : ROW_COUNT.measure;
}

/** A formula starts from the choices made so far, unless one was typed. */
export function changeKind(
  definition: MetricDefinition,
  kind: MetricKind,
  fields: readonly Field[],
): MetricDefinition {
  const isTyped = definition.formula !== '' && parseDefinition(definition.formula, fields).kind === 'formula';
  if (kind === 'formula')
    return { ...definition, kind, formula: isTyped ? definition.formula : formatDefinition(definition) };

  const chosen =
    definition.kind === 'formula' && !isTyped ? parseDefinition(definition.formula, fields) : definition;
  const isDistinct = createDefinition(chosen.operand.measure).kind === 'distinct';
  if (kind === 'ratio' || isDistinct === (kind === 'distinct')) return { ...chosen, kind };
  const countedField =
    fields.find(isNamedLikeIdentifier) ?? fields.find(({ type }) => type === 'text') ?? fields[0];
  const measure: Measure =
    kind === 'distinct' && countedField
      ? { field: countedField.name, aggregation: 'distinct' }
      : getLikelyMeasure(fields);
  return { ...chosen, kind, operand: { ...chosen.operand, measure } };
}

/** The kinds `total` and `distinct` follow the operand's aggregation. */
export function replaceOperand(definition: MetricDefinition, operand: Operand): MetricDefinition {
  return {
    ...definition,
    operand,
    kind: definition.kind === 'ratio' ? 'ratio' : createDefinition(operand.measure).kind,
  };
}

/** Whether `formatDefinition` keeps the meaning of every filter. */
export function isWritable(definition: MetricDefinition): boolean {
  return listOperands(definition).every(({ filters }) => filters.every(isExpressible));
}
