import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '@/hooks/use-is-offline';
import { PinnedFontScale } from '@/theme/font-scale';
import { MAX_FORM_WIDTH, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { Header } from './header';
import { OfflineBanner } from './offline-banner';
import { PullToRefresh } from './pull-to-refresh';
import { ViewAsBanner } from './view-as-banner';

const MAX_WIDTHS = { form: MAX_FORM_WIDTH, content: 960 };

interface ScreenFrameProps {
  title: string;
  /** Drawn before the menu button. */
  headerAction?: ReactNode;
  /** Pinned above the content, without padding. */
  toolbar?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, within its width. */
  floatingButton?: ReactNode;
  /** The width at which the content is centred on a tablet or desktop. */
  width?: keyof typeof MAX_WIDTHS;
  /** False for content that scrolls itself: it then fills the safe area, without padding. */
  isScrollable?: boolean;
  canRefresh?: boolean;
  children?: ReactNode;
}

/** The frame of every screen: header, offline banner, safe areas and keyboard avoidance. */
export function Screen({
  title,
  headerAction,
  toolbar,
  footer,
  floatingButton,
  width = 'content',
  isScrollable = true,
  canRefresh = false,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content is already padded by.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Header title={title} action={headerAction} />
      <ViewAsBanner />
      {isOffline && <OfflineBanner />}
      <View style={[styles.fill, sideInsets]}>
        {toolbar ? (
          <View style={columnStyle}>
            <PinnedFontScale>{toolbar}</PinnedFontScale>
          </View>
        ) : null}
        {isScrollable ? (
          <ScrollView
            // In a browser, content without a control can otherwise not be scrolled by keyboard.
            tabIndex={Platform.select({ web: 0 } as const)}
            keyboardShouldPersistTaps="handled"
            refreshControl={canRefresh ? <PullToRefresh /> : undefined}
            contentContainerStyle={[columnStyle, styles.content, { paddingBottom: spacing.xl + bottomInset }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, { paddingBottom: bottomInset }]}>{children}</View>
        )}
        {floatingButton ? (
          <View style={[StyleSheet.absoluteFill, styles.floating, sideInsets]}>
            <View style={[columnStyle, styles.fill, styles.floating]}>{floatingButton}</View>
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
          <View style={[columnStyle, styles.footerContent]}>
            <PinnedFontScale>{footer}</PinnedFontScale>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  floating: { pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
