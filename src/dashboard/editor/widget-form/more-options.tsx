import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

interface MoreOptionsProps {
  /** Names the main options inside. */
  summary: string;
  isInitiallyExpanded: boolean;
  /** Keeps the section expanded, so that the error is seen. */
  hasError: boolean;
  children: ReactNode;
}

/** Everything beyond dimension, measure and aggregation, collapsed so that the plain form stays simple. */
export function MoreOptions({ summary, isInitiallyExpanded, hasError, children }: MoreOptionsProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  const Chevron = isExpanded ? IconChevronUp : IconChevronDown;

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <IconAdjustmentsHorizontal size={iconSize.list} color={colors.text} />
        <View style={styles.texts}>
          <Text weight="semibold">{t('form.more')}</Text>
          <Text variant="caption" tone="muted">
            {summary}
          </Text>
        </View>
        <Chevron size={iconSize.list} color={colors.mutedText} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
