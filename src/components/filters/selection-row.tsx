import IconFilter from '@tabler/icons-react-native/IconFilter';

import type { Filter } from '@core/queries/filters';

import { ListRow } from '@/components/ui/list-row';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

/** Stands in for a field's control while its selection can be edited only on the field's page. */
export function SelectionRow({ selection, onPress }: { selection: Filter; onPress: () => void }) {
  const styles = useStyles();
  const { describeCondition } = useFilterDescriber();
  return (
    <ListRow
      hasChevron
      icon={IconFilter}
      title={describeCondition(selection)}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
