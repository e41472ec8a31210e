import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, type ViewStyle } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayerProps } from '@/components/ui/modal-layers';
import { useAndroidBack } from '@/components/ui/use-android-back';
import { closeMenu, openMenu, useMenuStore } from '@/stores/menu-store';
import { createThemedStyles } from '@/theme/use-theme';

import { Menu } from './menu';

const MENU_WIDTH = 280;

export function MenuDrawer({ isEnabled, children }: PropsWithChildren<{ isEnabled: boolean }>) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layerProps = useLayerProps();
  const isOpen = useMenuStore((state) => state.isOpen);
  // A closed menu is unmounted, so that neither a screen reader nor a keyboard reaches it.
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useAndroidBack(isOpen, closeMenu);
  useEffect(() => closeMenu, [isEnabled]);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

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
      drawerStyle={[styles.drawer, { width: MENU_WIDTH + insets.right }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('menu.close')}
      style={styles.container}
      renderDrawerContent={() => isEnabled && isMounted && <Menu />}
    >
      <View {...layerProps} style={styles.screens}>
        {children}
      </View>
    </Drawer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A browser scrolls a `hidden` overflow towards the closed menu when it moves the focus.
  container: { overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'] },
  screens: { flex: 1 },
  drawer: { backgroundColor: colors.card },
  overlay: { backgroundColor: colors.scrim },
}));
