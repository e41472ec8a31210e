import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';

export function StateBadge({ state }: { state: 'draft' | 'published' }) {
  const { t } = useTranslation('editor');
  return (
    <Badge
      label={t(`states.${state}`)}
      tone={state === 'published' ? 'brand' : 'neutral'}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
