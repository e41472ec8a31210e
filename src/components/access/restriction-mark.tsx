import IconEye from '@tabler/icons-react-native/IconEye';
import IconLock from '@tabler/icons-react-native/IconLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRestrictions } from '@/contexts/restrictions-context';

import { useRuleWording } from './use-rule-wording';

/** "East only". Null if row rules hide nothing of `datasetIds`. */
export function useRestrictionLabel(datasetIds: readonly string[]): string | null {
  const { t } = useTranslation('captions');
  const { describeMark } = useRuleWording();
  const restrictionsById = useRestrictions();
  const [firstMark = null, ...otherMarks] = new Set(
    datasetIds.map((id) => describeMark(restrictionsById.get(id))),
  );
  return otherMarks.length > 0 ? t('restriction.partial') : firstMark;
}

/** A chip such as "East only", if row rules hide anything of `datasetIds`. It opens an explanation. */
export function RestrictionMark({ datasetIds }: { datasetIds: readonly string[] }) {
  const { t } = useTranslation('access');
  const { describeRule } = useRuleWording();
  const restrictionsById = useRestrictions();
  const [isOpen, setIsOpen] = useState(false);
  const restrictions = datasetIds.map((id) => restrictionsById.get(id));
  const label = useRestrictionLabel(datasetIds);
  if (!label) return null;

  const rules = [
    ...new Set(restrictions.flatMap((restriction) => restriction?.filterLists?.map(describeRule) ?? [])),
  ];
  return (
    <>
      <Chip icon={IconLock} label={label} isFilled onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} icon={IconLock} title={t('mark.title')}>
        <Text>{t('mark.explanation')}</Text>
        {rules.length > 0 && (
          <ListRows isFullBleed>
            {rules.map((rule) => (
              <ListRow key={rule} icon={IconEye} title={rule} />
            ))}
          </ListRows>
        )}
        <Text variant="small" tone="muted">
          {t('mark.help')}
        </Text>
      </Sheet>
    </>
  );
}
