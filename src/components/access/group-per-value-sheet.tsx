import IconSitemap from '@tabler/icons-react-native/IconSitemap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_NAME_LENGTH, type MemberGroup } from '@core/access/groups';
import type { RowRule } from '@core/access/row-rules';
import { VALUES_PER_PAGE } from '@core/api/facets';
import { findField } from '@core/datasets/fields';
import { hasPermission } from '@core/workspaces/permissions';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasetQueries } from '@/hooks/use-dataset-query';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { saveGroup } from '@/services/groups';
import { compareNames } from '@/utils/compare-names';
import { truncateText } from '@core/common/truncate-text';

import { createValueFilter } from './rule-drafts';

interface GroupPerValueSheetProps extends SheetControl {
  datasetId: string;
  groups: readonly MemberGroup[];
  onAdd: (rules: RowRule[]) => void;
}

/** Gives each value of a field to the group of that name, which it creates if an admin asks. */
export function GroupPerValueSheet({ datasetId, groups, onAdd, isOpen, onClose }: GroupPerValueSheetProps) {
  const { t } = useTranslation(['access', 'common']);
  const { workspaceId, role } = useWorkspace();
  const canCreateGroups = hasPermission(role, 'administer');
  const profileRead = useDatasetProfile(isOpen ? datasetId : null);
  const fieldNames = (profileRead.data?.fields ?? [])
    .filter(
      ({ type, distinctCount }) => type === 'text' && distinctCount > 1 && distinctCount < VALUES_PER_PAGE,
    )
    .map(({ name }) => name);
  const [chosenField, setChosenField] = useState<string>();
  const field = chosenField ?? fieldNames[0];
  const [valuesRead] = useDatasetQueries<'values'>(
    field ? [{ request: { kind: 'values', source: { datasetId }, field }, datasetIds: [datasetId] }] : [],
  );

  const entries = (valuesRead?.data?.values ?? [])
    .flatMap(({ value, count }) => {
      if (typeof value !== 'string') return [];
      const name = truncateText(value.trim(), MAX_GROUP_NAME_LENGTH);
      return name ? { value, name, rowCount: count, group: findField(groups, name) } : [];
    })
    .sort((first, second) => compareNames(first.name, second.name));
  const usableEntries = entries.filter(({ group }) => group !== undefined || canCreateGroups);

  async function createRules(fieldName: string): Promise<RowRule[]> {
    const rules: RowRule[] = [];
    for (const { value, name, group } of usableEntries) {
      const groupId = group?.id ?? (await saveGroup({ workspaceId, name, userIds: [] })).groupId;
      rules.push({ groupId, filters: [createValueFilter(fieldName, value)] });
    }
    return rules;
  }

  const creation = useWrite(createRules, {
    onSuccess: (rules) => {
      onAdd(rules);
      onClose();
    },
  });

  function renderEntry({ value, name, rowCount, group }: (typeof entries)[number]) {
    const badge = canCreateGroups ? (
      <Badge label={t('groups.new')} tone="brand" />
    ) : (
      <Badge label={t('perValue.noGroup')} tone="warning" />
    );
    return (
      <ListRow
        key={value}
        title={name}
        subtitle={t('common:rowCount', { count: rowCount })}
        trailing={group ? <Badge label={t('perValue.existingGroup')} /> : badge}
      />
    );
  }

  function renderChoice() {
    if (!valuesRead) return <Notice message={t('perValue.noField', { limit: VALUES_PER_PAGE - 1 })} />;
    return (
      <>
        <ChipRow role="radiogroup" label={t('perValue.field')}>
          {fieldNames.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isSelected={name === field}
              onPress={() => setChosenField(name)}
            />
          ))}
        </ChipRow>
        {usableEntries.length < entries.length && <Notice message={t('perValue.needsAdmin')} />}
        <ReadBoundary read={valuesRead} isCompact>
          {() => <ListRows isFullBleed>{entries.map(renderEntry)}</ListRows>}
        </ReadBoundary>
      </>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="tall"
      icon={IconSitemap}
      title={field ? t('perValue.title', { field }) : t('shortcuts.perValue')}
      footer={
        <Button
          label={t('perValue.add', { count: usableEntries.length })}
          isDisabled={usableEntries.length === 0}
          isBusy={creation.isPending}
          onPress={() => field && creation.mutate(field)}
        />
      }
    >
      <ReadBoundary read={profileRead} isCompact>
        {renderChoice}
      </ReadBoundary>
    </Sheet>
  );
}
