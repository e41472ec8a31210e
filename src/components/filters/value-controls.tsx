import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Field } from '@core/datasets/fields';

import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import { Text } from '@/components/ui/text';
import { PinnedFontScale } from '@/theme/font-scale';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { SelectionProps } from './selections';
import { ValueModeSwitch } from './value-mode-switch';

interface ValueControlsProps extends SelectionProps {
  field: Field;
  /** How many values are picked, or a button in its place. */
  status: ReactNode;
  hasModeSwitch: boolean;
  children: ReactNode;
}

/** The inputs of a field's page. They are below its list, where a thumb reaches them and the keyboard joins them. */
export function ValueControls({ status, hasModeSwitch, children, ...switchProps }: ValueControlsProps) {
  const styles = useStyles();
  return (
    <PinnedFontScale>
      <SheetScrollView style={styles.controls} contentContainerStyle={styles.content}>
        <View style={[styles.statusRow, !status && !hasModeSwitch && styles.emptyRow]}>
          <View style={styles.status}>
            {typeof status === 'string' ? (
              <Text variant="small" tone="muted" aria-live="polite">
                {status}
              </Text>
            ) : (
              status
            )}
          </View>
          {hasModeSwitch && <ValueModeSwitch {...switchProps} />}
        </View>
        {children}
      </SheetScrollView>
    </PinnedFontScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexGrow: 0, borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  emptyRow: { minHeight: spacing.md },
  status: { flex: 1, alignItems: 'flex-start' },
}));
