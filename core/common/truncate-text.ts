/** The share of the kept characters that come from the end of the text. */
const TAIL_FRACTION = 0.45;

/**
 * At most `maxLength` code points, the ellipsis included. It removes the middle, because long values often differ
 * only at the end. A surrogate pair is never split.
 */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const tailLength = Math.floor((maxLength - 1) * TAIL_FRACTION);
  const head = characters.slice(0, maxLength - 1 - tailLength).join('');
  const tail = characters.slice(characters.length - tailLength).join('');
  return `${head.trimEnd()}…${tail.trimStart()}`;
}
