import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayerProps } from '@/components/ui/modal-layers';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { useEscapeKey } from '@/components/ui/use-escape-key';
import { runWhenIdle } from '@/lib/idle';
import { closeMenu, openMenu, useMenuStore } from '@/stores/menu-store';
import { useIsMotionReduced } from '@/theme/reduced-motion';
import { createThemedStyles } from '@/theme/use-theme';

import { Menu } from './menu';

const MENU_WIDTH = 280;

interface DrawerProps {
  isOpen: boolean;
  width: number;
  menu: ReactNode;
}

function SlidingDrawer({ isOpen, width, menu }: DrawerProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  // A closed menu is unmounted, so that neither a screen reader nor a keyboard reaches it.
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  return (
    <Drawer
      open={isOpen}
      onOpen={openMenu}
      onClose={closeMenu}
      onTransitionEnd={(isClosing) => setIsMounted(!isClosing)}
      drawerPosition="right"
      drawerType="front"
      // An edge swipe would compete with charts and tables that scroll sideways.
      swipeEnabled={isOpen}
      drawerStyle={[styles.drawer, { width }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('menu.close')}
      style={styles.container}
      renderDrawerContent={() => isMounted && menu}
    >
      {null}
    </Drawer>
  );
}

/** For reduced motion, which react-native-drawer-layout overrides with `ReduceMotion.Never`. */
function StaticDrawer({ isOpen, width, menu }: DrawerProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <View style={[styles.fill, styles.row, styles.overlay]}>
      <Pressable role="button" aria-label={t('menu.close')} onPress={closeMenu} style={styles.fill} />
      <View style={[styles.drawer, { width }]}>{menu}</View>
    </View>
  );
}

/** The drawer lies over `children` and does not wrap them, so that the first screen is drawn without its libraries. */
export function MenuDrawer({ isEnabled, children }: PropsWithChildren<{ isEnabled: boolean }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layerProps = useLayerProps();
  const isOpen = useMenuStore((state) => state.isOpen);
  const [hasDrawer, setHasDrawer] = useState(false);
  if (isOpen && !hasDrawer) setHasDrawer(true);
  const DrawerLayout = useIsMotionReduced() ? StaticDrawer : SlidingDrawer;

  useEffect(() => runWhenIdle(() => setHasDrawer(true)), []);
  useAndroidBack(isOpen, closeMenu);
  useEscapeKey(isOpen, closeMenu);
  useEffect(() => closeMenu, [isEnabled]);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <>
      <View {...layerProps} style={styles.fill}>
        <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </View>
      {hasDrawer && (
        <View
          aria-hidden={!isOpen}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
        >
          <DrawerLayout isOpen={isOpen} width={MENU_WIDTH + insets.right} menu={isEnabled && <Menu />} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A browser scrolls a `hidden` overflow towards the closed menu when it moves the focus.
  container: { overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'] },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  drawer: { backgroundColor: colors.card },
  overlay: { backgroundColor: colors.scrim },
}));
