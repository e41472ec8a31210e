import IconEye from '@tabler/icons-react-native/IconEye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listOwnRules, type RowRule } from '@core/access/row-rules';
import type { MemberSummary } from '@core/api/access';
import type { Dataset } from '@core/datasets/datasets';
import { canModify } from '@core/workspaces/permissions';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import type { Option } from '@/components/ui/option-sheet';
import { SearchField } from '@/components/ui/search-field';
import { InitialDisc } from '@/components/workspaces/initial-disc';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useViewAs } from '@/hooks/use-view-as';
import type { ReadState } from '@/lib/read-state';
import { spacing } from '@/theme/tokens';
import { searchMembers } from '@/utils/search';

import { isRuleBroken } from './rule-drafts';
import { useRuleWording } from './use-rule-wording';

const PAGE_SIZE = 10;

interface ReadersCardProps {
  dataset: Dataset;
  /** Null for a dataset that is open to everyone. */
  rules: readonly RowRule[] | null;
  groupOptions: readonly Option<string>[];
  membersRead: ReadState<MemberSummary[]>;
  /** `rules` differ from the stored ones, which View as would show. */
  isDirty: boolean;
}

/** Says for each member which rows they see, and why. */
export function ReadersCard({ dataset, rules, groupOptions, membersRead, isDirty }: ReadersCardProps) {
  const { t } = useTranslation(['access', 'teams', 'common']);
  const { userId } = useWorkspace();
  const isOffline = useIsOffline();
  const { describeMark } = useRuleWording();
  const { startViewAs } = useViewAs();
  const [searchText, setSearchText] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  function explainAccess(member: MemberSummary): string {
    if (canModify(member, dataset))
      return t(member.userId === dataset.ownerId ? 'readers.owner' : 'readers.admin');
    if (!rules) return t('readers.open');
    const intactRules = listOwnRules(member, rules).filter((rule) => !isRuleBroken(rule, dataset));
    const ownRules = intactRules.filter(
      ({ filters }) => !filters.some(({ field }) => member.unusableFields?.includes(field)),
    );
    if (ownRules.length === 0) return t(intactRules.length > 0 ? 'readers.unusableRule' : 'readers.noRule');

    const unfilteredRule = ownRules.find(({ filters }) => filters.length === 0);
    const groupIds = (unfilteredRule ? [unfilteredRule] : ownRules).map(({ groupId }) => groupId);
    const filterLists = ownRules.map(({ filters }) => filters);
    return t('readers.throughGroups', {
      rows: unfilteredRule ? t('rules.allRows') : describeMark({ filterLists, hasRestrictedSource: false }),
      groups: groupOptions.flatMap(({ value, label }) => (groupIds.includes(value) ? label : [])).join(', '),
    });
  }

  function renderMembers(members: MemberSummary[]) {
    const matches = searchMembers(members, searchText);
    return (
      <ListRows>
        {members.length > PAGE_SIZE && (
          <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
        )}
        {matches.slice(0, shownCount).map((member) => (
          <ListRow
            key={member.userId}
            leading={<InitialDisc name={member.displayName} />}
            title={member.displayName}
            subtitle={explainAccess(member)}
            iconActions={
              member.userId !== userId && (
                <IconButton
                  icon={IconEye}
                  label={t('viewAs.start', { name: member.displayName })}
                  isDisabled={isDirty || isOffline}
                  onPress={() => startViewAs(member)}
                />
              )
            }
          />
        ))}
        {matches.length === 0 && <ListRow title={t('common:noMatches')} />}
        {matches.length > shownCount && (
          <ListRow title={t('teams:members.showMore')} onPress={() => setShownCount(2 * shownCount)} />
        )}
      </ListRows>
    );
  }

  return (
    <Card
      title={t('readers.title')}
      description={t(isDirty ? 'readers.unsaved' : 'readers.description')}
      isPadded={false}
    >
      <ReadBoundary read={membersRead} isCompact>
        {renderMembers}
      </ReadBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginVertical: spacing.md } });
