import { zodResolver } from '@hookform/resolvers/zod';
import IconKey from '@tabler/icons-react-native/IconKey';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useMailLanguageSync } from '@/hooks/use-mail-language';
import { useWrite } from '@/hooks/use-write';
import { createLoaderKey } from '@/services/loader-keys';
import { loaderKeyNameSchema } from '@core/api/datasets';
import type { Dataset } from '@core/datasets/datasets';

import { CopyableCode } from './copyable-code';
import { LoaderCommand } from './loader-command';

const keyFormSchema = z.object({ name: loaderKeyNameSchema });

interface LoaderKeySheetProps {
  dataset: Dataset;
  isOpen: boolean;
  onCreated: () => void;
  onClose: () => void;
}

/** Asks for a key's name, then shows the new key once. */
export function LoaderKeySheet({ dataset, isOpen, onCreated, onClose }: LoaderKeySheetProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const form = useForm({ resolver: zodResolver(keyFormSchema), defaultValues: { name: '' } });
  const syncMailLanguage = useMailLanguageSync();
  const create = useWrite((name: string) => createLoaderKey({ datasetId: dataset.id, name }), {
    onSuccess: () => {
      form.reset();
      onCreated();
      // From now on a refused or missing load is mailed.
      syncMailLanguage();
    },
  });

  function submitForm() {
    if (!create.isPending) void form.handleSubmit(({ name }) => create.mutate(name))();
  }

  function closeSheet() {
    if (create.isPending) return;
    onClose();
    create.reset();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('loader.newKey')}
      icon={IconKey}
      footer={
        create.data ? (
          <Button label={t('common:done')} onPress={closeSheet} />
        ) : (
          <Button label={t('loader.createKey')} isBusy={create.isPending} onPress={submitForm} />
        )
      }
    >
      {create.data ? (
        <>
          <Notice tone="warning" message={t('loader.shownOnce')} />
          <CopyableCode title={t('loader.key')} copyLabel={t('loader.copyKey')} code={create.data.key} />
          <LoaderCommand dataset={dataset} loaderKey={create.data.key} />
        </>
      ) : (
        <FormTextField
          control={form.control}
          name="name"
          label={t('loader.keyName')}
          hint={t('loader.keyNameHint')}
          invalidMessage={t('name.invalid', { limit: loaderKeyNameSchema.maxLength })}
          onSubmitEditing={submitForm}
        />
      )}
    </Sheet>
  );
}
