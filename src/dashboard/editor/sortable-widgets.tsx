import type { DraftWidget } from '@core/dashboards/dashboard-writes';
import type { Filter } from '@core/queries/filters';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconGripVertical from '@tabler/icons-react-native/IconGripVertical';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { IconButton } from '@/components/ui/icon-button';
import { TileFrame } from '@/components/ui/tile-frame';
import { Touchable } from '@/components/ui/touchable';
import { playHaptic } from '@/lib/haptics';
import { iconSize, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { WidgetTile } from '../components/widget-tile';
import { useWidgetTitle } from '../hooks/use-widget-title';
import { WIDGET_MODULES } from '../widgets/widget-modules';

interface TileOptions {
  /** Those of the default view. */
  filters: Filter[];
  /** Shows only the headers, so that a long dashboard fits on the screen while it is rearranged. */
  isCollapsed: boolean;
  onEdit: (widget: DraftWidget) => void;
  onOpenMenu: (widget: DraftWidget) => void;
}

function EditableTile({
  widget,
  filters,
  isCollapsed,
  onEdit,
  onOpenMenu,
}: TileOptions & { widget: DraftWidget }) {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const title = useWidgetTitle()(widget);
  const { icon, accent } = WIDGET_MODULES[widget.type];

  const actions = (
    <>
      <IconButton icon={IconDots} label={t('actionsFor', { title })} onPress={() => onOpenMenu(widget)} />
      <Sortable.Handle>
        {/* Takes the press, which would otherwise edit the widget. Screen readers reorder through the menu. */}
        <Pressable testID="drag-handle" aria-hidden tabIndex={-1} style={styles.handle}>
          <IconGripVertical size={iconSize.list} color={colors.mutedText} />
        </Pressable>
      </Sortable.Handle>
    </>
  );

  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onEdit(widget)}>
      {isCollapsed ? (
        <TileFrame
          icon={icon}
          accent={accent}
          title={title}
          headerAction={actions}
          bodyStyle={styles.hidden}
        />
      ) : (
        <WidgetTile definition={widget} filters={filters} isInteractive={false} headerAction={actions} />
      )}
    </Touchable>
  );
}

interface SortableWidgetsProps extends TileOptions {
  widgets: DraftWidget[];
  /** Scrolled while a tile is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onReorder: (widgets: DraftWidget[]) => void;
}

/** Memoised, so that typing the title does not redraw the charts. */
export const SortableWidgets = memo(function SortableWidgets({
  widgets,
  filters,
  scrollRef,
  isCollapsed,
  onReorder,
  onEdit,
  onOpenMenu,
}: SortableWidgetsProps) {
  const renderWidget = useCallback(
    ({ item }: { item: DraftWidget }) => (
      <EditableTile
        widget={item}
        filters={filters}
        isCollapsed={isCollapsed}
        onEdit={onEdit}
        onOpenMenu={onOpenMenu}
      />
    ),
    [filters, isCollapsed, onEdit, onOpenMenu],
  );
  return (
    <Sortable.Grid
      data={widgets}
      renderItem={renderWidget}
      columns={1}
      rowGap={spacing.md}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      overDrag="vertical"
      scrollableRef={scrollRef}
      onDragStart={() => playHaptic('medium')}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
});

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  hidden: { display: 'none' },
});
