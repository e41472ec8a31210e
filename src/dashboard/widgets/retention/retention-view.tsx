import IconUsers from '@tabler/icons-react-native/IconUsers';

import { MAX_COHORTS, type RetentionResult } from '@core/queries/retention';

import { EmptyState } from '@/components/ui/empty-state';
import { typography } from '@/theme/tokens';

import { ChartFrame, ChartNotes, getSpokenSummary } from '../../charts/chart-frame';
import { ChartTable, isTableDisplay } from '../../charts/chart-table';
import { HeatCells } from '../../charts/heat/heat-cells';
import { HeatGrid } from '../../charts/heat/heat-grid';
import { countFittingColumns, placeCells } from '../../charts/heat/heat-layout';
import { ThumbnailCanvas } from '../../charts/thumbnail-canvas';
import { useUnscaledWidth } from '../../charts/use-unscaled-width';
import { useMarkActions } from '../../hooks/use-mark-actions';
import { useWording } from '../../hooks/use-wording';
import { ThumbnailLayout } from '../../portal/thumbnail-layout';
import type { SnapshotViewProps, ThumbnailProps } from '../widget-module';
import {
  createRetentionContent,
  describeRetentionCell,
  getRetentionTable,
  getReturnRate,
  selectRetentionCell,
  summarizeRetention,
} from './retention-content';

export function RetentionView({ snapshot, title, display, controls }: SnapshotViewProps<RetentionResult>) {
  const { result } = snapshot;
  const wording = useWording();
  const { t, formatters } = wording;
  const getActions = useMarkActions(snapshot, controls);
  const gridWidth = useUnscaledWidth();

  if (!result.cohorts.some(({ counts }) => counts[0])) {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={IconUsers}
        title={t('retention.empty', { ns: 'plots' })}
        message={t('retention.emptyHint', { ns: 'plots' })}
      />
    );
  }
  if (isTableDisplay(display))
    return <ChartTable display={display} table={getRetentionTable(result, wording)} />;

  const fullContent = createRetentionContent(result, MAX_COHORTS, wording);
  // A tile shows only as many columns as have room for their numbers.
  const maxOffset = countFittingColumns(fullContent, gridWidth, typography.micro.fontSize) - 1;
  const content = display === 'chart' ? fullContent : createRetentionContent(result, maxOffset, wording);
  const sentence = summarizeRetention(result, wording);
  return (
    <ChartFrame sentence={sentence}>
      <HeatGrid
        content={content}
        formatValue={(rate) => formatters.formatPercent(rate, 0)}
        summary={getSpokenSummary(title, sentence)}
        describeMark={(cell) => describeRetentionCell(result, cell, wording)}
        getActions={(cell) => getActions(selectRetentionCell(result, cell))}
      >
        <ChartNotes
          notes={[
            t(`retention.columns.${result.dimensions[0].grain}`, { ns: 'plots' }),
            content.cells.some(({ isPartial }) => isPartial) && t('retention.partial', { ns: 'plots' }),
          ]}
        />
      </HeatGrid>
    </ChartFrame>
  );
}

export function RetentionThumbnail({ result }: ThumbnailProps<RetentionResult>) {
  const wording = useWording();
  const content = createRetentionContent(result, MAX_COHORTS, wording);
  const label = wording.t(`retention.headline.${result.dimensions[0].grain}`, { ns: 'plots' });
  return (
    <ThumbnailLayout
      headline={{ label, valueText: wording.formatters.formatPercent(getReturnRate(result)), change: null }}
      rowCount={result.rowCount}
    >
      <ThumbnailCanvas
        renderMarks={(size) => (
          <HeatCells
            cells={placeCells(content, { x: 0, y: 0, ...size }).filter(({ value }) => value !== null)}
          />
        )}
      />
    </ThumbnailLayout>
  );
}
