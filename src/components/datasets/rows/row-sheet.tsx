import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { type Formatters, useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { editRows } from '@/services/datasets';
import type { FoundRow } from '@core/api/rows';
import { MAX_CELL_LENGTH } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';
import { type CellValue, type Field, isDateType } from '@core/datasets/fields';

import { CELL_KEYBOARDS } from '../grid/cell-keyboards';
import { createCellExamples, createCellParser } from '../grid/cell-parser';

/** The form's texts, and a schema that turns them back into cells. An untouched cell keeps its exact value. */
function createRowForm(fields: readonly Field[], cells: readonly CellValue[], formatters: Formatters) {
  const parseCell = createCellParser(formatters);
  const initialTexts = fields.map(({ type }, index) => {
    const cell = cells[index] ?? null;
    if (typeof cell !== 'string') return formatters.formatNumberInput(cell);
    return isDateType(type) ? formatters.formatDateInput(cell) : cell;
  });
  const schema = z.object({ texts: z.array(z.string()) }).transform(({ texts }, context) =>
    fields.map(({ type }, index) => {
      const text = texts[index] ?? '';
      const cell = text === initialTexts[index] ? (cells[index] ?? null) : parseCell(text, type);
      if (cell === undefined) context.addIssue({ code: 'custom', path: ['texts', index] });
      return cell ?? null;
    }),
  );
  return { defaultValues: { texts: initialTexts }, resolver: zodResolver(schema) };
}

interface RowSheetProps extends SheetControl {
  dataset: Dataset;
  row: FoundRow;
}

export function RowSheet({ dataset, row: { position, cells: original }, isOpen, onClose }: RowSheetProps) {
  const { t } = useTranslation(['loads', 'datasets', 'common']);
  const formatters = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);
  // One id for every attempt, so that a retry after a lost response cannot delete a second, identical row.
  const [batchId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm(createRowForm(dataset.fields, original, formatters));
  const examples = createCellExamples(formatters);

  const save = useWrite(
    (cells: CellValue[] | null) =>
      editRows({ datasetId: dataset.id, corrections: [{ position, original, cells }], batchId }),
    {
      isErrorShownInline: true,
      onSuccess: (_result, cells) => {
        onClose();
        showToast(cells ? t('datasets:rows.saved') : t('row.deleted'));
      },
    },
  );

  const footer = (
    <>
      {save.error && (
        <Notice
          tone="danger"
          message={
            save.error.reason === 'batchIdReused'
              ? t('datasets:grid.alreadySaved')
              : getErrorMessage(save.error)
          }
        />
      )}
      <OfflineNotice />
      <ButtonRow>
        <Button
          label={t('common:delete')}
          variant="dangerOutline"
          isDisabled={isOffline || save.isPending}
          onPress={() => setDialog('delete')}
        />
        <Button
          label={t('common:save')}
          isBusy={save.isPending && dialog === null}
          isDisabled={isOffline || !formState.isDirty}
          onPress={() => void handleSubmit((cells) => save.mutate(cells))()}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={formState.isDirty ? () => setDialog('discard') : onClose}
        size="tall"
        title={t('row.title', { row: position + 1 })}
        subtitle={dataset.name}
        footer={footer}
      >
        {dataset.fields.map(({ id, name, type }, index) => (
          <FormTextField
            key={id}
            control={control}
            name={`texts.${index}`}
            label={name}
            keyboardType={CELL_KEYBOARDS[type]}
            autoCorrect={false}
            autoComplete="off"
            invalidMessage={t(`datasets:grid.error.${type}`, {
              example: examples[type],
              limit: MAX_CELL_LENGTH,
            })}
          />
        ))}
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && dialog === 'discard'}
        onDiscard={onClose}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        isDestructive
        title={t('row.deleteTitle')}
        message={t('row.deleteMessage')}
        confirmLabel={t('common:delete')}
        isBusy={save.isPending}
        onConfirm={() => save.mutate(null, { onSettled: () => setDialog(null) })}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
