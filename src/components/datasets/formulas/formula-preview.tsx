import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormulaResult } from '@core/api/analysis';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { DataTable } from '@/components/table/data-table';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { DatasetQueryState } from '@/hooks/use-dataset-query';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { QueryBoundary } from '@/components/screen/query-boundary';

/** The formula's result on the first rows, in the pinned column, beside the fields that it reads. */
export function FormulaPreview({ query }: { query: DatasetQueryState<FormulaResult> | null }) {
  const styles = useStyles();
  const { t } = useTranslation(['analysis', 'common']);
  const resultType = query?.data?.type;

  const renderNote = (note: string) => (
    <Text variant="small" tone="muted" align="center" style={styles.note}>
      {note}
    </Text>
  );

  function renderResult({ type, table: { columns, rows } }: FormulaResult) {
    if (rows.length === 0) return renderNote(t('formulas.noRows'));
    return (
      <DataTable
        isInline
        columns={[{ name: t('formulas.result'), type }, ...columns.slice(0, -1)]}
        rows={rows.map((row) => [...row.slice(-1), ...row.slice(0, -1)])}
      />
    );
  }

  return (
    <View style={styles.preview}>
      <View style={styles.header}>
        <Text variant="label">{t('formulas.preview')}</Text>
        {resultType && (
          <Badge icon={FIELD_TYPE_ICONS[resultType]} label={t(`common:fieldType.${resultType}`)} />
        )}
      </View>
      <View style={styles.frame}>
        {query ? (
          <QueryBoundary query={query}>{renderResult}</QueryBoundary>
        ) : (
          renderNote(t('formulas.previewHint'))
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  frame: {
    justifyContent: 'center',
    minHeight: 88,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  note: { padding: spacing.lg },
}));
