import type { Icon } from '@tabler/icons-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryRequest } from '@core/api/queries';

import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { ExportButtons } from './export-buttons';

interface RowExportButtonProps {
  icon: Icon;
  label: string;
  fileTitle: string;
  request: QueryRequest<'rows'>;
  rowCount: number;
}

/** Opens a sheet that shares every row of `request`. */
export function RowExportButton({ icon, label, fileTitle, request, rowCount }: RowExportButtonProps) {
  const { t } = useTranslation('sharing');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} isDisabled={rowCount === 0} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        icon={icon}
        title={label}
        footer={<ExportButtons title={fileTitle} source={{ kind: 'rows', request, rowCount }} />}
      >
        <Text>{t('allRows', { count: rowCount })}</Text>
      </Sheet>
    </>
  );
}
