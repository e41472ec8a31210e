import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { listPolicyPages } from '@/lib/policy-pages';
import { spacing } from '@/theme/tokens';

export function PolicyLinks() {
  const { t } = useTranslation('settings');
  const pages = listPolicyPages();
  if (pages.length === 0) return null;
  return (
    <View style={styles.row}>
      {pages.map(({ name, open }) => (
        <Button key={name} label={t(`pages.${name}`)} variant="link" size="small" onPress={open} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
});
