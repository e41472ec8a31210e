import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRows } from '@/components/ui/list-row';

interface ExpandableRowsProps {
  collapsedCount: number;
  children: ReactElement[];
}

export function ExpandableRows({ collapsedCount, children: rows }: ExpandableRowsProps) {
  const { t } = useTranslation('datasets');
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = rows.length - collapsedCount;
  // The button would take as much room as a single hidden row.
  if (hiddenCount <= 1) return <ListRows>{rows}</ListRows>;
  return (
    <ListRows>
      {isExpanded ? rows : rows.slice(0, collapsedCount)}
      <Button
        label={isExpanded ? t('showFewer') : t('showMore', { hiddenCount })}
        variant="link"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </ListRows>
  );
}
