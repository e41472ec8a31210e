import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, type Ref, use, useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, type ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useLayerProps } from './modal-layers';
import { SheetFooter } from './sheet-footer';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { SheetScrollView } from './sheet-scroll-view';
import { useAndroidBack } from './use-android-back';
import { useEscapeKey } from './use-escape-key';

export const SHEET_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
/** Below 100%, because the library does not move a sheet to position 0 when its container is resized. */
const TALL_SNAP_POINT = '99.9%';

export interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  /** `short` fits its content; `tall` fills the screen. */
  size?: 'short' | 'tall';
  /** False gives a tall, unpadded body to a child that scrolls by itself, such as a FlashList. */
  isScrollable?: boolean;
  /** The most that it rises, if the screen has more room. */
  maxHeight?: number;
  /** Pinned below the body, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The library takes its handle as a component type, which must be stable, so the content comes by context. */
const HandleContentContext = createContext<ReactNode>(null);

function Handle() {
  return <>{use(HandleContentContext)}</>;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Scrim({ isVisible, onPress }: { isVisible: boolean; onPress: () => void }) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, SHEET_ANIMATION));
  }, [isVisible, opacity]);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

export function SheetPanel({
  isOpen,
  layerId,
  size = 'short',
  isScrollable = true,
  maxHeight = Infinity,
  footer,
  scrollRef,
  children,
  ...headerProps
}: SheetProps & { layerId: string }) {
  const { title, onBack, onClose } = headerProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // In a browser, the safe area's frame does not follow a resize of the window.
  const [overlayHeight, setOverlayHeight] = useState(useSafeAreaFrame().height);
  const layerProps = useLayerProps(layerId);
  // The library calls `onClose` from a worklet, which may hold the callback of an earlier render.
  const isOpenRef = useRef(isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const [headerHeight, setHeaderHeight] = useState(1);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [dragCloseCount, setDragCloseCount] = useState(0);

  const topInset = insets.top + spacing.xl;
  const contentHeight = Math.ceil(headerHeight + bodyHeight + footerHeight);
  const height = Math.min(size === 'tall' || !isScrollable ? Infinity : contentHeight, maxHeight);
  const snapPoint = height >= overlayHeight - topInset ? TALL_SNAP_POINT : height;
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);

  const isTopmost = isOpen && !layerProps.accessibilityElementsHidden;
  useAndroidBack(isOpen, onBack ?? onClose);
  useEscapeKey(isTopmost, onBack ?? onClose);

  useEffect(() => {
    isOpenRef.current = isOpen;
    if (!isOpen) {
      sheetRef.current?.forceClose();
    } else if (dragCloseCount > 0) {
      // The sheet was dragged shut, but its caller keeps it open.
      sheetRef.current?.snapToIndex(0);
    }
  }, [isOpen, dragCloseCount]);

  function handleClosed() {
    if (!isOpenRef.current) return;
    setDragCloseCount((count) => count + 1);
    onClose();
  }

  const header = (
    <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
      <SheetHeader {...headerProps} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      // Two modal siblings would hide each other from a screen reader.
      aria-modal={isTopmost}
      aria-hidden={!isOpen}
      {...layerProps}
      onAccessibilityEscape={onBack ?? onClose}
      onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Scrim isVisible={isOpen} onPress={onClose} />
      <View style={styles.column}>
        <HandleContentContext value={header}>
          <BottomSheet
            ref={sheetRef}
            snapPoints={snapPoints}
            topInset={topInset}
            enableDynamicSizing={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose
            // Only the header drags the sheet, so sliders and lists in the body keep their gestures.
            enableContentPanningGesture={false}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            animationConfigs={SHEET_ANIMATION}
            handleComponent={Handle}
            backgroundComponent={Background}
            onClose={handleClosed}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
          >
            {isScrollable ? (
              <SheetScrollView
                ref={scrollRef}
                onContentSizeChange={(_width, height) => setBodyHeight(height)}
                style={styles.body}
                contentContainerStyle={styles.content}
              >
                {children}
              </SheetScrollView>
            ) : (
              <View style={styles.body}>{children}</View>
            )}
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={{ paddingBottom: insets.bottom }}
            >
              {footer ? <SheetFooter>{footer}</SheetFooter> : null}
            </View>
          </BottomSheet>
        </HandleContentContext>
      </View>
      {/* Absorbs the second tap of a double tap, which would repeat the closing action. */}
      {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { alignItems: 'center', overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  body: { flex: 1 },
  content: { padding: spacing.lg, gap: spacing.lg },
}));
