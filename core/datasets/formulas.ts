export const MAX_FORMULA_LENGTH = 500;
export const MAX_FORMULA_DEPTH = 20;
export const MAX_CALCULATED_FIELDS = 20;

/** How a formula names a field. A closing bracket in the name is doubled. */
export function formatFieldReference(fieldName: string): string {
  return `[${fieldName.replaceAll(']', ']]')}]`;
}
