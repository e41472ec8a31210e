import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayerProps } from '@/components/ui/modal-layers';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { useEscapeKey } from '@/components/ui/use-escape-key';
import { closeMenu, openMenu, useMenuStore } from '@/stores/menu-store';
import { createThemedStyles } from '@/theme/use-theme';

import { Menu } from './menu';

const MENU_WIDTH = 280;

type DrawerProps = PropsWithChildren<{ isOpen: boolean; width: number; menu: ReactNode }>;

function SlidingDrawer({ isOpen, width, menu, children }: DrawerProps) {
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
      {children}
    </Drawer>
  );
}

/** For reduced motion, which react-native-drawer-layout overrides with `ReduceMotion.Never`. */
function StaticDrawer({ isOpen, width, menu, children }: DrawerProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isOpen && (
        <View style={[StyleSheet.absoluteFill, styles.row, styles.overlay]}>
          <Pressable role="button" aria-label={t('menu.close')} onPress={closeMenu} style={styles.fill} />
          <View style={[styles.drawer, { width }]}>{menu}</View>
        </View>
      )}
    </View>
  );
}

export function MenuDrawer({ isEnabled, children }: PropsWithChildren<{ isEnabled: boolean }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layerProps = useLayerProps();
  const isOpen = useMenuStore((state) => state.isOpen);
  const DrawerLayout = useReducedMotion() ? StaticDrawer : SlidingDrawer;

  useAndroidBack(isOpen, closeMenu);
  useEscapeKey(isOpen, closeMenu);
  useEffect(() => closeMenu, [isEnabled]);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <DrawerLayout isOpen={isOpen} width={MENU_WIDTH + insets.right} menu={isEnabled && <Menu />}>
      <View {...layerProps} style={styles.fill}>
        {children}
      </View>
    </DrawerLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A browser scrolls a `hidden` overflow towards the closed menu when it moves the focus.
  container: { overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'] },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  drawer: { backgroundColor: colors.card },
  overlay: { backgroundColor: colors.scrim },
}));
