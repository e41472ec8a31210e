import { zodResolver } from '@hookform/resolvers/zod';
import IconClipboard from '@tabler/icons-react-native/IconClipboard';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { datasetFormSchema, type DatasetFormValues } from '@/components/datasets/form/dataset-form-schema';
import { DatasetNameField } from '@/components/datasets/form/dataset-name-field';
import { FieldsFormCard } from '@/components/datasets/form/fields-form-card';
import { RowGridScreen } from '@/components/datasets/grid/row-grid-screen';
import { useRowGrid } from '@/components/datasets/grid/use-row-grid';
import { usePastedCells } from '@/components/datasets/import/use-pasted-cells';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useWorkspace } from '@/contexts/workspace-context';
import { useWrite } from '@/hooks/use-write';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import { createDataset } from '@/services/datasets';
import type { CellValue } from '@core/datasets/fields';

/** Two steps: the name and fields, then the rows. Going back to the fields keeps the rows. */
export function DatasetCreateScreen({ navigation }: ScreenProps<'DatasetCreate'>) {
  const { t } = useTranslation('datasets');
  const { workspaceId } = useWorkspace();
  const form = useForm<DatasetFormValues>({
    resolver: zodResolver(datasetFormSchema),
    defaultValues: { name: '', fields: [{ name: '', type: 'text' }] },
  });
  // The first step's validated values, set while the second step is shown.
  const [definition, setDefinition] = useState<DatasetFormValues | null>(null);
  const grid = useRowGrid(definition?.fields ?? []);
  const closeGrid = () => setDefinition(null);
  const { discardDialog, releaseGuard } = useDiscardGuard(
    form.formState.isDirty || grid.hasChanges,
    definition ? closeGrid : undefined,
  );
  const [batchId] = useState(randomUUID);

  const save = useWrite(
    (rows: CellValue[][]) => createDataset({ ...form.getValues(), workspaceId, rows, batchId }),
    {
      isErrorShownInline: true,
      onSuccess: ({ datasetId }) => {
        showToast(t('create.done'));
        releaseGuard();
        navigation.replace('Dataset', { datasetId });
      },
    },
  );

  function openGrid(values: DatasetFormValues) {
    setDefinition(values);
    grid.selectCell(grid.hasChanges ? null : { rowIndex: 0, columnIndex: 0 });
  }

  const paste = usePastedCells(undefined, (cells) => {
    form.setValue('fields', cells.fields, { shouldDirty: true });
    form.clearErrors('fields');
    grid.addPastedRows(cells);
  });

  const canPasteTable = !grid.hasChanges && !form.formState.dirtyFields.fields?.some((field) => field?.name);

  return (
    <>
      {definition ? (
        <RowGridScreen
          title={definition.name}
          grid={grid}
          save={save}
          saveLabel={t('create.submit')}
          secondaryAction={
            <Button
              label={t('create.editFields')}
              variant="outline"
              isDisabled={save.isPending}
              onPress={closeGrid}
            />
          }
        />
      ) : (
        <Screen
          title={t('create.title')}
          width="form"
          footer={<Button label={t('create.continue')} onPress={() => void form.handleSubmit(openGrid)()} />}
        >
          <Card>
            <DatasetNameField
              control={form.control}
              name="name"
              onSubmitEditing={() => form.setFocus('fields.0.name')}
            />
          </Card>
          <FieldsFormCard form={form} grid={grid} />
          {grid.hasChanges && (
            <Notice tone="brand" message={t('create.rowsReady', { count: grid.filledRowCount })} />
          )}
          {canPasteTable && (
            <Card isPadded={false}>
              <ListRow
                icon={IconClipboard}
                title={t('create.paste')}
                subtitle={t('create.pasteDescription')}
                trailing={paste.isReading && <Spinner />}
                isDisabled={paste.isReading}
                onPress={paste.pasteCells}
              />
            </Card>
          )}
        </Screen>
      )}
      {paste.questionSheet}
      {discardDialog}
    </>
  );
}
