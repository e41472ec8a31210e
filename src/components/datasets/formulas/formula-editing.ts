import type { DomainError } from '@core/errors/domain-error';

/** Character indexes in a formula; `end` is excluded. */
export interface TextRange {
  start: number;
  end: number;
}

/** Replaces `selection` with `token`, spaced as one would type it. Returns the cursor index after the token. */
export function insertToken(formula: string, selection: TextRange, token: string) {
  const before = formula.slice(0, selection.start);
  const after = formula.slice(selection.end);
  const head = before + getSeparator(before, token) + token;
  return { formula: head + getSeparator(token, after) + after, cursorIndex: head.length };
}

function getSeparator(left: string, right: string): string {
  return /[^\s(]$/.test(left) && /^[^\s),]/.test(right) ? ' ' : '';
}

/** The part of the formula that `error` points at. Null for an error that is not about the formula. */
export function getMistakeRange(error: DomainError | null): TextRange | null {
  const { start, end } = error?.parameters ?? {};
  return typeof start === 'number' && typeof end === 'number' ? { start, end } : null;
}
