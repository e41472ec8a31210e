import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COLLECTION_NAME_LENGTH } from '@core/dashboards/dashboards';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { TextField } from '@/components/ui/text-field';
import { usePublishedDashboards } from '@/hooks/use-published-dashboards';

import { listCollections } from '../portal/portal-lists';

/** Names a new collection, or picks one that the portal has. */
export function CollectionField({ value, onChange }: { value: string; onChange: (name: string) => void }) {
  const { t } = useTranslation('portal');
  const collections = listCollections(usePublishedDashboards().data ?? []);
  return (
    <View>
      <TextField
        label={t('collection.label')}
        placeholder={t('collection.placeholder')}
        hint={t('collection.hint')}
        maxLength={MAX_COLLECTION_NAME_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      {collections.length > 0 && (
        <ChipRow role="group" label={t('collection.existing')}>
          {collections.map(({ key, name }) => (
            <Chip
              key={key}
              role="checkbox"
              label={name}
              isSelected={name === value}
              onPress={() => onChange(name === value ? '' : name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
