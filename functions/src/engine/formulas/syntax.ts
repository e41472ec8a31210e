import { MAX_FORMULA_DEPTH } from '@core/datasets/formulas';
import { DomainError, type ErrorParameters, type ErrorReason } from '@core/errors/domain-error';
import jsep from 'jsep';

import { createSharedCache } from '../../memory/shared-cache';

/** Character indexes in the formula; `end` is excluded. */
export interface Span {
  start: number;
  end: number;
}

/** Operators and functions are both calls. */
export type SyntaxNode = Span &
  (
    | { kind: 'literal'; value: number | string }
    | { kind: 'field'; name: string }
    | { kind: 'call'; name: string; operands: SyntaxNode[] }
  );
export type CallNode = SyntaxNode & { kind: 'call' };

type Token = Span & ({ type: 'Field' | 'Word'; name: string } | { type: 'Value'; value: number | string });
type ParsedNode = jsep.CoreExpression | Token;

const FIELD = /^\[((?:[^\]]|\]\])*)\]/;
/** Phone keyboards replace straight quotation marks with typographic ones. */
const TEXT = /^(?:["“”„«]([^"“”»]*)["“”»]|['‘’‚]([^'‘’]*)['‘’])/;
const NUMBER = /^(?:\d+\.?\d*|\.\d+)/;
const WORD = /^[\p{L}_][\p{L}\d_]*/u;

/** Reads the operands that jsep would return without their position. */
function readToken(formula: string, start: number): Token | undefined {
  const rest = formula.slice(start);
  const toSpan = ([text]: RegExpExecArray) => ({ start, end: start + text.length });
  const field = FIELD.exec(rest);
  if (field) return { type: 'Field', name: field[1]!.replaceAll(']]', ']'), ...toSpan(field) };
  const text = TEXT.exec(rest);
  if (text) return { type: 'Value', value: text[1] ?? text[2]!, ...toSpan(text) };
  const number = NUMBER.exec(rest);
  if (number) return { type: 'Value', value: Number(number[0]), ...toSpan(number) };
  const word = WORD.exec(rest);
  return word ? { type: 'Word', name: word[0], ...toSpan(word) } : undefined;
}

jsep.hooks.add('gobble-token', function (environment) {
  const token = readToken(this.expr, this.index);
  if (!token) return;
  this.index = token.end;
  environment.node = token.type === 'Word' ? this.gobbleTokenProperty({ ...token }) : { ...token };
});

/** From the loosest binding to the tightest. */
const OPERATOR_LEVELS = [
  ['or', 'Or', 'OR'],
  ['and', 'And', 'AND'],
  ['=', '==', '<>', '!=', '<', '<=', '>', '>='],
  ['&'],
  ['+', '-'],
  ['*', '/'],
];
const OPERATOR_ALIASES = new Map([
  ['==', '='],
  ['!=', '<>'],
  ['&', 'concat'],
]);
jsep.removeAllBinaryOps();
OPERATOR_LEVELS.forEach((operators, level) => {
  for (const operator of operators) jsep.addBinaryOp(operator, level + 1);
});
jsep.removeAllUnaryOps();
jsep.addUnaryOp('-');

export function createFormulaError(
  reason: ErrorReason,
  { start, end }: Span,
  parameters: ErrorParameters = {},
) {
  return new DomainError(reason, { ...parameters, start, end });
}

function createUnexpectedTextError(formula: string, span: Span): DomainError {
  const text = formula.slice(span.start, span.end);
  return createFormulaError(text.trim() ? 'formulaUnexpected' : 'formulaIncomplete', span, { text });
}

function createCall(name: string, operands: SyntaxNode[], first: Span): SyntaxNode {
  const normalizedName = OPERATOR_ALIASES.get(name) ?? name.toLowerCase();
  return {
    kind: 'call',
    name: normalizedName,
    operands,
    start: first.start,
    end: (operands.at(-1) ?? first).end,
  };
}

function convertNode(expression: jsep.Expression, formula: string, depth: number): SyntaxNode {
  const node = expression as ParsedNode;
  const wholeFormula = { start: 0, end: formula.length };
  if (depth > MAX_FORMULA_DEPTH)
    throw createFormulaError('formulaTooDeep', wholeFormula, { limit: MAX_FORMULA_DEPTH });
  const convertOperand = (operand: jsep.Expression) => convertNode(operand, formula, depth + 1);

  switch (node.type) {
    case 'Value':
      return { kind: 'literal', value: node.value, start: node.start, end: node.end };
    case 'Field':
      return { kind: 'field', name: node.name, start: node.start, end: node.end };
    case 'Word':
      throw createFormulaError('formulaBareWord', node, { text: node.name });
    case 'UnaryExpression': {
      const operand = convertOperand(node.argument);
      return createCall(
        '-',
        [{ kind: 'literal', value: 0, start: operand.start, end: operand.start }, operand],
        operand,
      );
    }
    case 'BinaryExpression': {
      // A chain such as a + b + c leans left, and does not count as nesting.
      const left = convertNode(node.left, formula, depth);
      return createCall(node.operator, [left, convertOperand(node.right)], left);
    }
    case 'CallExpression': {
      const callee = node.callee as ParsedNode;
      if (callee.type !== 'Word') throw createUnexpectedTextError(formula, wholeFormula);
      return createCall(callee.name, node.arguments.map(convertOperand), callee);
    }
    case 'Compound':
      // Two operands with no operator between them, or an empty formula.
      throw createUnexpectedTextError(formula, node.body.map(convertOperand)[1] ?? wholeFormula);
    default:
      throw createUnexpectedTextError(formula, wholeFormula);
  }
}

function buildSyntaxTree(formula: string): SyntaxNode {
  try {
    return convertNode(jsep(formula), formula, 0);
  } catch (error) {
    if (!(error instanceof Error && 'index' in error && typeof error.index === 'number')) throw error;
    throw createUnexpectedTextError(formula, {
      start: error.index,
      end: Math.min(error.index + 1, formula.length),
    });
  }
}

const syntaxTrees = createSharedCache<SyntaxNode>();

/** Every widget of every call has a formula, so the trees are shared. Never modify one. */
export function parseFormula(formula: string): SyntaxNode {
  return syntaxTrees.getOrCompute(formula, () => buildSyntaxTree(formula));
}

export function containsCall(node: SyntaxNode, names: readonly string[]): boolean {
  return (
    node.kind === 'call' &&
    (names.includes(node.name) || node.operands.some((operand) => containsCall(operand, names)))
  );
}
