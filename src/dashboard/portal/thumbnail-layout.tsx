import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartResult } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';
import type { TargetProgress } from '@core/wording/target-progress';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import type { ChangeStatement } from '@core/wording/change-statement';
import { describeKpi } from '@core/wording/describe-kpi';
import { getMeasureLabel } from '@core/wording/measure-label';
import { HeadlineValue } from '../charts/headline-value';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { KpiComparisons } from '../widgets/kpi/kpi-comparisons';

export const THUMBNAIL_HEIGHT = 84;
export const THUMBNAIL_CHART_STYLE = { height: 76 };

export interface Headline {
  label: string;
  valueText: string;
  /** Names the days of `valueText` where they could be mistaken. */
  rangeName?: string | null;
  change: ChangeStatement | null;
  progress?: TargetProgress | null;
  isTargetFirst?: boolean;
}

/** The widget's total with its change and target. */
export function useTotalHeadline(widget: WidgetDefinition, result: ChartResult): Headline {
  // A total is never a share, whatever the groups are.
  const untransformed = { ...widget, options: { ...widget.options, transform: undefined } };
  const presenter = useWidgetPresenter(untransformed, result);
  const { rangeName, statement, progress, isTargetFirst } = describeKpi(presenter);
  return {
    label: widget.title || getMeasureLabel(widget, presenter.t),
    valueText: presenter.formatShort(result.total),
    rangeName,
    change: statement,
    progress,
    isTargetFirst,
  };
}

interface ThumbnailLayoutProps {
  headline: Headline;
  rowCount: number;
  /** A small chart, drawn unless `rowCount` is 0. */
  children: ReactNode;
}

/** A widget at a glance: its headline value and change, beside a small chart. */
export function ThumbnailLayout({ headline, rowCount, children }: ThumbnailLayoutProps) {
  const { label, valueText, rangeName, change, progress, isTargetFirst } = headline;
  const { t } = useTranslation();
  const caption = rangeName ?? (change ? null : t('rowCount', { count: rowCount }));
  return (
    <View style={styles.thumbnail}>
      <View style={styles.headline}>
        <ChartText variant="small" tone="muted" numberOfLines={1}>
          {label}
        </ChartText>
        <HeadlineValue text={valueText} />
        {caption && (
          <ChartText variant="caption" tone="muted">
            {caption}
          </ChartText>
        )}
        <KpiComparisons statement={change} progress={progress} isTargetFirst={isTargetFirst} />
      </View>
      <View style={styles.chartSlot}>{rowCount > 0 && children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: THUMBNAIL_HEIGHT },
  headline: { flex: 6 },
  chartSlot: { flex: 5 },
});
