import { type Field, type FieldType, findField, getBaseType } from '@core/datasets/fields';

import { bindCall, bindLiteral, type Expression, listInputs } from './expression';
import { createFormulaError, parseFormula, type SyntaxNode } from './syntax';

/** A formula with one value per row. */
export interface Formula {
  expression: Expression<Field>;
  type: FieldType;
  /** The fields that the formula reads. */
  inputs: Field[];
}

function bindNode(node: SyntaxNode, fields: readonly Field[]): Expression<Field> {
  if (node.kind === 'literal') return bindLiteral(node.value);
  if (node.kind === 'call') return bindCall(node, (operand) => bindNode(operand, fields));
  const field = findField(fields, node.name);
  if (!field) throw createFormulaError('formulaUnknownField', node, { text: `[${node.name}]` });
  return { kind: 'input', type: getBaseType(field.type), input: field };
}

/** Throws a `DomainError` that locates the first mistake. A condition as the whole formula gives 1 or 0. */
export function bindFormula(node: SyntaxNode, fields: readonly Field[]): Formula {
  const expression = bindNode(node, fields);
  const type = expression.type === 'condition' ? 'number' : expression.type;
  return { expression, type, inputs: [...new Set(listInputs(expression))] };
}

export function compileFormula(text: string, fields: readonly Field[]): Formula {
  return bindFormula(parseFormula(text), fields);
}
