import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { Skeleton } from '@/components/ui/skeleton';
import type { DatasetQueryState } from '@/hooks/use-dataset-query';
import { useErrorMessage } from '@/hooks/use-error-message';
import { spacing } from '@/theme/tokens';
import { ReadBoundary } from './read-boundary';

const SKELETON_BAR_WIDTHS = ['100%', '80%', '62%', '45%', '30%'] as const;

export function BarsSkeleton() {
  return (
    <View aria-busy style={styles.skeleton}>
      {SKELETON_BAR_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={28} />
      ))}
    </View>
  );
}

interface QueryBoundaryProps<Result> {
  query: DatasetQueryState<Result>;
  skeleton?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: (result: Result) => ReactNode;
}

/** A `ReadBoundary` that dims an answer that is being replaced, and says when a cached answer failed to refresh. */
export function QueryBoundary<Result>({ query, skeleton, style, children }: QueryBoundaryProps<Result>) {
  const getErrorMessage = useErrorMessage();
  return (
    <ReadBoundary read={query} skeleton={skeleton} isCompact>
      {(result) => (
        <View
          aria-busy={query.isStale}
          style={[
            style,
            query.isOutdated && query.isFetching && styles.outdated,
            query.isStale && styles.stale,
          ]}
        >
          {children(result)}
          {query.error && <ErrorState isCompact title={getErrorMessage(query.error)} onRetry={query.retry} />}
        </View>
      )}
    </ReadBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingVertical: spacing.sm },
  outdated: { opacity: 0.6 },
  stale: { opacity: 0.35, pointerEvents: 'none' },
});
