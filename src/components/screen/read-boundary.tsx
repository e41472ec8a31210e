import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ReadState } from '@/lib/read-state';

interface ReadBoundaryProps<Data> {
  read: ReadState<Data>;
  /** Shown while loading. Default: a spinner. */
  skeleton?: ReactNode;
  /** For use inside a tile, card or sheet. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws a read's data, or the reason that there is none. */
export function ReadBoundary<Data>({ read, skeleton, isCompact, children }: ReadBoundaryProps<Data>) {
  const { t } = useTranslation('shell');
  const getErrorMessage = useErrorMessage();

  if (read.data !== undefined) return children(read.data);
  if (read.status === 'loading')
    return skeleton ?? <Spinner isCentered size={isCompact ? 'small' : 'large'} />;
  if (read.status === 'offline') {
    const isExpired = read.error?.reason === 'cacheExpired';
    const explanation = isExpired ? getErrorMessage(read.error) : t('offline.notCachedMessage');
    return (
      <EmptyState
        icon={IconCloudOff}
        tone="warning"
        isCompact={isCompact}
        title={t(isExpired ? 'offline.expiredTitle' : 'offline.notCachedTitle')}
        message={isCompact ? t('states.offlineHint', { ns: 'charts' }) : explanation}
      />
    );
  }
  const message = getErrorMessage(read.error);
  const isSelfExplanatory = isCompact || read.status === 'timeout' || read.error?.reason === 'serverFault';
  return (
    <ErrorState
      {...(isSelfExplanatory ? { title: message } : { message })}
      isCompact={isCompact}
      onRetry={read.retry}
    />
  );
}
