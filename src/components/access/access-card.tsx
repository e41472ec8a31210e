import { useNavigation } from '@react-navigation/native';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconLockOpen from '@tabler/icons-react-native/IconLockOpen';
import { useTranslation } from 'react-i18next';

import type { Dataset } from '@core/datasets/datasets';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useRestrictions } from '@/contexts/restrictions-context';

import { useRuleWording } from './use-rule-wording';

/** Leads a dataset's owner and admins to its rules, and tells a restricted analyst theirs. */
export function AccessCard({ dataset, isEditable }: { dataset: Dataset; isEditable: boolean }) {
  const { t } = useTranslation('access');
  const navigation = useNavigation();
  const mark = useRuleWording().describeMark(useRestrictions().get(dataset.id));
  const mode = dataset.rowRules ? 'limited' : 'open';

  if (isEditable) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon={dataset.rowRules ? IconLock : IconLockOpen}
          title={t(`card.${mode}`)}
          subtitle={t(`card.${mode}Hint`)}
          hasChevron
          onPress={() => navigation.navigate('DatasetAccess', { datasetId: dataset.id })}
        />
      </Card>
    );
  }
  return mark === null ? null : (
    <Card isPadded={false}>
      <ListRow icon={IconLock} title={mark} subtitle={t('mark.explanation')} />
    </Card>
  );
}
