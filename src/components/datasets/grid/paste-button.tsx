import IconClipboard from '@tabler/icons-react-native/IconClipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useIsOffline } from '@/hooks/use-is-offline';

import { usePastedCells } from '../import/use-pasted-cells';
import type { RowGridState } from './use-row-grid';

export function PasteButton({ grid, isDisabled }: { grid: RowGridState; isDisabled: boolean }) {
  const { t } = useTranslation('datasets');
  const isOffline = useIsOffline();
  const { pasteCells, isReading, questionSheet } = usePastedCells(grid.fields, grid.addPastedRows);
  return (
    <>
      <Button label={t('grid.paste')} icon={IconClipboard} variant="outline" size="small" isBusy={isReading} isDisabled={isDisabled || isOffline} onPress={pasteCells} />
      {questionSheet}
    </>
  );
}
