// A metric is renamed as a field is: documents hold its id, and everything else its name. It may share a name with
// a field, so in a dataset's list of renames both its id and its name carry a prefix.
import { type FieldMapper, FORMULA_TOKENS, mapFormulaFields } from '../datasets/field-references';
import { AGGREGATION_TRAITS } from '../queries/aggregations';
import { isPlainMeasure, type Measure } from './measures';

const METRIC_PREFIX = '\u0000';

/** Texts and references, then commas and brackets. An opening bracket comes with its function's name. */
const METRIC_TOKENS = new RegExp(`${FORMULA_TOKENS.source}|[a-z]*\\s*\\(|[),]`, 'gi');

interface OpenCall {
  name: string;
  operandIndex: number;
}

export function toReferenceTarget({ id, name }: { id: string; name: string }) {
  return { id: METRIC_PREFIX + id, name: METRIC_PREFIX + name };
}

/** The ids of the metrics among `targets`, which may also hold fields. */
export function listMetricIds(targets: readonly { id: string }[]): string[] {
  return targets.flatMap(({ id }) => (id.startsWith(METRIC_PREFIX) ? id.slice(METRIC_PREFIX.length) : []));
}

export function mapMetricReference(reference: string, mapField: FieldMapper): string {
  return mapField(METRIC_PREFIX + reference).slice(METRIC_PREFIX.length);
}

export function mapMeasure(measure: Measure, mapField: FieldMapper): Measure {
  if (!isPlainMeasure(measure)) return { metric: mapMetricReference(measure.metric, mapField) };
  const { field, denominator } = measure;
  return {
    ...measure,
    field: field && mapField(field),
    ...(denominator && { denominator: mapField(denominator) }),
  };
}

function takesRowOperand({ name, operandIndex }: OpenCall): boolean {
  return Object.hasOwn(AGGREGATION_TRAITS, name) || (name === 'where' && operandIndex > 0);
}

/** A reference is to a field inside an aggregate or the condition of `where`, and to a metric anywhere else. */
export function mapMetricFormula(formula: string, mapField: FieldMapper): string {
  const openCalls: OpenCall[] = [];
  const mapReference = (reference: string) =>
    openCalls.some(takesRowOperand) ? mapField(reference) : mapMetricReference(reference, mapField);
  return formula.replace(METRIC_TOKENS, (token) => {
    const innermostCall = openCalls.at(-1);
    if (token.endsWith('('))
      openCalls.push({ name: token.slice(0, -1).trim().toLowerCase(), operandIndex: 0 });
    else if (token === ')') openCalls.pop();
    else if (token === ',' && innermostCall) innermostCall.operandIndex++;
    return mapFormulaFields(token, mapReference);
  });
}
