import { ChartText } from '@/components/ui/chart-text';
import type { TrendSummary } from './trend-summary';

export function TrendSentence({ summary: { text, emphasis = '' } }: { summary: TrendSummary }) {
  const start = text.lastIndexOf(emphasis);
  return (
    <ChartText>
      {text.slice(0, start)}
      <ChartText weight="semibold">{emphasis}</ChartText>
      {text.slice(start + emphasis.length)}
    </ChartText>
  );
}
