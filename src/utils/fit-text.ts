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
