import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { FileQuestion, RowExcerpt } from '@core/datasets/file-reading';

import { ExpandableRows } from '../expandable-rows';

interface AffectedRowsProps {
  question: FileQuestion;
  /** The totals rows that the user has unticked. */
  keepRows: number[];
  onChangeKeepRows: (rowNumbers: number[]) => void;
}

const COLLAPSED_ROW_COUNT = 4;
/** Their answer sets how every cell is read and loses none, so the example in the cause is enough. */
const CONVENTION_OPTIONS: FileQuestion['option'][] = ['dateOrder', 'decimalMark', 'creditSign'];

/** The rows that an answer will affect. Of several totals rows, each can be exempted. */
export function AffectedRows({
  question: { option, rows, count },
  keepRows,
  onChangeKeepRows,
}: AffectedRowsProps) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const isQuotedByCause = count === 1 && ['invalidValues', 'letterCase'].includes(option);
  if (rows.length === 0 || isQuotedByCause || CONVENTION_OPTIONS.includes(option)) return null;

  function renderRow({ row, text, numbers = [] }: RowExcerpt) {
    const rowLabel = t('row', { row });
    if (option === 'totalsRow' && count > 1) {
      return (
        <Checkbox
          key={row}
          label={text || rowLabel}
          description={[...(text ? [rowLabel] : []), ...numbers.map(formatNumber)].join(' · ')}
          isChecked={!keepRows.includes(row)}
          onChange={(isChecked) =>
            onChangeKeepRows(isChecked ? keepRows.filter((keptRow) => keptRow !== row) : [...keepRows, row])
          }
          style={styles.inset}
        />
      );
    }
    return (
      <View key={row} style={[styles.row, styles.inset]}>
        <Text variant="small" tone="muted" isTabular>
          {rowLabel}
        </Text>
        <Text variant="small" weight="medium" numberOfLines={2} style={styles.text}>
          {[text, ...numbers.map(formatNumber)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    );
  }

  return (
    <>
      <View style={styles.frame}>
        <ExpandableRows collapsedCount={COLLAPSED_ROW_COUNT}>{rows.map(renderRow)}</ExpandableRows>
      </View>
      {count > rows.length && (
        <Text variant="caption" tone="muted">
          {t('firstOfRows', { shownCount: rows.length, rowCount: count })}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: colors.rule },
  inset: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
}));
