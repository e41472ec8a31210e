import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale, useIsNarrowLayout } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

/**
 * Gives each direct child an equal share of the width. With large text or in a narrow window, buttons are
 * sized by their labels and stack where they do not fit. The main action goes last.
 */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isNarrow = useIsNarrowLayout();
  const cellStyle = useFontScale() > 1 || isNarrow ? styles.fittedCell : styles.cell;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
  fittedCell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
