import { createContext, type PropsWithChildren, use } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.4;
/** Body text doubles. Larger text grows by the same number of points, as the system's own styles do. */
const MAX_FONT_SIZE_INCREASE = 14;
/** At the default text size. */
const MIN_REGULAR_LAYOUT_WIDTH = 360;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size in a bar that does not scroll, so that the bar leaves room for the content. */
export function PinnedFontScale({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontSizeMultiplier(fontSize: number): number {
  return Math.min(use(MaxFontScaleContext), 1 + MAX_FONT_SIZE_INCREASE / fontSize);
}

/** The factor by which body text is enlarged, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Whether a line holds less text than on a usual phone, because the window is narrow or the text is large. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_LAYOUT_WIDTH;
}
