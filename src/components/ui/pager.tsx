import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/i18n/use-formatters';
import { ROWS_PER_PAGE } from '@core/common/limits';

import { ChartText } from './chart-text';
import { IconButton } from './icon-button';

interface PagerProps {
  /** Zero-based. */
  pageIndex: number;
  rowCount: number;
  pageSize?: number;
  onPageChange: (pageIndex: number) => void;
  isDisabled?: boolean;
}

export function Pager({
  pageIndex,
  rowCount,
  pageSize = ROWS_PER_PAGE,
  onPageChange,
  isDisabled = false,
}: PagerProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const firstRowNumber = Math.min(pageIndex * pageSize + 1, rowCount);
  const lastRowNumber = Math.min((pageIndex + 1) * pageSize, rowCount);
  return (
    <View style={styles.pager}>
      <IconButton
        icon={IconChevronLeft}
        label={t('pager.previous')}
        isDisabled={isDisabled || pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <ChartText
        variant="caption"
        weight="medium"
        tone="muted"
        align="center"
        isTabular
        aria-live="polite"
        style={styles.range}
      >
        {t('pager.range', {
          first: formatCount(firstRowNumber),
          last: formatCount(lastRowNumber),
          total: formatCount(rowCount),
        })}
      </ChartText>
      <IconButton
        icon={IconChevronRight}
        label={t('pager.next')}
        isDisabled={isDisabled || lastRowNumber >= rowCount}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
});
