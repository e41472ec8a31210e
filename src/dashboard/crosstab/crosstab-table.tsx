import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CrosstabOrder, CrosstabResult, CrosstabRow } from '@core/queries/crosstab';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import type { SnapshotViewProps } from '../widgets/widget-module';
import { listNotes } from './crosstab-notes';
import { CrosstabGrid } from './grid/crosstab-grid';
import { layOutGrid } from './grid/grid-layout';
import { createShader } from './shading';
import { useCellActions } from './use-cell-actions';
import { useCrosstabPresenter } from './use-crosstab-presenter';
import { useTableLines } from './use-table-lines';

interface CrosstabTableProps extends SnapshotViewProps<CrosstabResult> {
  outerRows: readonly CrosstabRow[];
  onOrderChange?: (order: CrosstabOrder) => void;
  /** For a picture, which cannot scroll: what to draw instead of a table that is too wide. */
  wideFallback?: ReactNode;
}

/** `outerRows` and the total, with the notes that they need. */
export function CrosstabTable({
  snapshot,
  display,
  accent,
  controls,
  outerRows,
  onOrderChange,
  wideFallback,
}: CrosstabTableProps) {
  const { t } = useTranslation('crosstabs');
  const theme = useTheme();
  const fontScale = useChartFontScale();
  const windowWidth = useWindowDimensions().width;
  const { width, layoutProps } = useLayoutSize();
  const presenter = useCrosstabPresenter(snapshot);
  const actions = useCellActions(presenter, snapshot, controls);
  const lines = useTableLines(snapshot, outerRows);
  const rows = lines.flatMap((line) => (line.kind === 'row' ? line.row : []));
  const isFullScreen = display === 'table';

  const layout = layOutGrid(presenter, rows, {
    tableWidth: width || windowWidth,
    fontScale,
    prefersExact: isFullScreen,
  });
  const isReplaced = layout.isScrollable && wideFallback !== undefined;
  const [onlyColumn, secondColumn] = presenter.columns;
  const notes = [
    // The headers of such a pivot name only its dimension's values.
    ...(snapshot.result.pivot && onlyColumn && !secondColumn ? [onlyColumn.name] : []),
    ...(layout.notation === 'unitless' && !isReplaced
      ? [t('notes.currency', { currency: presenter.currency })]
      : []),
    ...listNotes(presenter, { showsInnerRows: rows.some(({ labels }) => labels.length > 1) }),
    ...(layout.isScrollable && !isReplaced
      ? [t(layout.startsAtEnd ? 'hints.earlierColumns' : 'hints.moreColumns')]
      : []),
  ];

  return (
    <View {...layoutProps} style={isFullScreen && styles.fill}>
      {isReplaced ? (
        wideFallback
      ) : (
        <CrosstabGrid
          presenter={presenter}
          layout={layout}
          lines={lines}
          actions={actions}
          shader={snapshot.widget.options.isShaded ? createShader(presenter, rows, theme, accent) : undefined}
          isInline={!isFullScreen}
          onOrderChange={onOrderChange}
        />
      )}
      {notes.length > 0 && (
        <ChartText variant="micro" weight="regular" tone="muted" style={styles.notes}>
          {notes.map((note) => note.replace(/\.$/, '')).join(' · ')}
        </ChartText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notes: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
