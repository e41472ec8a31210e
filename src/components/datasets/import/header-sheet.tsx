import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { READ_OPTION_CHOICES, type TableLayout } from '@core/datasets/file-reading';

import type { TableLocation } from './import-choices';

interface HeaderSheetProps extends SheetControl {
  layout: TableLayout;
  onApply: (location: TableLocation) => void;
}

/** Lets the user say in which row the table starts, and how many rows its header has. */
export function HeaderSheet({ layout, onApply, ...control }: HeaderSheetProps) {
  const { t } = useTranslation('imports');
  const [header, setHeader] = useState(layout.header);
  const [headerRow, setHeaderRow] = useState(layout.headerRow);

  function applyLocation() {
    control.onClose();
    onApply({ headerRow, header });
  }

  return (
    <Sheet
      {...control}
      title={t('header.title')}
      footer={<Button label={t('apply')} onPress={applyLocation} />}
    >
      <SegmentedField
        label={t('header.kindLabel')}
        options={READ_OPTION_CHOICES.header.map((value) => ({ value, label: t(`header.kind.${value}`) }))}
        value={header}
        onChange={setHeader}
      />
      <Text variant="small" tone="muted">
        {t(`header.hint.${header}`)}
      </Text>
      <ListRows isFullBleed>
        {layout.leadingRows.map(({ row, text }) => (
          <ListRow
            key={row}
            title={text}
            subtitle={t('row', { row })}
            isSelected={row === headerRow}
            onPress={() => setHeaderRow(row)}
          />
        ))}
      </ListRows>
    </Sheet>
  );
}
