import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { appendRows, editRows } from '@/services/datasets';
import type { Dataset } from '@core/datasets/datasets';
import type { CellValue } from '@core/datasets/fields';

import { diffRows } from './diff-rows';
import { RowGridScreen } from './row-grid-screen';
import { useRowGrid } from './use-row-grid';

interface StoredRowsEditorProps {
  dataset: Dataset;
  /** The rows to correct. Without them, the grid starts blank and its rows are appended. */
  storedRows?: CellValue[][];
}

export function StoredRowsEditor({ dataset, storedRows }: StoredRowsEditorProps) {
  const { t } = useTranslation(['datasets', 'loads', 'common']);
  const navigation = useNavigation();
  const grid = useRowGrid(dataset.fields, storedRows);
  const { discardDialog, releaseGuard } = useDiscardGuard(grid.hasChanges);
  // One id for every attempt, so that a retry after a lost response cannot add the rows twice.
  const [batchId] = useState(randomUUID);
  // After a refusal for a row that someone else changed, the next attempt saves the other edits.
  const [hasConflict, setHasConflict] = useState(false);

  function saveRows(rows: CellValue[][]) {
    const input = { datasetId: dataset.id, batchId };
    if (!storedRows) return appendRows({ ...input, rows });
    return editRows({ ...input, ...diffRows(storedRows, rows), onConflict: hasConflict ? 'skip' : 'refuse' });
  }

  const save = useWrite(saveRows, {
    isErrorShownInline: true,
    onSuccess: (_result, rows) => {
      showToast(storedRows ? t('rows.saved') : t('rows.added', { count: rows.length }));
      releaseGuard();
      navigation.goBack();
    },
  });
  if (save.error?.reason === 'rowChanged' && !hasConflict) setHasConflict(true);

  return (
    <>
      <RowGridScreen
        title={t(storedRows ? 'rows.edit' : 'rows.add')}
        grid={grid}
        save={save}
        saveLabel={hasConflict ? t('loads:row.saveOthers') : t('common:save')}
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
