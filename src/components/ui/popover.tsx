import * as PopoverPrimitive from '@rn-primitives/popover';
import { type ReactNode, useEffect, useRef } from 'react';
import {
  type DimensionValue,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useModalLayer } from './modal-layers';

interface PopoverProps {
  isOpen: boolean;
  onClose: () => void;
  /** The control that the pop-up points at. It opens the pop-up through its own `onPress`. */
  anchor: ReactNode;
  side?: 'top' | 'bottom';
  align?: 'start' | 'center' | 'end';
  width?: number;
  /** False lets `ListRow`s reach the edges. */
  isPadded?: boolean;
  children: ReactNode;
}

export function Popover({
  isOpen,
  onClose,
  anchor,
  side = 'bottom',
  align = 'start',
  width = 260,
  isPadded = true,
  children,
}: PopoverProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const triggerRef = useRef<PopoverPrimitive.TriggerRef>(null);
  useModalLayer(isOpen);

  // The primitive has no `open` prop: it is controlled through the trigger, which it also measures.
  useEffect(() => {
    if (isOpen) triggerRef.current?.open();
    else triggerRef.current?.close();
  }, [isOpen]);

  return (
    <PopoverPrimitive.Root
      onOpenChange={(isNowOpen) => {
        if (isOpen && !isNowOpen) onClose();
      }}
    >
      <PopoverPrimitive.Trigger ref={triggerRef} aria-hidden disabled style={styles.trigger} />
      {anchor}
      <PopoverPrimitive.Portal>
        <View style={StyleSheet.absoluteFill}>
          {/* The web primitive's overlay has no `closeOnPress`, and hides the press from its own outside detection. */}
          <PopoverPrimitive.Overlay
            closeOnPress={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <PopoverPrimitive.Content
            side={side}
            align={align}
            insets={{
              top: insets.top + spacing.sm,
              bottom: insets.bottom + spacing.sm,
              left: insets.left + spacing.sm,
              right: insets.right + spacing.sm,
            }}
            style={styles.popover}
          >
            <ScrollView
              alwaysBounceVertical={false}
              style={{
                width: Math.min(width, windowSize.width - spacing.xl),
                maxHeight: windowSize.height * 0.75,
              }}
            >
              {/* `Content` would otherwise become the responder, which stops a scroll view inside it. */}
              <View onStartShouldSetResponder={() => true} style={isPadded && styles.padded}>
                {children}
              </View>
            </ScrollView>
          </PopoverPrimitive.Content>
        </View>
      </PopoverPrimitive.Portal>
    </PopoverPrimitive.Root>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  trigger: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  popover: {
    // The web primitive ignores `insets`, and never slides over its anchor to stay on the screen.
    ...(Platform.OS === 'web' && {
      marginHorizontal: spacing.sm,
      maxHeight: `calc(var(--radix-popover-content-available-height) - ${spacing.sm}px)` as DimensionValue,
    }),
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  padded: { padding: spacing.md, gap: spacing.sm },
}));
