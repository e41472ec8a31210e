import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Popover } from '@/components/ui/popover';
import { iconSize, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { DetailsSummary } from './details-summary';
import { useActionPrefetch } from './use-action-prefetch';
import type { ValueDetails } from './value-details';

const TOOLTIP_WIDTH = 260;

interface DetailsPopoverProps {
  details: ValueDetails;
  onClose: () => void;
}

/** An open tooltip that shades its parent view and points at its top. Mount it only for the selected value. */
export function DetailsPopover({ details, onClose }: DetailsPopoverProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useChartFontScale();
  useActionPrefetch(details.title, details.actions);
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
            <DetailsSummary details={details} titleStyle={styles.title} />
          </View>
          <IconButton
            icon={IconX}
            label={t('close')}
            size={iconSize.button}
            color={colors.mutedText}
            onPress={onClose}
            style={styles.close}
          />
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
  title: { marginRight: spacing.xl },
  close: { position: 'absolute', top: 0, right: 0 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
