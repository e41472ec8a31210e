import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ReadState } from '@/lib/read-state';

/** Says why fields or values could not be read. Draws nothing for a read that has not failed. */
export function ReadFailure({ read }: { read: ReadState<unknown> }) {
  const { t } = useTranslation('filters');
  const getErrorMessage = useErrorMessage();
  if (!read.error) return null;
  if (read.status === 'offline') {
    return (
      <EmptyState
        isCompact
        icon={IconWifiOff}
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  return <ErrorState isCompact title={getErrorMessage(read.error)} onRetry={read.retry} />;
}
