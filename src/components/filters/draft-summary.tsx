import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { FacetContext, FacetsResult, MetricPreview } from '@core/api/facets';
import { isPeriodFilter } from '@core/queries/period-filters';

import { Text } from '@/components/ui/text';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { FigureBar } from './figure-bar';
import { CountsKnownContext } from './use-count-labels';

/** Below this window height, divided by the font scale, the summary is hidden to leave room for the controls. */
const MIN_WINDOW_HEIGHT = 740;
const SHARE_BAR_WIDTH = 96;

/** "58% of $81.2k". Where gains and losses cancel, the total may be no part of its base. */
function ShareOfBase({ metric: { total, baseTotal, reference } }: { metric: MetricPreview }) {
  const { t } = useTranslation('sheet');
  const styles = useStyles();
  const { formatCompact, formatPercent } = useFormatters();
  if (total === null || !baseTotal || total < 0 || total > baseTotal) return null;
  return (
    <View style={styles.share}>
      <Text variant="caption" tone="muted" isTabular>
        {t('share', {
          share: formatPercent(total / baseTotal, 1),
          base: formatCompact(baseTotal, reference.format),
        })}
      </Text>
      <FigureBar isPicked value={total} maxMagnitude={baseTotal} width={SHARE_BAR_WIDTH} />
    </View>
  );
}

interface DraftSummaryProps extends Pick<FacetContext, 'filters' | 'selections'> {
  result: FacetsResult | undefined;
  /** False while `result` answers an earlier draft. */
  isCurrent: boolean;
}

/** The exact figure under the draft. It fills the top of the sheet, so that the controls start nearer the thumb. */
export function DraftSummary({ result, isCurrent, filters, selections }: DraftSummaryProps) {
  const { t } = useTranslation(['sheet', 'filters', 'common']);
  const styles = useStyles();
  const { describeMetric, describeCondition, describeFilter } = useFilterDescriber();
  const { formatValue } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const areCountsKnown = use(CountsKnownContext);
  if (useIsKeyboardVisible() || height / fontScale < MIN_WINDOW_HEIGHT) return null;

  const metric = result?.metric;
  const figure = metric ? metric.total : (result?.rowCount ?? null);
  const figureText =
    figure === null && metric?.rowCount === 0
      ? t('common:rowCount', { count: 0 })
      : formatValue(figure, metric?.reference.format);
  const filterTexts = [...filters, ...selections]
    .filter(({ field }) => !metric?.notApplied.includes(field))
    .map((filter) => (isPeriodFilter(filter) ? describeCondition(filter) : describeFilter(filter)));
  return (
    <View accessible style={styles.summary}>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {result && (
          <Text variant="caption" weight="semibold">
            {`${metric ? describeMetric(metric.reference) : t('figures.rows')} · `}
          </Text>
        )}
        {filterTexts.join(' · ') || t('filters:none')}
      </Text>
      <View style={[styles.figures, areCountsKnown && !isCurrent && styles.stale]}>
        <Text variant="headline" weight="bold" numberOfLines={1} style={styles.figure}>
          {areCountsKnown ? figureText : formatValue(null)}
        </Text>
        {metric && areCountsKnown && <ShareOfBase metric={metric} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figure: { flex: 1 },
  stale: { opacity: 0.4 },
  share: { alignItems: 'flex-end', gap: spacing.xs },
}));
