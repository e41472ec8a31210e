import type { ValueGroups } from '@core/datasets/value-groups';

import type { Formula } from './compile-formula';
import { computeTexts, readText } from './map-rows';
import type { Operation } from './vectors';

/** The text formula `formula`, with each of its values replaced by the name of its group. A blank stays blank. */
export function applyValueGroups(formula: Formula, valueGroups: ValueGroups): Formula {
  const { groups, otherName } = valueGroups;
  const evaluate: Operation['evaluate'] = (texts) => {
    const namesByValue = new Map(groups.flatMap(({ name, values }) => values.map((value) => [value, name])));
    return computeTexts([texts], (row) => {
      const text = readText(texts, row);
      return text && (namesByValue.get(text) ?? otherName ?? text);
    });
  };
  // Columns are cached by the names of their calls.
  const name = JSON.stringify(valueGroups);
  const operation = { signatures: {}, example: '', evaluate };
  return {
    ...formula,
    expression: { kind: 'call', type: 'text', name, operation, operands: [formula.expression] },
  };
}
