import { StyleSheet, View } from 'react-native';

import type { CrosstabResult } from '@core/queries/crosstab';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ThumbnailLayout } from '../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widgets/widget-module';
import { listOuterRows } from './crosstab-presenter';
import { useCrosstabPresenter } from './use-crosstab-presenter';

const LINE_COUNT = 3;

/** The first column's total, beside its first groups. */
export function CrosstabThumbnail({ accent, ...snapshot }: ThumbnailProps<CrosstabResult>) {
  const { result, columns, listRowNames } = useCrosstabPresenter(snapshot);
  const backgroundColor = useTheme().accents[accent].tint;
  const { name, formatCell } = columns[0]!;

  return (
    <ThumbnailLayout
      headline={{ label: name, valueText: formatCell(result.total).text, change: null }}
      rowCount={result.rowCount}
    >
      <View aria-hidden style={styles.lines}>
        {listOuterRows(result)
          .slice(0, LINE_COUNT)
          .map((row, index) => (
            <View key={index} style={[styles.line, { backgroundColor }]}>
              <ChartText variant="micro" weight="regular" numberOfLines={1} style={styles.label}>
                {listRowNames(row, 'short')[0]}
              </ChartText>
              <ChartText variant="micro" isTabular>
                {formatCell(row, 'unitless').text}
              </ChartText>
            </View>
          ))}
      </View>
    </ThumbnailLayout>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: 3,
  },
  // Under large text, the number moves to a second line.
  label: { flex: 1, minWidth: '40%' },
});
