import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconDatabaseOff from '@tabler/icons-react-native/IconDatabaseOff';
import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconTablePlus from '@tabler/icons-react-native/IconTablePlus';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useResultDescription } from '@/hooks/use-result-description';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { WidgetRead } from '../hooks/use-widget-read';
import { useWording } from '../hooks/use-wording';
import { describeUnmatchedBudget } from '../targets/unmatched-budget';
import type { WidgetSnapshot } from '../widget-actions';

/** Why a widget has no result to draw. */
export function MissingResult({ read: { status, error, retry } }: { read: WidgetRead }) {
  const { t } = useTranslation('charts');
  const getErrorMessage = useErrorMessage();
  if (status === 'loading') return <Spinner isCentered />;
  if (status === 'offline') {
    return (
      <EmptyState
        isCompact
        tone="warning"
        icon={IconCloudOff}
        title={t('states.offline')}
        message={t('states.offlineHint')}
      />
    );
  }
  if (error?.reason === 'dataSourceRemoved') {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={IconDatabaseOff}
        title={getErrorMessage(error)}
        message={t('states.removedHint')}
      />
    );
  }
  return <ErrorState isCompact title={getErrorMessage(error)} onRetry={retry} />;
}

interface RefreshFailureProps {
  read: Pick<WidgetRead, 'error' | 'retry'>;
  style?: StyleProp<ViewStyle>;
}

/** Shown under cached numbers that could not be renewed. */
export function RefreshFailure({ read: { error, retry }, style }: RefreshFailureProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <View style={[styles.failure, style]}>
      <Text role="alert" variant="caption" weight="medium" tone="warning" style={styles.failureText}>
        {getErrorMessage(error)}
      </Text>
      {retry && <Button variant="link" size="small" label={t('retry')} onPress={retry} />}
    </View>
  );
}

export function NoRows({
  snapshot,
  onClearFilters,
}: {
  snapshot: WidgetSnapshot;
  onClearFilters?: () => void;
}) {
  const { t } = useTranslation('charts');
  const describeResult = useResultDescription();
  const budgetText = describeUnmatchedBudget(snapshot, useWording());
  const viewFilters = snapshot.filters.filter((filter) => !snapshot.result.notApplied.includes(filter.field));
  if (snapshot.result.applied.length === 0) {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={IconTablePlus}
        title={t('states.emptyDataset')}
        message={t('states.emptyDatasetHint')}
      />
    );
  }
  const canClear = viewFilters.some((filter) => filter.scope === 'local' || filter.scope === 'drill');
  return (
    <EmptyState
      isCompact
      tone="neutral"
      icon={IconFilterOff}
      title={t('states.noRows')}
      message={[describeResult(snapshot.result).filters, budgetText].filter(Boolean).join('\n')}
    >
      {canClear && onClearFilters && (
        <Button variant="outline" size="small" label={t('states.clearFilters')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  failureText: { flexGrow: 1, flexShrink: 1, flexBasis: 80, paddingVertical: spacing.xs },
}));
