import IconAt from '@tabler/icons-react-native/IconAt';
import IconSitemap from '@tabler/icons-react-native/IconSitemap';
import { useTranslation } from 'react-i18next';

import { EVERYONE, type MemberGroup } from '@core/access/groups';
import { OWN_EMAIL, type RowRule } from '@core/access/row-rules';
import type { Dataset } from '@core/datasets/datasets';

import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';

import { GroupPerValueSheet } from './group-per-value-sheet';
import { createValueFilter, listTextFieldNames } from './rule-drafts';

interface ShortcutsCardProps {
  dataset: Dataset;
  groups: readonly MemberGroup[];
  onAdd: (rules: RowRule[]) => void;
}

/** The two commonest sets of rules. */
export function ShortcutsCard({ dataset, groups, onAdd }: ShortcutsCardProps) {
  const { t } = useTranslation('access');
  const isOffline = useIsOffline();
  const perValueSheet = useSheetState<void>();
  const emailSheet = useSheetState<void>();
  return (
    <Card isPadded={false}>
      <ListRows>
        <ListRow
          icon={IconSitemap}
          title={t('shortcuts.perValue')}
          subtitle={t('shortcuts.perValueHint')}
          hasChevron
          isDisabled={isOffline}
          onPress={() => perValueSheet.open()}
        />
        <ListRow
          icon={IconAt}
          title={t('shortcuts.ownRows')}
          subtitle={t('shortcuts.ownRowsHint')}
          hasChevron
          isDisabled={isOffline || listTextFieldNames(dataset).length === 0}
          onPress={() => emailSheet.open()}
        />
      </ListRows>
      <GroupPerValueSheet
        key={perValueSheet.key}
        {...perValueSheet.control}
        datasetId={dataset.id}
        groups={groups}
        onAdd={onAdd}
      />
      <OptionSheet
        {...emailSheet.control}
        title={t('rules.emailField')}
        options={listTextFieldNames(dataset).map((name) => ({ value: name, label: name }))}
        value={null}
        onChange={(field) => onAdd([{ groupId: EVERYONE, filters: [createValueFilter(field, OWN_EMAIL)] }])}
      />
    </Card>
  );
}
