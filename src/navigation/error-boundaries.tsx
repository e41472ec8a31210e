import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';

import { Screen } from '@/components/screen/screen';

function RenderFailure({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('shell');
  return <ErrorState message={t('renderFailure')} onRetry={resetErrorBoundary} />;
}

function ScreenRenderFailure(props: FallbackProps) {
  const { t } = useTranslation('shell');
  return (
    <Screen title={t('appName')}>
      <RenderFailure {...props} />
    </Screen>
  );
}

export function AppErrorBoundary(props: PropsWithChildren<{ onError: () => void }>) {
  return <ErrorBoundary FallbackComponent={RenderFailure} {...props} />;
}

/** Keeps Back and the menu working when one screen fails. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ScreenRenderFailure}>{children}</ErrorBoundary>;
}
