import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import { useTranslation } from 'react-i18next';

import type { StoredDefinition } from '@core/widgets/stored-widgets';

import { EmptyState } from '@/components/ui/empty-state';
import { TileFrame } from '@/components/ui/tile-frame';

import { useWidgetTitle } from '../hooks/use-widget-title';

export const UNSUPPORTED_BODY_HEIGHT = 128;

/** Takes the place of a widget that a newer release stored. */
export function UnsupportedTile({ widget }: { widget: StoredDefinition }) {
  const { t } = useTranslation('charts');
  const title = useWidgetTitle()(widget);
  return (
    <TileFrame role="region" aria-label={title} accent="amber" icon={IconLayoutDashboard} title={title}>
      <EmptyState
        isCompact
        tone="warning"
        icon={IconDownload}
        title={t('unsupported.update')}
        message={t('unsupported.hint')}
      />
    </TileFrame>
  );
}
