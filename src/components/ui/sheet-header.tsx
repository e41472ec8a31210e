import type { Icon } from '@tabler/icons-react-native';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** Drawn before the close button. */
  headerAction?: ReactNode;
  /** Shows a back arrow in place of the icon. Android's back button calls it in place of `onClose`. */
  onBack?: () => void;
  /** A request: the sheet stays open until `isOpen` is false, so the caller can ask first. */
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  icon: TitleIcon,
  headerAction,
  onBack,
  onClose,
}: SheetHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.row}>
        {onBack && (
          <IconButton icon={IconArrowLeft} size={22} label={t('back')} onPress={onBack} style={styles.back} />
        )}
        {!onBack && TitleIcon && <TitleIcon size={22} color={colors.text} />}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" weight="bold" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerAction}
        <IconButton icon={IconX} size={18} variant="round" label={t('close')} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingVertical: spacing.sm, gap: spacing.xxs, borderBottomWidth: 1, borderColor: colors.rule },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  back: { marginHorizontal: -11 },
  titles: { flex: 1, paddingVertical: spacing.xs },
}));
