import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { isOwnPeriodCut } from '@core/captions/describe-result';
import type { ResultHeader } from '@core/queries/results';

import { ChartText } from '@/components/ui/chart-text';
import type { Freshness } from '@/hooks/use-freshness';
import { useNow } from '@/hooks/use-now';
import { useResultDescription } from '@/hooks/use-result-description';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

interface ResultCaptionProps {
  result: ResultHeader;
  /**
   * `full` stands alone, in a sheet or an image. The others are footers below a filter bar: `card` gives the
   * data time and period, and `tile` appears only where they differ from the dashboard's.
   */
  variant: 'full' | 'card' | 'tile';
  freshness?: Freshness;
  style?: StyleProp<ViewStyle>;
}

/** "Updated 2 min ago", kept current. For use inside a text. */
export function UpdatedTime({ epochMs }: { epochMs: number }) {
  const { t } = useTranslation('captions');
  return t('updated', { time: useFormatters().formatRelativeTime(epochMs, useNow()) });
}

function CaptionParts({ result, variant, freshness, style }: ResultCaptionProps) {
  const styles = useStyles();
  const { t } = useTranslation('captions');
  const { formatTime } = useFormatters();
  const caption = useResultDescription()(result);
  const isOutdated = freshness === 'outdated';
  const warning = isOutdated && t('outdated', { time: formatTime(result.dataUpdatedAt) });
  const coverage = [caption.restriction, caption.period].filter(Boolean).join(' · ');
  const tone = isOutdated ? 'warning' : 'muted';

  if (variant === 'full') {
    return (
      <View style={style}>
        <ChartText variant="caption">{caption.filters}</ChartText>
        {caption.notApplied && (
          <ChartText variant="caption" weight="medium" tone="warning">
            {caption.notApplied}
          </ChartText>
        )}
        <ChartText variant="caption" tone={tone}>
          {warning || caption.dataTime}
        </ChartText>
      </View>
    );
  }
  return (
    <View style={[styles.footer, isOutdated && styles.outdated, style]}>
      {(isOutdated || variant === 'card') && (
        <ChartText
          variant="caption"
          tone={tone}
          weight={isOutdated ? 'medium' : undefined}
          style={styles.part}
        >
          {warning || <UpdatedTime epochMs={result.dataUpdatedAt} />}
        </ChartText>
      )}
      {coverage !== '' && (
        <ChartText variant="caption" tone={tone} style={styles.part}>
          {coverage}
        </ChartText>
      )}
    </View>
  );
}

/** The filters, period and data time of `result`. It never consults the request, which may not have applied. */
export function ResultCaption(props: ResultCaptionProps) {
  const { result, variant, freshness } = props;
  if (variant === 'tile' && freshness !== 'outdated' && !isOwnPeriodCut(result)) return null;
  return <CaptionParts {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  outdated: { backgroundColor: colors.warningTint },
  part: { flexShrink: 1 },
}));
