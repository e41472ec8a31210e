import type { Sentence } from '@core/wording/sentence';

import { ChartText } from '@/components/ui/chart-text';

interface TrendSentenceProps {
  summary: Sentence;
  /** Small and muted, for under a chart. */
  isCaption?: boolean;
}

export function TrendSentence({ summary: { text, emphasis = '' }, isCaption }: TrendSentenceProps) {
  const variant = isCaption ? 'caption' : undefined;
  // A value that follows a colon, such as 20, could also match within the date before it.
  const start = text.indexOf(emphasis, text.indexOf(`: ${emphasis}`));
  return (
    <ChartText variant={variant} tone={isCaption ? 'muted' : undefined}>
      {text.slice(0, start)}
      <ChartText variant={variant} weight="semibold">
        {emphasis}
      </ChartText>
      {text.slice(start + emphasis.length)}
    </ChartText>
  );
}
