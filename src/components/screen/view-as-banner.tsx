import IconEye from '@tabler/icons-react-native/IconEye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasPermission } from '@core/workspaces/permissions';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useViewAs } from '@/hooks/use-view-as';
import { PinnedFontScale } from '@/theme/font-scale';
import { iconSize, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

/** Names the member whose view is shown, if any. */
export function ViewAsBanner() {
  const { t } = useTranslation('access');
  const styles = useStyles();
  const { colors } = useTheme();
  const { stopViewAs } = useViewAs();
  const activeWorkspace = useOptionalWorkspace();
  if (!activeWorkspace?.viewedMember) return null;

  return (
    <View role="status" style={styles.banner}>
      <PinnedFontScale>
        <IconEye size={iconSize.list} color={colors.brandText} />
        <View style={styles.texts}>
          <Text variant="small" weight="semibold" tone="brand" numberOfLines={2}>
            {t('viewAs.banner', { name: activeWorkspace.viewedMember.displayName })}
          </Text>
          {!hasPermission(activeWorkspace.member.role, 'administer') && (
            <Text variant="caption" tone="brand">
              {t('viewAs.withinOwnAccess')}
            </Text>
          )}
        </View>
        <Button label={t('viewAs.stop')} variant="link" size="small" onPress={stopViewAs} />
      </PinnedFontScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.brandTint,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
}));
