import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { setDatasetKey } from '@/services/datasets';
import { type Dataset, MAX_KEY_FIELDS } from '@core/datasets/datasets';

interface KeySheetProps extends SheetControl {
  dataset: Dataset;
  initialNames: string[];
  /** The fields that have another value in every row. */
  uniqueNames: string[];
}

export function KeySheet({ dataset, initialNames, uniqueNames, isOpen, onClose }: KeySheetProps) {
  const { t } = useTranslation('loads');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [names, setNames] = useState(initialNames);
  const isRemoval = names.length === 0 && dataset.key.length > 0;
  const save = useWrite((fields: string[]) => setDatasetKey({ datasetId: dataset.id, fields }), {
    isErrorShownInline: true,
    onSuccess: (_result, fields) => {
      onClose();
      showToast(t(fields.length > 0 ? 'key.saved' : 'key.removed'));
    },
  });

  function toggleField(name: string, isChecked: boolean) {
    save.reset();
    setNames(isChecked ? [...names, name] : names.filter((other) => other !== name));
  }

  const footer = (
    <>
      {save.error && <Notice tone="danger" message={getErrorMessage(save.error)} />}
      <OfflineNotice />
      <Button
        label={t(isRemoval ? 'key.remove' : 'key.save')}
        isBusy={save.isPending}
        isDisabled={isOffline || (names.length === 0 && !isRemoval)}
        onPress={() => save.mutate(names)}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} icon={IconFingerprint} title={t('key.label')} footer={footer}>
      <Text tone="muted">{t('key.instruction', { limit: MAX_KEY_FIELDS })}</Text>
      <View>
        {dataset.fields.map(({ id, name }) => (
          <Checkbox
            key={id}
            label={name}
            description={uniqueNames.includes(name) ? t('key.unique') : undefined}
            isChecked={names.includes(name)}
            isDisabled={save.isPending || (names.length === MAX_KEY_FIELDS && !names.includes(name))}
            onChange={(isChecked) => toggleField(name, isChecked)}
          />
        ))}
      </View>
    </Sheet>
  );
}
