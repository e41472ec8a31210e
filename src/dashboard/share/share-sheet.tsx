import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconShare from '@tabler/icons-react-native/IconShare';
import { type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWidgetTitle } from '../hooks/use-widget-title';
import type { WidgetSnapshot } from '../widget-actions';
import type { ExportTable } from '../widgets/widget-module';
import { getQueryModule } from '../widgets/widget-modules';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useFormatters } from '@/i18n/use-formatters';
import type { SharedFile } from '@/services/shared-files';

import type { SheetControl } from '@/hooks/use-sheet-state';
import { createCsvFile } from './csv';
import { ShareCard } from './share-card';
import { MAX_EXPORTED_ROWS, useRowExport } from './use-row-export';
import { useShare } from './use-share';

async function captureImage(title: string, viewRef: RefObject<View | null>): Promise<SharedFile> {
  // The default result is a file outside the directory that sign-out clears.
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  return {
    title,
    extension: 'png',
    bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
  };
}

function ShareButtons({ snapshot, cardRef }: { snapshot: WidgetSnapshot; cardRef: RefObject<View | null> }) {
  const { widget, result } = snapshot;
  const { t } = useTranslation('analysis');
  const isOffline = useIsOffline();
  const title = useWidgetTitle()(widget);
  const { t: translateChart } = useTranslation('charts');
  const formatters = useFormatters();
  const imageShare = useShare(() => captureImage(title, cardRef));
  const resultExport = useShare((table: ExportTable) => createCsvFile(title, table));
  const rowExport = useRowExport();
  const { dataExport } = getQueryModule(widget);
  const isPaged = dataExport.source === 'pages';

  function shareCsv() {
    if (dataExport.source === 'pages') rowExport.mutate({ title, request: dataExport.getRequest(snapshot) });
    else resultExport.mutate(dataExport.getTable(snapshot, translateChart, formatters));
  }

  return (
    <>
      {isPaged && (isOffline || result.rowCount > MAX_EXPORTED_ROWS) && (
        <Text variant="small" tone="muted" align="center">
          {isOffline
            ? t('share.tableOffline')
            : t('share.rowLimit', { limit: MAX_EXPORTED_ROWS, rowCount: result.rowCount })}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="outline"
          icon={IconFileSpreadsheet}
          label={t('share.csv')}
          isBusy={resultExport.isPending || rowExport.isPending}
          isDisabled={isPaged && isOffline}
          onPress={shareCsv}
        />
        <Button
          icon={IconPhoto}
          label={t('share.image')}
          isBusy={imageShare.isPending}
          onPress={() => imageShare.mutate()}
        />
      </ButtonRow>
    </>
  );
}

export function ShareSheet({ snapshot, ...control }: SheetControl & { snapshot: WidgetSnapshot }) {
  const { t } = useTranslation(['analysis', 'charts']);
  const cardRef = useRef<View>(null);
  const hasRows = snapshot.result.rowCount > 0;
  return (
    <Sheet
      {...control}
      icon={IconShare}
      title={t('charts:actions.share')}
      footer={hasRows && <ShareButtons snapshot={snapshot} cardRef={cardRef} />}
    >
      {hasRows ? (
        <ShareCard ref={cardRef} snapshot={snapshot} />
      ) : (
        <EmptyState
          isCompact
          tone="neutral"
          icon={IconFilterOff}
          title={t('share.empty')}
          message={t('rows.emptyHint')}
        />
      )}
    </Sheet>
  );
}
