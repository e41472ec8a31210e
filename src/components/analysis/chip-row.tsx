import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ChipRowProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** One row of chips that scrolls to the edges of a sheet. A tap on a chip leaves the keyboard open. */
export function ChipRow({ label, role, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
