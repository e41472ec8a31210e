import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconShare from '@tabler/icons-react-native/IconShare';
import type { TFunction } from 'i18next';
import { type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ExportButtons } from '@/components/export/export-buttons';
import type { TableSource } from '@/components/export/use-table-export';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { useShare } from '@/hooks/use-share';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { type Formatters, useFormatters } from '@/i18n/use-formatters';
import { type SharedFile, shareFile } from '@/services/shared-files';

import { useWidgetTitle } from '../hooks/use-widget-title';
import type { SharedView } from '../widget-actions';
import { getQueryModule } from '../widgets/widget-modules';
import { ShareCard } from './share-card';

async function captureImage(title: string, viewRef: RefObject<View | null>): Promise<SharedFile> {
  // The default result is a file outside the directory that sign-out clears.
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  return {
    title,
    extension: 'png',
    bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
  };
}

function getTableSource(view: SharedView, t: TFunction<'charts'>, formatters: Formatters): TableSource {
  const { widget, result } = view;
  const { dataExport } = getQueryModule(widget);
  switch (dataExport.source) {
    case 'pages':
      return { kind: 'rows', request: dataExport.getRequest(view), rowCount: result.rowCount };
    case 'result':
      return { kind: 'result', result, getTable: () => dataExport.getTable(view, t, formatters) };
    case 'custom':
      return dataExport.getSource(view, t, formatters);
  }
}

function ShareButtons({ view, cardRef }: { view: SharedView; cardRef: RefObject<View | null> }) {
  const { t } = useTranslation('sharing');
  const { t: translateChart } = useTranslation('charts');
  const title = useWidgetTitle()(view.widget);
  const formatters = useFormatters();
  const imageShare = useShare(async () => shareFile(await captureImage(title, cardRef)));

  return (
    <ExportButtons title={title} source={getTableSource(view, translateChart, formatters)}>
      <Button
        icon={IconPhoto}
        label={t('image')}
        isBusy={imageShare.isPending}
        onPress={() => imageShare.mutate()}
      />
    </ExportButtons>
  );
}

export function ShareSheet({ view, ...control }: SheetControl & { view: SharedView }) {
  const { t } = useTranslation(['sharing', 'analysis', 'charts']);
  const cardRef = useRef<View>(null);
  const hasRows = view.result.rowCount > 0;
  return (
    <Sheet
      {...control}
      icon={IconShare}
      title={t('charts:actions.share')}
      footer={hasRows && <ShareButtons view={view} cardRef={cardRef} />}
    >
      {hasRows ? (
        <ShareCard ref={cardRef} view={view} />
      ) : (
        <EmptyState
          isCompact
          tone="neutral"
          icon={IconFilterOff}
          title={t('empty')}
          message={t('analysis:rows.emptyHint')}
        />
      )}
    </Sheet>
  );
}
