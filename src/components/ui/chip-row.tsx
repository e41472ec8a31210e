import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { HorizontalScrollView } from './horizontal-scroll-view';

interface ChipRowProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** One row of chips that scrolls to the edges of a sheet. A tap on a chip leaves the keyboard open. */
export function ChipRow({ label, role, children }: ChipRowProps) {
  return (
    <HorizontalScrollView
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </HorizontalScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
