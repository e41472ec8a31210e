import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ImportPreview } from '@core/api/uploads';
import type { LoadChoice } from '@core/datasets/loads';

import { getOutcomeCounts } from '../loads/load-choices';

interface ImportButtonProps {
  preview: ImportPreview;
  /** Null while the person has yet to choose. */
  choice: LoadChoice | null;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Names what the import will do, and is disabled if that is nothing. */
export function ImportButton({
  preview: { layout, load, rowCount },
  choice,
  isDisabled,
  ...buttonProps
}: ImportButtonProps) {
  const { t } = useTranslation(['imports', 'loads']);
  const counts = load && choice ? getOutcomeCounts(load, choice) : undefined;
  const count = counts ? counts.addedRowCount + counts.changedRowCount : rowCount;
  const changesNothing = count === 0 && counts?.removedRowCount === 0;

  function getLabel(): string {
    if (!layout) return t('submit.unread');
    if (changesNothing) return t('loads:review.nothingNew');
    if (choice === 'replace' || choice === 'replace-dates') return t('submit.replace', { count: rowCount });
    return t('submit.append', { count });
  }

  return (
    <Button
      {...buttonProps}
      label={getLabel()}
      isDisabled={isDisabled || changesNothing || Boolean(load && !counts)}
    />
  );
}
