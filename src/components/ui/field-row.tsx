import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

const MIN_FIELD_WIDTH = 150;

/** Places fields side by side where they fit, and stacks them on a narrow screen or with large text. */
export function FieldRow({ minFieldWidth = 0, children }: { minFieldWidth?: number; children: ReactNode }) {
  const cellStyle = [styles.cell, { flexBasis: Math.max(MIN_FIELD_WIDTH, minFieldWidth) * useFontScale() }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
