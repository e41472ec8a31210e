// What row formulas and metrics share. Their inputs differ: fields in the first, aggregates in the second.
import { type EpochDay, isoDateSchema, parseIsoDate } from '@core/time/calendar';
import { isIsoDateTime, parseIsoDateTime } from '@core/time/date-time';

import { buildNumberColumn, buildTextColumn } from '../build-column';
import { computeInSteps, runSteps, type Steps } from '../steps';
import { DAY_OF_TIME } from './date-functions';
import { createTextSizeCheck } from './map-rows';
import { FUNCTION_NAMES, OPERATIONS, removeResidue } from './operations';
import { type CallNode, createFormulaError, type SyntaxNode } from './syntax';
import { CONCATENATION, TEXT_CONVERSIONS } from './text-functions';
import { createVector, type Operation, toVector, type ValueType, type Vector } from './vectors';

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

/** A literal, so that a column which was cached yesterday has another key. Blank without `today`. */
export function bindToday(node: CallNode, today: EpochDay = NaN): Expression<never> {
  if (node.operands.length > 0)
    throw createFormulaError('formulaWrongOperands', node, { name: 'today', example: 'today()' });
  return { kind: 'literal', type: 'date', value: today };
}

/** A text such as "2026-01-31" or "2026-01-31 14:00" stands for a date or time where the operation needs one. */
function convertDateLiteral<Input>(operand: Expression<Input>): Expression<Input> {
  if (operand.kind !== 'literal' || typeof operand.value !== 'string') return operand;
  if (isIsoDateTime(operand.value))
    return { kind: 'literal', type: 'datetime', value: parseIsoDateTime(operand.value) };
  const isoDate = isoDateSchema.safeParse(operand.value).data;
  return isoDate ? { kind: 'literal', type: 'date', value: parseIsoDate(isoDate) } : operand;
}

/** Undefined unless one of `overloads` takes the types of `operands`. */
function findCall<Input>(
  name: string,
  overloads: readonly Operation[],
  operands: Expression<Input>[],
): Call<Input> | undefined {
  const operandTypes = operands.map((operand) => operand.type).join();
  for (const operation of overloads) {
    const type = operation.signatures[operandTypes];
    if (type) return { kind: 'call', type, name, operation, operands };
  }
  return undefined;
}

function dropTime<Input>(operand: Expression<Input>): Expression<Input> {
  return findCall('date', [DAY_OF_TIME], [operand]) ?? operand;
}

function findConcatenation<Input>(parts: Expression<Input>[]): Call<Input> | undefined {
  const operands = parts.flatMap((part) => findCall('text', TEXT_CONVERSIONS, [part]) ?? []);
  if (operands.length === 0 || operands.length < parts.length) return undefined;
  return { kind: 'call', type: 'text', name: 'concat', operation: CONCATENATION, operands };
}

/** Binds an operator or function. An error for an unknown one also offers `otherFunctionNames`. */
export function bindCall<Input>(
  node: CallNode,
  bindOperand: (operand: SyntaxNode) => Expression<Input>,
  otherFunctionNames: readonly string[],
  overloads = OPERATIONS.get(node.name),
): Call<Input> {
  const { name } = node;
  if (!overloads) {
    const functions = [...otherFunctionNames, 'today', ...FUNCTION_NAMES].sort().join(', ');
    throw createFormulaError('formulaUnknownFunction', node, { name, functions });
  }
  const operands = node.operands.map(bindOperand);
  const call =
    (name === 'concat' ? findConcatenation(operands) : findCall(name, overloads, operands)) ??
    findCall(name, overloads, operands.map(convertDateLiteral)) ??
    findCall(name, overloads, operands.map(convertDateLiteral).map(dropTime));
  if (!call) throw createFormulaError('formulaWrongOperands', node, { name, example: overloads[0]!.example });
  return call;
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

function evaluateLiteral(value: number | string): Vector {
  return toVector(
    typeof value === 'number' ? buildNumberColumn([value]) : buildTextColumn([value.normalize('NFC')]),
  );
}

/** Yields after each operation. */
export function* evaluateInSteps<Input>(
  expression: Expression<Input>,
  readInput: (input: Input) => Vector,
  checkTextSize = createTextSizeCheck(),
): Steps<Vector> {
  if (expression.kind === 'input') return readInput(expression.input);
  if (expression.kind === 'literal') return evaluateLiteral(expression.value);
  const operands: Vector[] = [];
  for (const operand of expression.operands)
    operands.push(yield* evaluateInSteps(operand, readInput, checkTextSize));
  // The operation's signature has fixed the number of operands.
  const result = yield* computeInSteps(() =>
    expression.operation.evaluate(...(operands as [Vector, Vector, Vector])),
  );
  const createsTexts = expression.name !== 'if' && result !== operands[0];
  if (createsTexts) for (const label of result.labels) checkTextSize(label);
  yield;
  return expression.type === 'date' && result.decimalPlaces > 0
    ? createVector(removeResidue(result).map(Math.floor))
    : result;
}

export function evaluateExpression<Input>(
  expression: Expression<Input>,
  readInput: (input: Input) => Vector,
): Vector {
  return runSteps(evaluateInSteps(expression, readInput));
}
