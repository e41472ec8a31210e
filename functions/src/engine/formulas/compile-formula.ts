import { type Field, type FieldType, findField } from '@core/datasets/fields';
import type { EpochDay } from '@core/time/calendar';

import { bindCall, bindLiteral, bindToday, type Expression, listInputs } from './expression';
import { createFormulaError, parseFormula, type SyntaxNode } from './syntax';
import { WINDOW_FUNCTION_NAMES, WINDOW_FUNCTIONS } from './window-functions';

/** A formula with one value per row. */
export interface Formula {
  expression: Expression<Field>;
  type: FieldType;
  /** The fields that the formula reads. */
  inputs: Field[];
}

function bindNode(node: SyntaxNode, fields: readonly Field[], today?: EpochDay): Expression<Field> {
  if (node.kind === 'literal') return bindLiteral(node.value);
  if (node.kind === 'call') {
    if (node.name === 'today') return bindToday(node, today);
    const bindOperand = (operand: SyntaxNode) => bindNode(operand, fields, today);
    return bindCall(node, bindOperand, WINDOW_FUNCTION_NAMES, WINDOW_FUNCTIONS.get(node.name));
  }
  const field = findField(fields, node.name);
  if (!field) throw createFormulaError('formulaUnknownField', node, { text: `[${node.name}]` });
  return { kind: 'input', type: field.hasTime ? 'datetime' : field.type, input: field };
}

/**
 * Throws a `DomainError` that locates the first mistake. A condition as the whole formula gives 1 or 0.
 * `today` may be omitted if the formula is only checked.
 */
export function bindFormula(node: SyntaxNode, fields: readonly Field[], today?: EpochDay): Formula {
  const expression = bindNode(node, fields, today);
  const type = expression.type === 'condition' ? 'number' : expression.type;
  return { expression, type, inputs: [...new Set(listInputs(expression))] };
}

export function compileFormula(text: string, fields: readonly Field[], today?: EpochDay): Formula {
  return bindFormula(parseFormula(text), fields, today);
}
