import { estimateTextWidth } from './text-width';

/** The share of the kept characters that come from the end of the text. */
const TAIL_FRACTION = 0.45;
const MIN_FITTED_LENGTH = 5;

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

/** `truncateText` to the length that fits `maxWidth` points. */
export function fitText(text: string, maxWidth: number, fontSize: number): string {
  const fraction = maxWidth / estimateTextWidth(text, fontSize);
  if (fraction >= 1) return text;
  let length = Math.max(Math.floor(Array.from(text).length * fraction), MIN_FITTED_LENGTH);
  while (length > MIN_FITTED_LENGTH && estimateTextWidth(truncateText(text, length), fontSize) > maxWidth)
    length--;
  return truncateText(text, length);
}
