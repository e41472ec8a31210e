import IconKey from '@tabler/icons-react-native/IconKey';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { useCachedRead } from '@/hooks/use-cached-read';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { listLoaderKeys, revokeLoaderKey } from '@/services/loader-keys';
import { DATASET_CALLABLES, type LoaderKeySummary } from '@core/api/datasets';
import type { Dataset } from '@core/datasets/datasets';

import { LoaderCommand } from './loader-command';
import { LoaderKeySheet } from './loader-key-sheet';

export function LoaderCard({ dataset }: { dataset: Dataset }) {
  const { id: datasetId, version } = dataset;
  const { t } = useTranslation('datasets');
  const { formatRelativeTime } = useFormatters();
  const nowMs = useNow();
  const isOffline = useIsOffline();
  const [isCreating, setIsCreating] = useState(false);
  const [keyToRevoke, setKeyToRevoke] = useState<LoaderKeySummary | null>(null);
  const read = useCachedRead({
    key: ['loader-keys', datasetId],
    revision: version,
    read: () => listLoaderKeys({ datasetId }),
    schema: DATASET_CALLABLES.listLoaderKeys.output,
  });
  const revoke = useWrite((keyId: string) => revokeLoaderKey({ datasetId, keyId }), {
    onSuccess: () => {
      read.retry();
      showToast(t('loader.revoked'));
    },
  });

  const getKeyName = (key: LoaderKeySummary) => key.name ?? t('loader.key');

  function describeKeyUse({ lastUsedAt }: LoaderKeySummary): string {
    return lastUsedAt === null
      ? t('loader.neverUsed')
      : t('loader.lastUsed', { time: formatRelativeTime(lastUsedAt, nowMs) });
  }

  function renderKey(key: LoaderKeySummary) {
    return (
      <ListRow
        key={key.keyId}
        icon={IconKey}
        title={getKeyName(key)}
        subtitle={`…${key.suffix} · ${describeKeyUse(key)}`}
        action={
          <Button
            label={t('loader.revoke')}
            accessibilityLabel={t('loader.revokeNamed', { name: getKeyName(key) })}
            variant="dangerOutline"
            size="small"
            isDisabled={isOffline}
            onPress={() => setKeyToRevoke(key)}
          />
        }
      />
    );
  }

  return (
    <Card title={t('loader.title')} description={t('loader.description')}>
      <LoaderCommand dataset={dataset} />
      <ReadBoundary read={read} isCompact>
        {({ keys }) => keys.length > 0 && <ListRows isFullBleed>{keys.map(renderKey)}</ListRows>}
      </ReadBoundary>
      <Button
        label={t('loader.newKey')}
        icon={IconPlus}
        variant="outline"
        isDisabled={isOffline}
        onPress={() => setIsCreating(true)}
      />
      <LoaderKeySheet
        dataset={dataset}
        isOpen={isCreating}
        onCreated={read.retry}
        onClose={() => setIsCreating(false)}
      />
      {keyToRevoke && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('loader.revokeTitle', { name: getKeyName(keyToRevoke) })}
          message={t('loader.revokeMessage')}
          confirmLabel={t('loader.revoke')}
          isBusy={revoke.isPending}
          onConfirm={() => revoke.mutate(keyToRevoke.keyId, { onSettled: () => setKeyToRevoke(null) })}
          onCancel={() => setKeyToRevoke(null)}
        />
      )}
    </Card>
  );
}
