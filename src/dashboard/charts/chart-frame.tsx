import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sentence } from '@core/wording/sentence';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import { TrendSentence } from './trend-sentence';

interface ChartFrameProps {
  sentence: Sentence | null;
  /** For rows, which have their own side padding. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** A chart under the sentence that sums it up. */
export function ChartFrame({ sentence, isFullBleed = false, children }: ChartFrameProps) {
  return (
    <View style={styles.frame}>
      {sentence && <TrendSentence summary={sentence} />}
      <View style={[styles.content, isFullBleed && styles.fullBleed]}>{children}</View>
    </View>
  );
}

/** What a reader must know that the marks cannot show. */
export function ChartNotes({ notes }: { notes: readonly (string | false | null | undefined)[] }) {
  const text = notes.filter(Boolean).join(' · ');
  if (!text) return null;
  return (
    <ChartText variant="micro" weight="regular" tone="muted" align="center" style={styles.notes}>
      {text}
    </ChartText>
  );
}

/** What a screen reader says for a whole chart. */
export function getSpokenSummary(title: string, sentence: Sentence | null): string {
  return sentence ? `${title}. ${sentence.text}` : title;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingTop: 10, paddingHorizontal: spacing.md },
  content: { flexGrow: 1 },
  fullBleed: { marginHorizontal: -spacing.md, paddingVertical: spacing.xs },
  notes: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
