import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Popover } from '@/components/ui/popover';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { DetailsSummary } from './details-summary';
import type { ValueDetails } from './value-details';

const TOOLTIP_WIDTH = 260;

interface DetailsPopoverProps {
  details: ValueDetails;
  onClose: () => void;
}

/** An open tooltip that shades its parent view and points at its top. Mount it only for the selected value. */
export function DetailsPopover({ details, onClose }: DetailsPopoverProps) {
  const styles = useStyles();
  const fontScale = useChartFontScale();
  return (
    <View style={styles.position}>
      <Popover
        isOpen
        onClose={onClose}
        align="center"
        isPadded={false}
        width={TOOLTIP_WIDTH * fontScale}
        anchor={<View style={{ height: MIN_TOUCH_SIZE * fontScale }} />}
      >
        <View role="tooltip">
          <View style={styles.summary}>
            <DetailsSummary details={details} />
          </View>
          {details.actions.map(({ label, icon, isDisabled, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              isDisabled={isDisabled}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.action}
            />
          ))}
        </View>
      </Popover>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', inset: 0, backgroundColor: colors.pressed, pointerEvents: 'none' },
  summary: { padding: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
