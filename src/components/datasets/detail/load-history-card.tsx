import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconKeyboard from '@tabler/icons-react-native/IconKeyboard';
import IconTerminal2 from '@tabler/icons-react-native/IconTerminal2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useCachedRead } from '@/hooks/use-cached-read';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useFormatters } from '@/i18n/use-formatters';
import { readLoads } from '@/services/datasets';
import type { Dataset } from '@core/datasets/datasets';
import { type Load, loadSchema } from '@core/datasets/loads';

import { ExpandableRows } from '../expandable-rows';
import { useRowCountsText } from '../loads/use-row-counts-text';
import { UndoLoadDialog, type UndoRequest } from './undo-load-dialog';

const SOURCE_ICONS = { rows: IconKeyboard, import: IconFileImport, loader: IconTerminal2 };
const loadListSchema = loadSchema.array();

export function LoadHistoryCard({ dataset, isEditable }: { dataset: Dataset; isEditable: boolean }) {
  const { t } = useTranslation(['loads', 'common']);
  const { formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const describeCounts = useRowCountsText();
  const [undoRequest, setUndoRequest] = useState<UndoRequest | null>(null);
  const read = useCachedRead({
    key: ['dataset-loads', dataset.id],
    revision: dataset.version,
    read: () => readLoads(dataset.id),
    schema: loadListSchema,
  });
  const appliedLoads = read.data?.filter((load) => load.undoneAt === null) ?? [];
  // The cached history may be older than the dataset.
  const isCurrent = appliedLoads[0]?.id === dataset.undoableLoadId;
  const undoableLoads = isEditable && isCurrent ? appliedLoads.slice(0, dataset.undoableLoadCount) : [];

  function renderLoad(load: Load) {
    const loadCount = undoableLoads.indexOf(load) + 1;
    const originText = `${load.sourceName ?? t(`history.source.${load.source}`)} · ${formatTime(load.createdAt)}`;
    const counts = load.mode === 'append' || load.mode === 'replace' ? undefined : load.counts;
    return (
      <ListRow
        key={load.id}
        icon={SOURCE_ICONS[load.source]}
        title={t(`history.${load.mode}`, { count: load.loadedRowCount })}
        subtitle={counts ? `${describeCounts(counts)}\n${originText}` : originText}
        trailing={load.undoneAt !== null && <Badge label={t('history.undone')} tone="warning" />}
        action={
          loadCount > 0 && (
            <Button
              label={t('common:undo')}
              accessibilityLabel={loadCount > 1 ? t('history.undoSeveral', { loadCount }) : t('history.undo')}
              variant="outline"
              size="small"
              isDisabled={isOffline}
              onPress={() => setUndoRequest({ load, loadCount, latestLoadId: dataset.undoableLoadId })}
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
      {undoRequest && (
        <UndoLoadDialog {...undoRequest} datasetId={dataset.id} onClose={() => setUndoRequest(null)} />
      )}
    </Card>
  );
}
