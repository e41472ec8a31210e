import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROWS_PER_PAGE } from '@core/common/limits';
import type { CrosstabResult } from '@core/queries/crosstab';

import { Button } from '@/components/ui/button';
import { ChartText } from '@/components/ui/chart-text';
import { Pager } from '@/components/ui/pager';
import { useIsOffline } from '@/hooks/use-is-offline';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { ResultViewProps } from '../widgets/widget-module';
import { listOuterRows } from './crosstab-presenter';
import { CrosstabTable } from './crosstab-table';

/** A tile shows all groups up to `whole`, which thirteen months fit, and otherwise the first `excerpt`. */
const TILE_ROW_COUNTS = { whole: 14, excerpt: 8 };

export function CrosstabHint() {
  const { t } = useTranslation('crosstabs');
  return (
    <ChartText variant="caption" tone="muted">
      {t('hints.details')}
    </ChartText>
  );
}

export function CrosstabView({ onPageChange, onGroupSortChange, ...props }: ResultViewProps<CrosstabResult>) {
  const { snapshot, display, controls } = props;
  const { groupCount, pageIndex } = snapshot.result;
  const { t } = useTranslation('crosstabs');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const openFullScreen = controls?.openFullScreen;
  const isExcerpt = display === 'tile' && groupCount > TILE_ROW_COUNTS.whole;
  const outerRows = listOuterRows(snapshot.result).slice(0, isExcerpt ? TILE_ROW_COUNTS.excerpt : undefined);

  return (
    <>
      <CrosstabTable
        {...props}
        outerRows={outerRows}
        onOrderChange={isOffline ? undefined : onGroupSortChange}
      />
      {isExcerpt && (
        <View style={[styles.rule, styles.footer]}>
          <ChartText variant="caption" tone="muted">
            {t('excerpt', { shownCount: outerRows.length, groupCount })}
          </ChartText>
          {openFullScreen && (
            <Button
              variant="link"
              size="small"
              icon={IconArrowsMaximize}
              label={t('showAll', { count: groupCount })}
              onPress={() => openFullScreen('table')}
            />
          )}
        </View>
      )}
      {display !== 'tile' && groupCount > ROWS_PER_PAGE && (
        <View style={styles.rule}>
          <Pager
            pageIndex={pageIndex}
            rowCount={groupCount}
            isDisabled={isOffline}
            onPageChange={onPageChange}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { borderTopWidth: 1, borderColor: colors.rule },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
}));
