// What row formulas and metrics share. Their inputs differ: fields in the first, aggregates in the second.
import { isoDateSchema, parseIsoDate } from '@core/time/calendar';

import { buildNumberColumn, buildTextColumn } from '../build-column';
import { FUNCTIONS, type Operation, OPERATIONS, removeResidue } from './operations';
import { type CallNode, createFormulaError, type SyntaxNode } from './syntax';
import { createVector, toVector, type ValueType, type Vector } from './vectors';

export interface Call<Input> {
  kind: 'call';
  type: ValueType;
  name: string;
  operation: Operation;
  operands: Expression<Input>[];
}

/** A formula whose inputs exist and whose operands have the right types. */
export type Expression<Input> =
  | { kind: 'literal'; type: ValueType; value: number | string }
  | { kind: 'input'; type: ValueType; input: Input }
  | Call<Input>;

export function bindLiteral(value: number | string): Expression<never> {
  return { kind: 'literal', type: typeof value === 'number' ? 'number' : 'text', value };
}

/** A text such as "2026-01-31" stands for a date where the operation needs one. */
function convertDateLiteral<Input>(operand: Expression<Input>): Expression<Input> {
  const isoDate = operand.kind === 'literal' ? isoDateSchema.safeParse(operand.value).data : undefined;
  return isoDate ? { kind: 'literal', type: 'date', value: parseIsoDate(isoDate) } : operand;
}

/** Binds an operator or function. An error for an unknown one also offers `otherFunctionNames`. */
export function bindCall<Input>(
  node: CallNode,
  bindOperand: (operand: SyntaxNode) => Expression<Input>,
  otherFunctionNames: readonly string[] = [],
): Call<Input> {
  const { name } = node;
  const operation = OPERATIONS.get(name);
  if (!operation) {
    const functions = [...otherFunctionNames, ...Object.keys(FUNCTIONS)].join(', ');
    throw createFormulaError('formulaUnknownFunction', node, { name, functions });
  }
  const writtenOperands = node.operands.map(bindOperand);
  for (const operands of [writtenOperands, writtenOperands.map(convertDateLiteral)]) {
    const type = operation.signatures[operands.map((operand) => operand.type).join()];
    if (type) return { kind: 'call', type, name, operation, operands };
  }
  throw createFormulaError('formulaWrongOperands', node, { name, example: operation.example });
}

/** From left to right, with repeats. */
export function listInputs<Input>(expression: Expression<Input>): Input[] {
  if (expression.kind === 'call') return expression.operands.flatMap(listInputs);
  return expression.kind === 'input' ? [expression.input] : [];
}

export function mapInputs<From, To>(
  expression: Expression<From>,
  convert: (input: From) => To,
): Expression<To> {
  if (expression.kind === 'literal') return expression;
  if (expression.kind === 'input') return { ...expression, input: convert(expression.input) };
  return { ...expression, operands: expression.operands.map((operand) => mapInputs(operand, convert)) };
}

export function evaluateExpression<Input>(
  expression: Expression<Input>,
  readInput: (input: Input) => Vector,
): Vector {
  if (expression.kind === 'input') return readInput(expression.input);
  if (expression.kind === 'literal') {
    const { value } = expression;
    return toVector(
      typeof value === 'number'
        ? buildNumberColumn([value])
        : buildTextColumn([value.trim().normalize('NFC')]),
    );
  }
  const operands = expression.operands.map((operand) => evaluateExpression(operand, readInput));
  // The operation's signature has fixed the number of operands.
  const result = expression.operation.evaluate(...(operands as [Vector, Vector, Vector]));
  return expression.type === 'date' && result.decimalPlaces > 0
    ? createVector(removeResidue(result).map(Math.floor))
    : result;
}
