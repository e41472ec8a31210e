import IconArrowsDiff from '@tabler/icons-react-native/IconArrowsDiff';
import { useTranslation } from 'react-i18next';

import type { ComparisonChoice } from '@core/queries/comparisons';

import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';

import { useComparisonDescription } from './use-comparison-description';

interface ComparisonControlProps {
  /** Undefined leaves each widget its own comparison. */
  choice: ComparisonChoice | undefined;
  onPress: () => void;
}

export function ComparisonChip({
  choice,
  onPress,
  onRemove,
}: ComparisonControlProps & { onRemove: () => void }) {
  const { t } = useTranslation('period');
  const describeComparison = useComparisonDescription();
  return (
    <Chip
      label={choice ? describeComparison(choice) : t('comparison.chip')}
      icon={choice ? undefined : IconArrowsDiff}
      isSelected={choice !== undefined}
      onPress={onPress}
      onRemove={choice && onRemove}
    />
  );
}

export function ComparisonRow({ choice, onPress }: ComparisonControlProps) {
  const { t } = useTranslation('period');
  const describeComparison = useComparisonDescription();
  return (
    <ListRow
      hasChevron
      icon={IconArrowsDiff}
      title={t('comparison.title')}
      value={choice ? describeComparison(choice) : t('comparison.choices.default')}
      onPress={onPress}
    />
  );
}
