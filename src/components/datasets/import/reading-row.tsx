import type { Icon } from '@tabler/icons-react-native';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

interface ReadingRowProps {
  icon: Icon;
  title: string;
  subtitle?: string;
  actionLabel: string;
  onPress: () => void;
}

/** One statement of the "Columns and rows" card. The whole row is the button for its action. */
export function ReadingRow({ actionLabel, ...rowProps }: ReadingRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Text variant="small" weight="semibold" tone="brand">
          {actionLabel}
        </Text>
      }
    />
  );
}
