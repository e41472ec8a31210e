// A CSV export puts an apostrophe before text that a spreadsheet would run. Text that already has apostrophes there
// gets one more, so that an import can always remove exactly one.
const FORMULA = String.raw`'*[\s"]*[=+\-@＝＋－＠]`;
/**
 * A spreadsheet that expects another separator, as German and Spanish Excel do, ignores our quotation marks.
 * It starts a new cell at that separator or at a line break inside our text.
 */
const CELL_BOUNDARY = String.raw`[;|\t\r\n]`;

/** Papa Parse's own pattern misses text that has a line break, and a sign that follows spaces. */
export const FORMULA_START = new RegExp(String.raw`^(?:[\t\r]|${FORMULA})`);
const EMBEDDED_FORMULA_START = new RegExp(`${CELL_BOUNDARY}(?=${FORMULA})`, 'g');
const ESCAPE = new RegExp(`(^|${CELL_BOUNDARY})'(?=${FORMULA})`, 'g');

export function escapeEmbeddedFormulas(text: string): string {
  return text.replace(EMBEDDED_FORMULA_START, "$&'");
}

export function unescapeFormulas(text: string): string {
  return text.includes("'") ? text.replace(ESCAPE, '$1') : text;
}
