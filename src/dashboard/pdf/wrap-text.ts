/** Allows for the residue of summing widths in another order. */
const WIDTH_TOLERANCE = 0.01;

/** Breaks `text` at spaces into lines of at most `maxWidth`. A longer word is broken wherever it must be. */
export function wrapText(text: string, maxWidth: number, measureText: (text: string) => number): string[] {
  const fits = (line: string) => measureText(line) <= maxWidth + WIDTH_TOLERANCE;
  if (fits(text)) return [text];
  const lines: string[] = [];

  function appendPart(part: string, separator: string): void {
    const extended = `${lines.at(-1)}${separator}${part}`;
    if (lines.length > 0 && fits(extended)) lines[lines.length - 1] = extended;
    else lines.push(part);
  }

  for (const word of text.split(' ')) {
    const parts = fits(word) ? [word] : Array.from(word);
    parts.forEach((part, index) => appendPart(part, index === 0 ? ' ' : ''));
  }
  return lines;
}
