import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { PinnedFontScale } from '@/theme/font-scale';
import { MAX_DIALOG_WIDTH, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { Button } from './button';
import { useModalLayer } from './modal-layers';
import { Text } from './text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Does not close the dialog, so it can stay open while the action runs. */
  onConfirm: () => void;
  onCancel: () => void;
  /** Drawn below the message. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useModalLayer(isOpen);

  if (!isOpen) return null;
  return (
    <AlertDialog.Root
      open
      onOpenChange={() => {
        if (!isBusy) onCancel();
      }}
      style={styles.root}
    >
      <AlertDialog.Portal>
        <AlertDialog.Overlay style={StyleSheet.absoluteFill}>
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            <AlertDialog.Content style={styles.dialog}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                persistentScrollbar
                contentContainerStyle={styles.content}
              >
                <AlertDialog.Title asChild>
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                </AlertDialog.Title>
                <AlertDialog.Description asChild>
                  <Text tone="muted">{message}</Text>
                </AlertDialog.Description>
                {children}
              </ScrollView>
              <View style={styles.actions}>
                <PinnedFontScale>
                  <Button
                    label={cancelLabel ?? t('cancel')}
                    variant="outline"
                    isDisabled={isBusy}
                    onPress={onCancel}
                    style={styles.action}
                  />
                  <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'danger' : 'solid'}
                    isBusy={isBusy}
                    isDisabled={isConfirmDisabled}
                    onPress={onConfirm}
                    style={styles.action}
                  />
                </PinnedFontScale>
              </View>
            </AlertDialog.Content>
          </KeyboardAvoidingView>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The root is an empty view in the caller's layout; out of flow, it adds no gap there.
  root: { position: 'absolute' },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '90%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
