import { useFontScale } from '@/theme/font-scale';

const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

/** Whether a value and its figure are too wide to share a line. */
export function useIsTextLarge(): boolean {
  return useFontScale() > MAX_SINGLE_LINE_FONT_SCALE;
}
