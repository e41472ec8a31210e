import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartResult } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { getTargetProgress, type TargetProgress } from '@core/wording/target-progress';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import { type ChangeStatement, stateChange } from '@core/wording/change-statement';
import { getMeasureLabel } from '@core/wording/measure-label';
import { HeadlineValue } from '../charts/headline-value';
import { ChangeLines } from '../details/change-lines';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { KpiTarget } from '../widgets/kpi/kpi-target';

export const THUMBNAIL_HEIGHT = 84;
export const THUMBNAIL_CHART_STYLE = { height: 76 };

export interface Headline {
  label: string;
  valueText: string;
  change: ChangeStatement | null;
  progress?: TargetProgress | null;
}

/** The widget's total with its change and target. */
export function useTotalHeadline(widget: WidgetDefinition, result: ChartResult): Headline {
  // A total is never a share, whatever the groups are.
  const untransformed = { ...widget, options: { ...widget.options, transform: undefined } };
  const presenter = useWidgetPresenter(untransformed, result);
  return {
    label: widget.title || getMeasureLabel(widget, presenter.t),
    valueText: presenter.formatShort(result.total),
    change: stateChange(presenter),
    progress: getTargetProgress(presenter),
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
  const { label, valueText, change, progress } = headline;
  const { t } = useTranslation();
  // The target stands directly under the value that it is for.
  const isTargetFirst = !!change?.period && !progress?.isForLatestPeriod && !progress?.ownPeriodName;
  return (
    <View style={styles.thumbnail}>
      <View style={styles.headline}>
        <ChartText variant="small" tone="muted" numberOfLines={1}>
          {label}
        </ChartText>
        <HeadlineValue text={valueText} />
        {progress && isTargetFirst && <KpiTarget progress={progress} />}
        {change ? (
          <ChangeLines statement={change} />
        ) : (
          <ChartText variant="small" tone="muted">
            {t('rowCount', { count: rowCount })}
          </ChartText>
        )}
        {progress && !isTargetFirst && <KpiTarget progress={progress} />}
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
