import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';

import { UpdatedTime } from '@/components/captions/result-caption';
import { ChartText } from '@/components/ui/chart-text';
import { TileFrame } from '@/components/ui/tile-frame';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { getDashboardAppearance } from '../dashboard-appearance';

import { DashboardTouchable } from './dashboard-touchable';
import { FavoriteToggle } from './favorite-toggle';
import { THUMBNAIL_HEIGHT } from './thumbnail-layout';

interface CardFrameProps {
  dashboard: Dashboard;
  /** A control beside the star, or in a narrow layout a line under the footer. */
  action?: ReactNode;
  /** The footer of a card that shows numbers. Default: when the dashboard was last saved. */
  caption?: ReactNode;
  /** Attached below the card. */
  notice?: ReactNode;
}

export function CardFrame({
  dashboard,
  action,
  caption,
  notice,
  children,
}: PropsWithChildren<CardFrameProps>) {
  const [actionWidth, setActionWidth] = useState(0);
  const isActionBelow = useIsNarrowLayout() && Boolean(action);
  const isActionInHeader = Boolean(action) && !isActionBelow;
  const { icon, accent } = getDashboardAppearance(dashboard);

  return (
    <>
      <View style={styles.grow}>
        <DashboardTouchable dashboardId={dashboard.id} style={styles.grow}>
          <TileFrame
            icon={icon}
            accent={accent}
            title={dashboard.title}
            footer={
              caption ?? (
                <ChartText variant="caption" tone="muted" style={styles.savedTime}>
                  <UpdatedTime epochMs={dashboard.updatedAt} />
                </ChartText>
              )
            }
            style={[styles.grow, isActionBelow && styles.actionClearance]}
            headerAction={<View style={{ width: MIN_TOUCH_SIZE + (isActionInHeader ? actionWidth : 0) }} />}
          >
            <View style={styles.thumbnail}>{children}</View>
          </TileFrame>
        </DashboardTouchable>
        {/* Laid over the card, because a screen reader cannot reach a button inside another button. */}
        <View style={[styles.action, styles.favorite]}>
          <FavoriteToggle key={dashboard.id} dashboard={dashboard} />
        </View>
        {action ? (
          <View
            style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionInHeader]}
            onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
          >
            {action}
          </View>
        ) : null}
      </View>
      {notice}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  savedTime: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  thumbnail: { minHeight: THUMBNAIL_HEIGHT, justifyContent: 'center' },
  action: { position: 'absolute', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  favorite: { top: 5, right: spacing.xxs },
  actionInHeader: { top: 5, right: MIN_TOUCH_SIZE + spacing.xxs },
  actionBelow: { bottom: 0, left: spacing.md },
  actionClearance: { paddingBottom: MIN_TOUCH_SIZE - spacing.sm },
});
