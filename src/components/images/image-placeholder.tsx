import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ReadState } from '@/lib/read-state';

/** Takes the place of an image that is loading or cannot be shown. */
export function ImagePlaceholder({ read }: { read: ReadState<string> }) {
  const { t } = useTranslation('images');
  const getErrorMessage = useErrorMessage();
  if (read.status === 'offline') {
    return <EmptyState isCompact tone="neutral" icon={IconPhotoOff} title={t('notCached')} />;
  }
  if (read.error) return <ErrorState isCompact title={getErrorMessage(read.error)} onRetry={read.retry} />;
  return <Spinner isCentered />;
}
