import IconDeviceMobileDown from '@tabler/icons-react-native/IconDeviceMobileDown';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useFormatters } from '@/i18n/use-formatters';
import { deviceCache } from '@/lib/cache/entries';
import { showToast } from '@/lib/toast';
import { clearCache } from '@/services/cache';
import { CACHE_LIMITS_BYTES, useCacheLimitStore } from '@/stores/cache-limit-store';

export function CacheCard() {
  const { t } = useTranslation('settings');
  const { formatBytes } = useFormatters();
  const isOffline = useIsOffline();
  const limitBytes = useCacheLimitStore((state) => state.limitBytes);
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: usedBytes = 0, refetch } = useQuery({
    // A lower limit evicts entries.
    queryKey: ['cache-usage', limitBytes],
    queryFn: () => deviceCache.getUsedBytes(),
    staleTime: 0,
  });
  const clearing = useMutation({
    mutationFn: clearCache,
    onSuccess: async () => {
      await refetch();
      setIsConfirming(false);
      showToast(t('cache.cleared'));
    },
  });
  const usage = t('cache.usage', { used: formatBytes(usedBytes), limit: formatBytes(limitBytes) });

  return (
    <Card title={t('cache.title')} description={t('cache.description')} icon={IconDeviceMobileDown}>
      <FormField label={usage}>
        <ProgressBar fraction={usedBytes / limitBytes} label={usage} />
      </FormField>
      <FormField label={t('cache.limit')}>
        <SegmentedControl
          label={t('cache.limit')}
          options={CACHE_LIMITS_BYTES.map((value) => ({ value, label: formatBytes(value) }))}
          value={limitBytes}
          onChange={(value) => useCacheLimitStore.setState({ limitBytes: value })}
        />
      </FormField>
      <Button
        label={t('cache.clear')}
        variant="outline"
        isBusy={clearing.isPending}
        onPress={() => (isOffline ? setIsConfirming(true) : clearing.mutate())}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('cache.offlineTitle')}
        message={t('cache.offlineMessage')}
        confirmLabel={t('cache.clear')}
        isDestructive
        onConfirm={() => clearing.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
