import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ReadState } from '@/lib/read-state';

/** Takes the place of a thumbnail that is loading or cannot be drawn. */
export function ThumbnailPlaceholder({ read: { status, error } }: { read: ReadState<unknown> }) {
  const { t } = useTranslation('shell');
  const getErrorMessage = useErrorMessage();
  if (status === 'loading') return <Spinner />;
  return (
    <Text tone="muted" align="center">
      {status === 'offline' ? t('offline.notCachedTitle') : getErrorMessage(error)}
    </Text>
  );
}
