// "Only where" is chosen in the filter sheet and stored as the condition of a `where` call.
import { group } from 'd3-array';

import { type CellValue, type Field, findField } from '@core/datasets/fields';
import { formatFieldReference } from '@core/datasets/formulas';
import type { Filter } from '@core/queries/filters';

export const REFERENCE_PATTERN = String.raw`\[((?:[^\]]|\]\])*)\]`;
const CLAUSE = new RegExp(
  String.raw`(not\(+)?(?:isblank\(${REFERENCE_PATTERN}\)|(?:contains\()?${REFERENCE_PATTERN} ?(,|=|>=|<=) ("[^"]*"|'[^']*'|-?[\d.]+))`,
  'g',
);
const DOUBLE_QUOTES = /["“”»]/;
const SINGLE_QUOTES = /['‘’]/;

export function parseReference(escapedName: string): string {
  return escapedName.replaceAll(']]', ']');
}

/** A formula has no moving date range, and no text with both kinds of quotation mark. */
export function isExpressible({ op, relative, values }: Filter): boolean {
  const isQuotable = (value: CellValue) =>
    !DOUBLE_QUOTES.test(String(value)) || !SINGLE_QUOTES.test(String(value));
  return ['in', 'eq', 'between', 'contains'].includes(op) && !relative && values.every(isQuotable);
}

function formatLiteral(value: string | number): string {
  if (typeof value === 'number') return String(value);
  return DOUBLE_QUOTES.test(value) ? `'${value}'` : `"${value}"`;
}

function joinAlternatives(clauses: string[]): string {
  return clauses.length > 1 ? `(${clauses.join(' or ')})` : clauses.join();
}

function formatFilter({ field, type, op, values, exclude }: Filter): string {
  const reference = formatFieldReference(field);
  const blankClause = `isblank(${reference})`;
  const operators = op === 'between' ? ['>=', '<='] : [];
  const clauses = values.flatMap((value, index) => {
    if (value !== null && op === 'contains') return `contains(${reference}, ${formatLiteral(value)})`;
    if (value !== null) return `${reference} ${operators[index] ?? '='} ${formatLiteral(value)}`;
    return op === 'between' ? [] : blankClause;
  });
  if (!exclude) return op === 'between' ? clauses.join(' and ') : joinAlternatives(clauses);
  const negation = `not(${clauses.join(op === 'between' ? ' and ' : ' or ')})`;
  // An exclusion keeps the blanks, but comparing a blank number or date gives neither true nor false.
  return joinAlternatives(
    type === 'text' || clauses.includes(blankClause) ? [negation] : [negation, blankClause],
  );
}

export function formatCondition(filters: readonly Filter[]): string {
  return filters.map(formatFilter).join(' and ');
}

/** The filters for which `formatCondition` gives `condition`. Null if there are none. */
export function parseCondition(condition: string, fields: readonly Field[]): Filter[] | null {
  const clauses = Array.from(condition.matchAll(CLAUSE), (match) => {
    const [, negation, blankName, name = blankName ?? '', operator = '=', literal] = match;
    const parseLiteral = (text: string) => (/^["']/.test(text) ? text.slice(1, -1) : Number(text));
    return {
      name: parseReference(name),
      operator,
      isNegated: negation !== undefined,
      value: literal === undefined ? null : parseLiteral(literal),
      followsNegation: condition.slice(0, match.index).endsWith(') or ') && literal === undefined,
    };
  }).filter(({ followsNegation }) => !followsNegation);

  const filters = Array.from(
    group(clauses, ({ name }) => name),
    ([field, ofField]): Filter => {
      const findBound = (operator: string) =>
        ofField.find((clause) => clause.operator === operator)?.value ?? null;
      const isRange = ofField.some(({ operator }) => ['>=', '<='].includes(operator));
      const listOp = ofField[0]?.operator === ',' ? 'contains' : 'in';
      return {
        field,
        type: findField(fields, field)?.type,
        op: isRange ? 'between' : listOp,
        values: isRange ? [findBound('>='), findBound('<=')] : ofField.map(({ value }) => value),
        ...(ofField[0]?.isNegated && { exclude: true }),
      };
    },
  );
  return formatCondition(filters) === condition ? filters : null;
}
