import type { Sentence } from '@core/trend/describe-trend';

import { ChartText } from '@/components/ui/chart-text';

export function TrendSentence({ summary: { text, emphasis = '' } }: { summary: Sentence }) {
  // A value that follows a colon, such as 20, could also match within the date before it.
  const start = text.indexOf(emphasis, text.indexOf(`: ${emphasis}`));
  return (
    <ChartText>
      {text.slice(0, start)}
      <ChartText weight="semibold">{emphasis}</ChartText>
      {text.slice(start + emphasis.length)}
    </ChartText>
  );
}
