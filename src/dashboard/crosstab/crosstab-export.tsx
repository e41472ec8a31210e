import { StyleSheet } from 'react-native';

import type { CrosstabResult } from '@core/queries/crosstab';

import { TableImage } from '@/components/table/table-image';
import { Text } from '@/components/ui/text';
import { fetchCrosstabChunk } from '@/services/dataset-queries';
import { spacing } from '@/theme/tokens';

import type { DataExport, SnapshotViewProps } from '../widgets/widget-module';
import { createCrosstabPresenter, listOuterRows } from './crosstab-presenter';
import { CrosstabTable } from './crosstab-table';
import { listNumberColumns, toExportTable } from './export-table';
import { useCrosstabPresenter } from './use-crosstab-presenter';
import { getCrosstabRequest } from './use-table-lines';

const IMAGE_ROW_COUNT = 14;

/** Every outer and inner group, then the total. A table that the device holds whole needs no connection. */
export const CROSSTAB_EXPORT: DataExport<CrosstabResult> = {
  source: 'custom',
  getSource(view, t, formatters) {
    const { widget, result } = view;

    function toTable(part: CrosstabResult, rowOffset: number) {
      const isLast = rowOffset + part.rows.length >= part.nestedGroupCount;
      return toExportTable(
        createCrosstabPresenter(widget, part, { t, formatters }),
        isLast ? [...part.rows, part.total] : part.rows,
      );
    }

    async function readChunk(rowOffset: number) {
      const part = await fetchCrosstabChunk(getCrosstabRequest(view), rowOffset);
      return {
        ...toTable(part, rowOffset),
        header: { ...part, rows: [] },
        rowCount: part.nestedGroupCount + 1,
      };
    }

    return result.rows.length === result.nestedGroupCount
      ? { kind: 'result', result, getTable: () => toTable(result, 0) }
      : { kind: 'chunks', readChunk, rowCount: result.nestedGroupCount + 1 };
  },
};

/** The first outer groups of the page on screen, and the total. */
export function CrosstabImage(props: SnapshotViewProps<CrosstabResult>) {
  const presenter = useCrosstabPresenter(props.snapshot);
  const { result, listRowNames, t } = presenter;
  const outerRows = listOuterRows(result).slice(0, IMAGE_ROW_COUNT);
  // Columns past the picture's limit are left out, which must not be the latest periods or the total.
  const ownBlock = presenter.blocks.slice(-1);
  const headerBlocks = presenter.blocks.slice(0, -1);
  const blocks = [...ownBlock, ...(result.pivot?.dimension.grain ? headerBlocks.reverse() : headerBlocks)];
  const numberColumns = listNumberColumns({
    ...presenter,
    blocks: blocks.map((block) => ({ ...block, name: block.shortName })),
  });

  const bands = (
    <TableImage
      columns={[
        { name: result.dimensions[0]?.name ?? '', type: 'text' },
        ...numberColumns.map(({ name }) => ({ name, type: 'number' as const })),
      ]}
      rows={[...outerRows, result.total].map((row) => [
        ...listRowNames(row, 'short'),
        ...numberColumns.map(({ block, column }) => column.formatCell(block.getCell(row)).text),
      ])}
    />
  );

  return (
    <>
      <CrosstabTable {...props} outerRows={outerRows} wideFallback={bands} />
      {outerRows.length < result.groupCount && (
        <Text variant="caption" tone="muted" style={styles.excerpt}>
          {t('imageExcerpt', {
            ns: 'crosstabs',
            shownCount: outerRows.length,
            groupCount: result.groupCount,
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ excerpt: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
