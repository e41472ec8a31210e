import { isNamedLikeAmount } from '../datasets/field-roles';
import { type Field, findFieldOrAlias } from '../datasets/fields';

export interface BudgetFields {
  fields: readonly Field[];
  mainDate: Field | null;
  /** The names of the fields that the budget's formula aggregates. */
  measureNames: readonly string[];
}

/** A filter on orders above 100 says nothing about a budget's monthly amounts, although both are "Amount". */
function holdsAmounts({ measureNames }: BudgetFields, field: Field): boolean {
  return field.type === 'number' && (measureNames.includes(field.name) || isNamedLikeAmount(field));
}

/** The budget's counterpart of the actuals' `field`: main date for main date, or else by a present or former name. */
export function findBudgetField(budget: BudgetFields, field: Field, mainDate: Field | null): Field | null {
  if (field.name === mainDate?.name) return budget.mainDate;
  const match = findFieldOrAlias(budget.fields, field);
  return match?.type === field.type && !holdsAmounts(budget, match) ? match : null;
}
