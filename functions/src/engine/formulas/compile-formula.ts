import { isoDateSchema, parseIsoDate } from '@core/time/calendar';
import { type Field, type FieldType, findField } from '@core/datasets/fields';

import { FUNCTIONS, type Operation, OPERATIONS } from './operations';
import { createFormulaError, parseFormula, type SyntaxNode } from './syntax';
import type { ValueType } from './vectors';

/** A formula whose fields exist and whose operands have the right types. */
export type Expression = { type: ValueType } & (
  | { kind: 'literal'; value: number | string }
  | { kind: 'field'; field: Field }
  | { kind: 'call'; operation: Operation; operands: Expression[] }
);

export interface Formula {
  expression: Expression;
  type: FieldType;
  /** The fields that the formula reads. */
  inputs: Field[];
}

/** A text such as "2026-01-31" stands for a date where the operation needs one. */
function convertDateLiteral(operand: Expression): Expression {
  const isoDate = operand.kind === 'literal' ? isoDateSchema.safeParse(operand.value).data : undefined;
  return isoDate ? { kind: 'literal', type: 'date', value: parseIsoDate(isoDate) } : operand;
}

function bindNode(node: SyntaxNode, fields: readonly Field[]): Expression {
  if (node.kind === 'literal') {
    return { kind: 'literal', type: typeof node.value === 'number' ? 'number' : 'text', value: node.value };
  }
  const { name } = node;
  if (node.kind === 'field') {
    const field = findField(fields, name);
    if (!field) throw createFormulaError('formulaUnknownField', node, { text: `[${name}]` });
    return { kind: 'field', type: field.type, field };
  }

  const operation = OPERATIONS.get(name);
  if (!operation) {
    throw createFormulaError('formulaUnknownFunction', node, {
      name,
      functions: Object.keys(FUNCTIONS).join(', '),
    });
  }
  const writtenOperands = node.operands.map((operand) => bindNode(operand, fields));
  for (const operands of [writtenOperands, writtenOperands.map(convertDateLiteral)]) {
    const type = operation.signatures[operands.map((operand) => operand.type).join()];
    if (type) return { kind: 'call', type, operation, operands };
  }
  throw createFormulaError('formulaWrongOperands', node, { name, example: operation.example });
}

function listInputs(expression: Expression): Field[] {
  if (expression.kind === 'call') return expression.operands.flatMap(listInputs);
  return expression.kind === 'field' ? [expression.field] : [];
}

/** Throws a `DomainError` that locates the first mistake. A condition as the whole formula gives 1 or 0. */
export function compileFormula(text: string, fields: readonly Field[]): Formula {
  const expression = bindNode(parseFormula(text), fields);
  const type = expression.type === 'condition' ? 'number' : expression.type;
  return { expression, type, inputs: [...new Set(listInputs(expression))] };
}
