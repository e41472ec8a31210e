import { RefreshControl, type ViewProps } from 'react-native';

import { useRefresh } from '@/hooks/use-refresh';
import { useTheme } from '@/theme/use-theme';

/** For a list's `refreshControl`. On Android the list passes itself in as `children`, along with a style. */
export function PullToRefresh(props: ViewProps) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.mutedText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.card}
    />
  );
}
