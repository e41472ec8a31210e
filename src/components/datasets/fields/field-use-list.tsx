import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import type { FieldUse } from './field-uses';

export function FieldUseList({ uses }: { uses: readonly FieldUse[] }) {
  const { t } = useTranslation('fields');
  return uses.map(({ kind, names }) => (
    <View key={kind} accessible>
      <Text weight="semibold">{t(`uses.${kind}`)}</Text>
      <Text variant="small" tone="muted">
        {names.join(' · ')}
      </Text>
    </View>
  ));
}
