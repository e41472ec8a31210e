import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** Default: "Something went wrong". */
  title?: string;
  message?: string;
  onRetry?: () => void;
  /** For use inside a tile, card or sheet. */
  isCompact?: boolean;
}

export function ErrorState({ title, message, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IconAlertTriangle}
      tone={isCompact ? 'warning' : 'danger'}
      title={title ?? t('errorTitle')}
      message={message}
      isCompact={isCompact}
    >
      {onRetry && (
        <Button
          label={t('retry')}
          icon={IconRefresh}
          variant="outline"
          size={isCompact ? 'small' : 'regular'}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
