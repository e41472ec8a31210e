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
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { useWidgetTitle } from '../hooks/use-widget-title';
import type { WidgetSnapshot } from '../widget-actions';
import { getWidgetQuery } from '../widget-query';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SharedFile } from '@/services/shared-files';

import type { SheetControl } from '@/hooks/use-sheet-state';
import { createCsvFile, getChartCsvTable } from './csv';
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
  const { widget, filters, result, rowSort } = snapshot;
  const { t } = useTranslation('analysis');
  const isOffline = useIsOffline();
  const title = useWidgetTitle()(widget);
  const presenter = useWidgetPresenter(widget, result);
  const imageShare = useShare(() => captureImage(title, cardRef));
  const chartExport = useShare(() => createCsvFile(title, getChartCsvTable(presenter)));
  const rowExport = useRowExport();
  const isTable = widget.type === 'table';

  function shareCsv() {
    if (isTable) rowExport.mutate({ title, request: { ...getWidgetQuery(widget, filters), rowSort } });
    else chartExport.mutate();
  }

  return (
    <>
      {isTable && (isOffline || result.rowCount > MAX_EXPORTED_ROWS) && (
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
          isBusy={chartExport.isPending || rowExport.isPending}
          isDisabled={isTable && isOffline}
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
