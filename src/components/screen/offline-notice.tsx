import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';

/** Says why the controls beside it are disabled. */
export function OfflineNotice() {
  const { t } = useTranslation('shell');
  if (!useIsOffline()) return null;
  return (
    <Text variant="small" tone="muted" align="center">
      {t('offline.changesNeedConnection')}
    </Text>
  );
}
