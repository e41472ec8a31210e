import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RowsResult } from '@core/queries/results';

import { formatRows } from '@/components/table/format-rows';
import { ChartText } from '@/components/ui/chart-text';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ThumbnailLayout } from '../../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widget-module';

const LINE_COUNT = 3;

export function TableThumbnail({ widget, result, accent }: ThumbnailProps<RowsResult>) {
  const { columns, rows } = result.table;
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  const backgroundColor = useTheme().accents[accent].tint;
  const label = widget.title || t('measures.rows');

  return (
    <ThumbnailLayout
      headline={{ label, valueText: formatters.formatCount(result.rowCount), change: null }}
      rowCount={result.rowCount}
    >
      <View aria-hidden style={styles.lines}>
        {formatRows(columns, rows.slice(0, LINE_COUNT), formatters).map((texts, rowIndex) => (
          <ChartText
            key={rowIndex}
            variant="micro"
            weight="regular"
            numberOfLines={1}
            style={[styles.line, { backgroundColor }]}
          >
            {texts.join(' · ')}
          </ChartText>
        ))}
      </View>
    </ThumbnailLayout>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { overflow: 'hidden', paddingHorizontal: 6, paddingVertical: spacing.xs, borderRadius: 3 },
});
