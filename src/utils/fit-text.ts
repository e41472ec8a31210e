import { truncateText } from '@core/common/truncate-text';

import { estimateTextWidth } from './text-width';

const MIN_FITTED_LENGTH = 5;

/** `truncateText` to the length that fits `maxWidth` points. */
export function fitText(text: string, maxWidth: number, fontSize: number): string {
  const fraction = maxWidth / estimateTextWidth(text, fontSize);
  if (fraction >= 1) return text;
  let length = Math.max(Math.floor(Array.from(text).length * fraction), MIN_FITTED_LENGTH);
  while (length > MIN_FITTED_LENGTH && estimateTextWidth(truncateText(text, length), fontSize) > maxWidth)
    length--;
  return truncateText(text, length);
}

/** `text` on at most two lines of `maxWidth` points: the whole words that fit, then the rest through `fitText`. */
export function fitTwoLines(text: string, maxWidth: number, fontSize: number): string {
  const words = text.split(' ');
  const overflowIndex = words.findIndex(
    (_word, index) => estimateTextWidth(words.slice(0, index + 1).join(' '), fontSize) > maxWidth,
  );
  if (overflowIndex < 0) return text;
  const breakIndex = Math.max(overflowIndex, 1);
  return [words.slice(0, breakIndex), words.slice(breakIndex)]
    .map((lineWords) => fitText(lineWords.join(' '), maxWidth, fontSize))
    .join('\n')
    .trimEnd();
}
