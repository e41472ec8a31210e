import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Size } from '@/lib/size';
import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { DetailsSummary } from '../details/details-summary';
import { useActionPrefetch } from '../details/use-action-prefetch';
import type { ValueDetails } from '../details/value-details';
import { type Cursor, getTooltipPosition } from './tooltip-position';

const TOOLTIP_WIDTHS = { single: 168, split: 196 };
const SIDE_PADDING = 10;
/** The least room that a tile has above its plot, at the default text size. */
const MAX_TOP_OVERHANG = 56;
/** What the longest labels of the action bar need at the default text size. */
const ACTION_BAR_WIDTH = 240;

interface PlotTooltipProps {
  details: ValueDetails;
  cursor: Cursor;
  frame: Size;
  /** False during a scrub, when buttons would only cover the data and slow every step. */
  hasActions: boolean;
  onClose: () => void;
}

/** A card beside the cursor with the first action. The other actions line up under the plot, clear of the data. */
export function PlotTooltip({ details, cursor, frame, hasActions, onClose }: PlotTooltipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const fontScale = useChartFontScale();
  const actionBarScale = Math.max(1, Math.min(fontScale, frame.width / ACTION_BAR_WIDTH));
  const isSplit = details.rows.some((row) => row.swatch);
  const width = Math.min(TOOLTIP_WIDTHS[isSplit ? 'split' : 'single'] * fontScale, frame.width);
  const { height, layoutProps } = useLayoutSize();
  const position = getTooltipPosition(cursor, { width, height }, frame, MAX_TOP_OVERHANG * fontScale);
  const actions = hasActions ? details.actions : [];
  const [mainAction, ...otherActions] = actions;
  useActionPrefetch(details.title, actions);

  return (
    <>
      <View role="tooltip" {...layoutProps} style={[styles.tooltip, position, { width }]}>
        <View style={styles.summary}>
          <DetailsSummary details={details} compactWidth={width / fontScale - 2 * SIDE_PADDING} />
        </View>
        {mainAction && (
          <View style={styles.buttons}>
            <Touchable
              isDisabled={mainAction.isDisabled}
              onPress={mainAction.onPress}
              style={styles.mainAction}
            >
              <ChartText variant="caption" weight="semibold" tone="brand" style={styles.actionLabel}>
                {mainAction.label}
              </ChartText>
              <IconChevronRight size={iconSize.badge} strokeWidth={3} color={colors.brandText} />
            </Touchable>
            <IconButton
              icon={IconX}
              label={t('close')}
              size={iconSize.button}
              color={colors.mutedText}
              onPress={onClose}
            />
          </View>
        )}
      </View>
      {otherActions.length > 0 && (
        <View style={styles.actionBar}>
          {otherActions.map(({ label, icon: ActionIcon, isDisabled, onPress }) => (
            <Touchable key={label} isDisabled={isDisabled} onPress={onPress} style={styles.otherAction}>
              <ActionIcon size={iconSize.button} color={colors.brandText} />
              <ChartText
                variant="micro"
                weight="semibold"
                tone="brand"
                maxFontSizeMultiplier={actionBarScale}
              >
                {label}
              </ChartText>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tooltip: {
    position: 'absolute',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    boxShadow: shadows.raised,
    // The points under the card stay reachable.
    pointerEvents: 'box-none',
  },
  summary: { zIndex: 1, paddingHorizontal: SIDE_PADDING, paddingVertical: spacing.sm, pointerEvents: 'none' },
  buttons: {
    flexDirection: 'row',
    marginTop: -spacing.lg,
    paddingLeft: SIDE_PADDING,
    borderRadius: radius.card,
    // On Android, a touch on a view without a background reaches the plot's gestures underneath.
    backgroundColor: colors.input,
  },
  mainAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
  },
  actionLabel: { flexShrink: 1 },
  actionBar: { flex: 1, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  otherAction: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
}));
