import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';

import { countGroupMembers } from '@core/access/groups';
import type { RowRule } from '@core/access/row-rules';
import type { MemberSummary } from '@core/api/access';
import type { Dataset } from '@core/datasets/datasets';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import type { Option } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { useSheetState } from '@/hooks/use-sheet-state';

import { isRuleBroken } from './rule-drafts';
import { RuleSheet } from './rule-sheet';
import { useRuleWording } from './use-rule-wording';

interface RulesCardProps {
  dataset: Dataset;
  rules: readonly RowRule[];
  groupOptions: readonly Option<string>[];
  /** Undefined while they load. */
  members: readonly MemberSummary[] | undefined;
  onChange: (rules: RowRule[]) => void;
}

export function RulesCard({ dataset, rules, groupOptions, members, onChange }: RulesCardProps) {
  const { t } = useTranslation(['access', 'teams']);
  const { describeRule } = useRuleWording();
  const sheet = useSheetState<number>();
  const editedIndex = sheet.subject ?? rules.length;

  function replaceEditedRule(rule: RowRule | null) {
    onChange([...rules.slice(0, editedIndex), ...(rule ? [rule] : []), ...rules.slice(editedIndex + 1)]);
  }

  function renderRule(rule: RowRule, index: number) {
    const isBroken = isRuleBroken(rule, dataset);
    return (
      <ListRow
        key={index}
        title={groupOptions.find(({ value }) => value === rule.groupId)?.label ?? t('rules.group')}
        subtitle={describeRule(rule.filters)}
        value={
          members && !isBroken
            ? t('teams:members.count', { count: countGroupMembers(members, rule.groupId) })
            : undefined
        }
        trailing={isBroken && <Badge label={t('rules.broken')} tone="warning" />}
        hasChevron
        onPress={() => sheet.open(index)}
      />
    );
  }

  return (
    <Card
      title={t('rules.title')}
      isPadded={rules.length === 0}
      headerAction={
        <IconButton icon={IconPlus} label={t('rules.add')} onPress={() => sheet.open(rules.length)} />
      }
    >
      {rules.length === 0 ? (
        <Text tone="muted">{t('rules.empty')}</Text>
      ) : (
        <ListRows>{rules.map(renderRule)}</ListRows>
      )}
      <RuleSheet
        key={sheet.key}
        {...sheet.control}
        dataset={dataset}
        groupOptions={groupOptions}
        rule={rules[editedIndex]}
        onApply={replaceEditedRule}
      />
    </Card>
  );
}
