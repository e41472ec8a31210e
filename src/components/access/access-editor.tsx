import { useNavigation } from '@react-navigation/native';
import IconUsersGroup from '@tabler/icons-react-native/IconUsersGroup';
import { isEqual } from 'ohash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVERYONE, type MemberGroup } from '@core/access/groups';
import type { RowRule } from '@core/access/row-rules';
import type { Dataset } from '@core/datasets/datasets';
import { hasPermission } from '@core/workspaces/permissions';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SegmentedField } from '@/components/ui/segmented-control';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { setDatasetAccess } from '@/services/groups';

import { ReadersCard } from './readers-card';
import { appendRules, isRuleBroken, readRules } from './rule-drafts';
import { RulesCard } from './rules-card';
import { ShortcutsCard } from './shortcuts-card';
import { TargetNotices } from './target-notices';
import { useDatasetMembers } from './use-dataset-members';

interface AccessDraft {
  isLimited: boolean;
  /** Kept while `isLimited` is false, so that switching back loses nothing. */
  rules: RowRule[];
}

export function AccessEditor({ dataset, groups }: { dataset: Dataset; groups: readonly MemberGroup[] }) {
  const { t } = useTranslation(['access', 'common']);
  const navigation = useNavigation();
  const isAdmin = hasPermission(useWorkspace().role, 'administer');
  const isOffline = useIsOffline();
  const membersRead = useDatasetMembers(dataset.id);
  const groupOptions = [
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
    { value: EVERYONE, label: t('everyone') },
  ];

  const storedRules = dataset.rowRules && readRules(dataset, groups);
  const [draft, setDraft] = useState<AccessDraft>();
  const { isLimited, rules } = draft ?? { isLimited: storedRules !== null, rules: storedRules ?? [] };
  const nextRules = isLimited ? rules : null;
  const isDirty = draft !== undefined && !isEqual(nextRules, storedRules);
  const hasBrokenRule = isLimited && rules.some((rule) => isRuleBroken(rule, dataset));
  const { discardDialog } = useDiscardGuard(isDirty);
  const save = useWrite(() => setDatasetAccess(dataset.id, nextRules), {
    onSuccess: () => {
      setDraft(undefined);
      showToast(t('dataset.saved'));
    },
  });

  const footer = (
    <>
      <OfflineNotice />
      <Button
        label={t('common:save')}
        isDisabled={isOffline || !isDirty || hasBrokenRule}
        isBusy={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
  return (
    <Screen title={t('dataset.title')} width="form" footer={footer}>
      <Card>
        <SegmentedField
          label={t('dataset.question', { name: dataset.name })}
          hint={t(isLimited ? 'dataset.limitedHint' : 'dataset.openHint')}
          options={[
            { value: false, label: t('everyone') },
            { value: true, label: t('theseGroups') },
          ]}
          value={isLimited}
          onChange={(value) => setDraft({ isLimited: value, rules })}
        />
      </Card>
      {hasBrokenRule && <Notice tone="warning" message={t('rules.brokenNotice')} />}
      {isLimited && (
        <RulesCard
          dataset={dataset}
          rules={rules}
          groupOptions={groupOptions}
          members={membersRead.data}
          onChange={(changedRules) => setDraft({ isLimited, rules: changedRules })}
        />
      )}
      <ShortcutsCard
        dataset={dataset}
        groups={groups}
        onAdd={(addedRules) => setDraft({ isLimited: true, rules: appendRules(rules, addedRules) })}
      />
      {nextRules?.some(({ filters }) => filters.length > 0) && (
        <TargetNotices dataset={dataset} rules={nextRules} />
      )}
      <ReadersCard
        dataset={dataset}
        rules={nextRules}
        groupOptions={groupOptions}
        membersRead={membersRead}
        isDirty={isDirty}
      />
      {isAdmin && isLimited && (
        <Button
          label={t('dataset.manageGroups')}
          icon={IconUsersGroup}
          variant="outline"
          onPress={() => navigation.navigate('Members')}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
