import type { Icon } from '@tabler/icons-react-native';

import { ListRow, ListRows } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  icon?: Icon;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListRows isFullBleed hasDividers={false}>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListRows>
    </Sheet>
  );
}
