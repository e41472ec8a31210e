import IconStar from '@tabler/icons-react-native/IconStar';
import IconStarFilled from '@tabler/icons-react-native/IconStarFilled';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';

import { Touchable } from '@/components/ui/touchable';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useFavorite } from '@/hooks/use-portal-choices';
import { iconSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export function FavoriteToggle({ dashboard: { id, title } }: { dashboard: Dashboard }) {
  const { t } = useTranslation('portal');
  const { colors } = useTheme();
  const { viewedMember } = useWorkspace();
  const { isFavorite, toggleFavorite } = useFavorite(id);
  const Star = isFavorite ? IconStarFilled : IconStar;
  return (
    <Touchable
      role="switch"
      aria-checked={isFavorite}
      aria-label={t('favorite', { title })}
      isDisabled={useIsOffline() || Boolean(viewedMember)}
      onPress={toggleFavorite}
      style={styles.toggle}
    >
      <Star size={iconSize.list} color={isFavorite ? colors.brandText : colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ toggle: { alignItems: 'center' } });
