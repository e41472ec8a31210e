import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { MAX_XLSX_ROWS } from '@/lib/spreadsheets/spreadsheet';

import { ExportProgressRow } from './export-progress-row';
import { type TableSource, useTableExport } from './use-table-export';

interface ExportButtonsProps {
  title: string;
  source: TableSource;
  /** Other ways to share. They are hidden while rows are exported, since a new file replaces the last. */
  children?: ReactNode;
}

/** For a sheet's footer: shares a table as CSV or Excel, and shows the progress of a long one. */
export function ExportButtons({ title, source, children }: ExportButtonsProps) {
  const { t } = useTranslation('sharing');
  const { pendingFormat, progress, start, cancel } = useTableExport(title, source);
  const isUnavailable = useIsOffline() && source.kind !== 'result';
  const exceedsWorksheet = source.kind !== 'result' && source.rowCount > MAX_XLSX_ROWS;
  if (pendingFormat && source.kind !== 'result') {
    const { writtenCount, rowCount } = progress ?? { writtenCount: 0, rowCount: source.rowCount };
    const label = t('progress', { writtenCount, rowCount });
    return <ExportProgressRow label={label} fraction={writtenCount / rowCount} onCancel={cancel} />;
  }

  return (
    <>
      {(isUnavailable || exceedsWorksheet) && (
        <Text variant="small" tone="muted" align="center">
          {isUnavailable ? t('rowsOffline') : t('tooManyForExcel', { limit: MAX_XLSX_ROWS })}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="outline"
          icon={IconFileText}
          label={t('csv')}
          isBusy={pendingFormat === 'csv'}
          isDisabled={isUnavailable}
          onPress={() => start('csv')}
        />
        <Button
          variant={children ? 'outline' : 'solid'}
          icon={IconFileSpreadsheet}
          label={t('xlsx')}
          isBusy={pendingFormat === 'xlsx'}
          isDisabled={isUnavailable || exceedsWorksheet}
          onPress={() => start('xlsx')}
        />
      </ButtonRow>
      {children}
    </>
  );
}
