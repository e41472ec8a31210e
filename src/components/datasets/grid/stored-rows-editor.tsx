import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { showToast } from '@/lib/toast';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useWrite } from '@/hooks/use-write';
import { appendRows, replaceRows } from '@/services/datasets';
import type { CallableOutput } from '@core/api/callables';
import type { Dataset } from '@core/datasets/datasets';
import type { CellValue } from '@core/datasets/fields';

import { RowGridScreen } from './row-grid-screen';
import { useRowGrid } from './use-row-grid';

interface StoredRowsEditorProps {
  dataset: Dataset;
  /** The rows to correct. Without them, the grid starts blank and its rows are appended. */
  snapshot?: CallableOutput<'getEditableRows'>;
}

export function StoredRowsEditor({ dataset, snapshot }: StoredRowsEditorProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const navigation = useNavigation();
  const grid = useRowGrid(dataset.fields, snapshot?.rows);
  const { discardDialog, releaseGuard } = useDiscardGuard(grid.hasChanges);
  // One id for every attempt, so that a retry after a lost response cannot add the rows twice.
  const [batchId] = useState(randomUUID);

  function saveRows(rows: CellValue[][]) {
    const input = { datasetId: dataset.id, rows, batchId };
    return snapshot ? replaceRows({ ...input, expectedVersion: snapshot.version }) : appendRows(input);
  }

  const save = useWrite(saveRows, {
    isErrorShownInline: true,
    onSuccess: (_result, rows) => {
      showToast(snapshot ? t('rows.saved') : t('rows.added', { count: rows.length }));
      releaseGuard();
      navigation.goBack();
    },
  });

  return (
    <>
      <RowGridScreen
        title={t(snapshot ? 'rows.edit' : 'rows.add')}
        grid={grid}
        save={save}
        saveLabel={t('common:save')}
        isSaveDisabled={!grid.hasChanges}
        secondaryAction={
          <Button
            label={t('common:cancel')}
            variant="outline"
            isDisabled={save.isPending}
            onPress={() => navigation.goBack()}
          />
        }
      />
      {discardDialog}
    </>
  );
}
