import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import { isNamedLikeAmount, isNamedLikeIdentifier } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import type { ColumnSum, FilePreview } from '@core/datasets/file-reading';
import type { ValueFormat } from '@core/datasets/value-format';
import { NO_VALUE } from '@core/wording/number-format';

import { ExpandableRows } from '../expandable-rows';

const COLLAPSED_ROW_COUNT = 7;
const MARK_SIZE = 14;

function FileTotal({
  fileTotal,
  format,
}: Pick<ColumnSum, 'fileTotal'> & { format: ValueFormat | undefined }) {
  const { t } = useTranslation('imports');
  const { formatValue } = useFormatters();
  const { colors } = useTheme();
  if (!fileTotal) return <Text tone="muted">{NO_VALUE}</Text>;
  if (fileTotal.isMatching) {
    return (
      <>
        <IconCheck size={MARK_SIZE} color={colors.brandText} />
        <Text tone="brand">{t('check.agrees')}</Text>
      </>
    );
  }
  const total = formatValue(fileTotal.value, format);
  return (
    <>
      <IconAlertTriangle size={MARK_SIZE} color={colors.warningText} />
      <Text tone="warning" isTabular aria-label={t('check.differs', { total })}>
        {total}
      </Text>
    </>
  );
}

/** Only the first few are shown at once, and an export often starts with several identifiers. */
function sortByRelevance(sums: readonly ColumnSum[]): ColumnSum[] {
  return sort(
    sums,
    ({ fileTotal }) => fileTotal?.isMatching !== false,
    ({ fileTotal }) => !fileTotal,
    ({ field }) => !isNamedLikeAmount({ name: field }),
    ({ field }) => isNamedLikeIdentifier({ name: field }),
  );
}

/** The figures by which someone who knows the file can tell that it was read right. */
export function FileCheckCard({ preview }: { preview: FilePreview }) {
  const { t } = useTranslation('imports');
  const { formatDateRange, formatValue } = useFormatters();
  // Percentages add up only where the file shows that they do.
  const sums = sortByRelevance(preview.sums)
    .map((columnSum) => ({ ...columnSum, format: findField(preview.fields, columnSum.field)?.format }))
    .filter(({ format, fileTotal }) => format?.style !== 'percent' || fileTotal?.isMatching);
  if (sums.length + preview.dateRanges.length === 0) return null;
  const hasFileTotals = sums.some(({ fileTotal }) => fileTotal);

  const dateRows = preview.dateRanges.map((range) => (
    <View key={range.field} style={[styles.row, styles.wrapping]}>
      <Text numberOfLines={2} style={styles.name}>
        {range.field}
      </Text>
      <Text>{formatDateRange(range)}</Text>
    </View>
  ));
  const headingRow = (
    <View key="" style={styles.row}>
      <Text variant="small" tone="muted" align="right" style={styles.heading}>
        {t('check.sum')}
      </Text>
      {hasFileTotals && (
        <View style={styles.total}>
          <Text variant="small" tone="muted">
            {t('check.fileTotal')}
          </Text>
        </View>
      )}
    </View>
  );
  const sumRows = sums.map(({ field, sum, fileTotal, format }) => (
    <View key={field} style={[styles.row, styles.wrapping]}>
      <Text numberOfLines={2} style={styles.name}>
        {field}
      </Text>
      <View style={[styles.figures, styles.wrapping]}>
        <Text isTabular>{formatValue(sum, format)}</Text>
        {hasFileTotals && (
          <View style={styles.total}>
            <FileTotal fileTotal={fileTotal} format={format} />
          </View>
        )}
      </View>
    </View>
  ));

  return (
    <Card title={t('check.title')} isPadded={false}>
      <ExpandableRows collapsedCount={COLLAPSED_ROW_COUNT}>
        {[...dateRows, ...(sums.length > 0 ? [headingRow] : []), ...sumRows]}
      </ExpandableRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  heading: { flex: 1 },
  figures: { flexDirection: 'row', flexShrink: 1, columnGap: spacing.md },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: 84,
  },
});
