import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconFileTypePdf from '@tabler/icons-react-native/IconFileTypePdf';
import IconLink from '@tabler/icons-react-native/IconLink';
import IconShare from '@tabler/icons-react-native/IconShare';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { MAX_LINK_LENGTH } from '@core/portal/links';
import { pinFilters } from '@core/queries/pinned-filters';

import { ExportProgressRow } from '@/components/export/export-progress-row';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFieldRenames } from '@/contexts/field-renames-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { showToast } from '@/lib/toast';
import { createDashboardLink } from '@/services/links';
import { spacing } from '@/theme/tokens';

import { type SavedView, toSavedView } from '../bookmarks/saved-view';
import { useViewDescription } from '../bookmarks/use-view-description';
import { usePdfExport } from '../pdf/use-pdf-export';
import type { DashboardView } from '../view/use-dashboard-view';
import { encodeView } from './view-links';

function LinkSection({ content: { dashboard }, view }: { content: DashboardContent; view: SavedView }) {
  const { t } = useTranslation(['sharing', 'common']);
  const renames = useFieldRenames();
  const encodedView = encodeView({
    ...view,
    filters: pinFilters(view.filters, renames),
    globalFilters: pinFilters(view.globalFilters ?? [], renames),
  });
  const link = createDashboardLink(dashboard.id, encodedView);
  const isTooLong = link.length > MAX_LINK_LENGTH;

  async function copyLink(): Promise<void> {
    if (await setStringAsync(link)) showToast(t('common:copied'));
  }

  function shareLink(): void {
    // A browser rejects when the user dismisses the share sheet.
    Share.share({ message: `${dashboard.title}\n${link}` }).catch(() => undefined);
  }

  return (
    <View style={styles.section}>
      <Text weight="semibold">{t('dashboard.link')}</Text>
      <Text variant="small" tone={isTooLong ? 'warning' : 'muted'}>
        {t(isTooLong ? 'dashboard.linkTooLong' : 'dashboard.linkHint')}
      </Text>
      <ButtonRow>
        <Button
          variant="outline"
          icon={IconCopy}
          label={t('dashboard.copyLink')}
          isDisabled={isTooLong}
          onPress={() => void copyLink()}
        />
        <Button
          variant="outline"
          icon={IconLink}
          label={t('dashboard.shareLink')}
          isDisabled={isTooLong}
          onPress={shareLink}
        />
      </ButtonRow>
    </View>
  );
}

function PdfSection({ content, view }: { content: DashboardContent; view: DashboardView }) {
  const { t } = useTranslation('sharing');
  const isOffline = useIsOffline();
  const { stage, progress, start, cancel } = usePdfExport(content, view);
  return (
    <View style={styles.section}>
      {stage}
      <Text weight="semibold">{t('dashboard.pdf')}</Text>
      <Text variant="small" tone="muted">
        {t(isOffline ? 'dashboard.pdfOffline' : 'dashboard.pdfHint')}
      </Text>
      {progress === null ? (
        <Button
          icon={IconFileTypePdf}
          label={t('dashboard.sharePdf')}
          isDisabled={isOffline}
          onPress={start}
        />
      ) : (
        <ExportProgressRow label={t('dashboard.pdfProgress')} fraction={progress} onCancel={cancel} />
      )}
    </View>
  );
}

/** Shares the dashboard as the user sees it now. */
export function DashboardShareSheet({
  content,
  view,
  ...control
}: SheetControl & { content: DashboardContent; view: DashboardView }) {
  const { t } = useTranslation('sharing');
  const savedView = toSavedView(
    view.state,
    view.globalFilters,
    content.widgets.map(({ key }) => key),
  );
  return (
    <Sheet
      {...control}
      icon={IconShare}
      title={t('dashboard.title')}
      subtitle={useViewDescription()(savedView)}
    >
      <LinkSection content={content} view={savedView} />
      <PdfSection content={content} view={view} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
