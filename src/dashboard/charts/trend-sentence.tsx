import { Text } from '@/components/ui/text';

import type { TrendSummary } from './trend-summary';

export function TrendSentence({ summary: { text, emphasis = '' } }: { summary: TrendSummary }) {
  const start = text.lastIndexOf(emphasis);
  return (
    <Text>
      {text.slice(0, start)}
      <Text weight="semibold">{emphasis}</Text>
      {text.slice(start + emphasis.length)}
    </Text>
  );
}
