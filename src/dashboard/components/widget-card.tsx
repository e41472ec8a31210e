import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotAppliedBadge } from '@/components/filters/not-applied-badge';
import { TileFrame } from '@/components/ui/tile-frame';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

import type { WidgetRead } from '../hooks/use-widget-read';
import { useWidgetTitle } from '../hooks/use-widget-title';
import type { WidgetControls } from '../widget-actions';
import { WIDGET_MODULES } from '../widgets/widget-modules';
import { WidgetBody } from './widget-body';
import { WidgetMenu } from './widget-menu';

interface WidgetCardProps {
  read: WidgetRead;
  controls?: WidgetControls;
  isInteractive?: boolean;
  /** Replaces the menu. */
  headerAction?: ReactNode;
}

/** A widget in the tile frame. */
export function WidgetCard({ read, controls, isInteractive = true, headerAction }: WidgetCardProps) {
  const { widget, snapshot } = read;
  const widgetModule = WIDGET_MODULES[widget.type];
  const { icon, accent, isHalfWidth = false } = widgetModule;
  const title = useWidgetTitle()(widget);
  const isNarrowLayout = useIsNarrowLayout();
  if (widgetModule.kind === 'static' && widgetModule.UnframedView && !headerAction) {
    return <widgetModule.UnframedView widget={widget} />;
  }

  const badge = snapshot && snapshot.result.notApplied.length > 0 && (
    <NotAppliedBadge notApplied={snapshot.result.notApplied} filters={snapshot.filters} />
  );
  const isBadgeBelow = isHalfWidth || isNarrowLayout;
  const defaultHeaderAction = snapshot && !isHalfWidth && (
    <>
      {!isBadgeBelow && badge}
      {isInteractive && <WidgetMenu snapshot={snapshot} display="tile" controls={controls} />}
    </>
  );

  return (
    <TileFrame
      role="region"
      aria-label={title}
      accent={accent}
      icon={icon}
      title={title}
      headerAction={headerAction ?? defaultHeaderAction}
      style={styles.card}
      bodyStyle={[styles.body, !isInteractive && !read.error && styles.inert]}
    >
      {widgetModule.kind === 'static' ? (
        <widgetModule.View widget={widget} title={title} isInteractive={isInteractive} />
      ) : (
        <WidgetBody read={read} display="tile" controls={controls} />
      )}
      {isBadgeBelow && badge && <View style={styles.badge}>{badge}</View>}
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { paddingHorizontal: 0, paddingVertical: 0 },
  inert: { pointerEvents: 'none' },
  badge: { alignItems: 'flex-start', paddingHorizontal: spacing.md },
});
