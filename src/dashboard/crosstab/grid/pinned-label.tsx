import type { ViewProps } from 'react-native';

import { PinnedView } from '@/components/table/table-scroll-view';
import { createThemedStyles } from '@/theme/use-theme';

import type { GridLayout } from './grid-layout';

interface PinnedLabelProps extends Pick<ViewProps, 'role' | 'children'> {
  layout: GridLayout;
  isTotal?: boolean;
}

/** The first column of a row. It covers the numbers that scroll under it. */
export function PinnedLabel({ layout, isTotal, ...props }: PinnedLabelProps) {
  const styles = useStyles();
  return (
    <PinnedView
      {...props}
      style={[
        styles.label,
        isTotal && styles.total,
        layout.isScrollable && styles.divided,
        { width: layout.labelWidth },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { flexDirection: 'row', boxSizing: 'content-box', backgroundColor: colors.card },
  total: { backgroundColor: colors.surface },
  divided: { marginRight: -1, borderRightWidth: 1, borderColor: colors.rule },
}));
