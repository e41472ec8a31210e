import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useWrite } from '@/hooks/use-write';
import { renameDataset } from '@/services/datasets';
import type { Dataset } from '@core/datasets/datasets';

import { nameFormSchema } from '../form/dataset-form-schema';
import { DatasetNameField } from '../form/dataset-name-field';

interface RenameDatasetSheetProps {
  dataset: Dataset;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameDatasetSheet({ dataset, isOpen, onClose }: RenameDatasetSheetProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const form = useForm({ resolver: zodResolver(nameFormSchema), values: { name: dataset.name } });
  const rename = useWrite((name: string) => renameDataset({ datasetId: dataset.id, name }), {
    onSuccess: onClose,
  });
  const submitForm = () => void form.handleSubmit(({ name }) => rename.mutate(name))();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('detail.rename')}
      footer={<Button label={t('common:save')} isBusy={rename.isPending} onPress={submitForm} />}
    >
      <DatasetNameField control={form.control} name="name" onSubmitEditing={submitForm} />
    </Sheet>
  );
}
