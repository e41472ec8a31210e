import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Sheet } from '@/components/ui/sheet';
import type { SheetControl } from '@/hooks/use-sheet-state';

interface ColumnsSheetProps extends SheetControl {
  columns: string[];
  /** Every column that is left out, whether the user chose that or not. */
  skippedColumns: string[];
  /** Those that the user chose. */
  skipColumns: string[];
  onApply: (skipColumns: string[]) => void;
}

export function ColumnsSheet({
  columns,
  skippedColumns,
  skipColumns,
  onApply,
  ...control
}: ColumnsSheetProps) {
  const { t } = useTranslation('imports');
  const [untickedNames, setUntickedNames] = useState(skipColumns);
  const isWithoutField = (name: string) => skippedColumns.includes(name) && !skipColumns.includes(name);
  const isTicked = (name: string) => !isWithoutField(name) && !untickedNames.includes(name);

  function applyColumns() {
    control.onClose();
    onApply(untickedNames);
  }

  return (
    <Sheet
      {...control}
      title={t('columns.title')}
      footer={<Button label={t('apply')} isDisabled={!columns.some(isTicked)} onPress={applyColumns} />}
    >
      <View>
        {columns.map((name) => (
          <Checkbox
            key={name}
            label={name}
            description={isWithoutField(name) ? t('columns.noField') : undefined}
            isChecked={isTicked(name)}
            isDisabled={isWithoutField(name)}
            onChange={(isChecked) =>
              setUntickedNames(
                isChecked ? untickedNames.filter((other) => other !== name) : [...untickedNames, name],
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
