import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconKeyboard from '@tabler/icons-react-native/IconKeyboard';
import IconTerminal2 from '@tabler/icons-react-native/IconTerminal2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/lib/toast';
import { useCachedRead } from '@/hooks/use-cached-read';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { readLoads, undoLoad } from '@/services/datasets';
import { type Dataset, type Load, loadSchema } from '@core/datasets/datasets';

import { ExpandableRows } from '../expandable-rows';

const MAX_LISTED_LOADS = 30;
const SOURCE_ICONS = { rows: IconKeyboard, import: IconFileImport, loader: IconTerminal2 };
const loadListSchema = loadSchema.array();

export function LoadHistoryCard({ dataset, isEditable }: { dataset: Dataset; isEditable: boolean }) {
  const { t } = useTranslation(['datasets', 'common']);
  const { formatTime } = useFormatters();
  const isOffline = useIsOffline();
  // Held by id, so that a load arriving while the dialog is open is not the one undone.
  const [loadToUndo, setLoadToUndo] = useState<Load | null>(null);
  const read = useCachedRead({
    key: ['dataset-loads', dataset.id],
    revision: dataset.version,
    read: () => readLoads(dataset.id, MAX_LISTED_LOADS),
    schema: loadListSchema,
  });
  const undo = useWrite((loadId: string) => undoLoad({ datasetId: dataset.id, loadId }), {
    onSuccess: () => showToast(t('history.undoDone')),
  });

  function renderLoad(load: Load) {
    const isUndoable = isEditable && load.id === dataset.undoableLoadId;
    return (
      <ListRow
        key={load.id}
        icon={SOURCE_ICONS[load.source]}
        title={t(`history.${load.mode}`, { count: load.loadedRowCount })}
        subtitle={`${load.sourceName ?? t(`history.source.${load.source}`)} · ${formatTime(load.createdAt)}`}
        trailing={load.undoneAt !== null && <Badge label={t('history.undone')} tone="warning" />}
        action={
          isUndoable && (
            <Button
              label={t('common:undo')}
              accessibilityLabel={t('history.undo')}
              variant="outline"
              size="small"
              isDisabled={isOffline}
              onPress={() => setLoadToUndo(load)}
            />
          )
        }
      />
    );
  }

  if (read.data?.length === 0) return null;
  return (
    <Card title={t('history.title')} isPadded={false}>
      <ReadBoundary read={read} isCompact>
        {(loads) => <ExpandableRows collapsedCount={3}>{loads.map(renderLoad)}</ExpandableRows>}
      </ReadBoundary>
      {loadToUndo && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('history.undoTitle')}
          message={
            loadToUndo.mode === 'append'
              ? t('history.undoAppend', { count: loadToUndo.loadedRowCount })
              : t('history.undoReplace')
          }
          confirmLabel={t('common:undo')}
          isBusy={undo.isPending}
          onConfirm={() => undo.mutate(loadToUndo.id, { onSettled: () => setLoadToUndo(null) })}
          onCancel={() => setLoadToUndo(null)}
        />
      )}
    </Card>
  );
}
