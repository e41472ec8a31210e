import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { MAX_GROUPS } from '@core/common/limits';
import type { ValueGroup } from '@core/datasets/value-groups';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useSheetState } from '@/hooks/use-sheet-state';
import { iconSize } from '@/theme/tokens';
import { truncateText } from '@core/common/truncate-text';

import { setValueGroup } from './value-group-edits';
import { ValueGroupSheet } from './value-group-sheet';

const MAX_NAMED_VALUES = 4;
const MAX_VALUE_LENGTH = 30;

interface ValueGroupListProps {
  datasetId: string;
  fieldName: string;
  groups: ValueGroup[];
  onChange: (groups: ValueGroup[]) => void;
}

export function ValueGroupList({ groups, onChange, ...source }: ValueGroupListProps) {
  const { t } = useTranslation(['formulas', 'common']);
  const sheet = useSheetState<{ index: number; group?: ValueGroup; otherGroups: ValueGroup[] }>();
  const { subject } = sheet;

  function openGroup(index: number) {
    const group = groups[index];
    sheet.open({ index, group, otherGroups: groups.filter((other) => other !== group) });
  }

  function renderGroup(group: ValueGroup, index: number) {
    const { name, values } = group;
    const labels = values.slice(0, MAX_NAMED_VALUES).map((value) => truncateText(value, MAX_VALUE_LENGTH));
    const remainder = values.length > labels.length ? ` +${values.length - labels.length}` : '';
    return (
      <ListRow
        key={name}
        title={name}
        subtitle={labels.join(', ') + remainder}
        onPress={() => openGroup(index)}
        iconActions={
          <IconButton
            icon={IconTrash}
            size={iconSize.list}
            label={t('common:removeItem', { label: name })}
            onPress={() => onChange(groups.filter((other) => other !== group))}
          />
        }
      />
    );
  }

  return (
    <>
      <Text variant="label">{t('groups.title')}</Text>
      {groups.length > 0 ? (
        <ListRows isFullBleed>{groups.map(renderGroup)}</ListRows>
      ) : (
        <Text variant="small" tone="muted">
          {t('groups.none')}
        </Text>
      )}
      {groups.length < MAX_GROUPS && (
        <Button
          variant="outline"
          icon={IconPlus}
          label={t('groups.add')}
          onPress={() => openGroup(groups.length)}
        />
      )}
      {subject && (
        <ValueGroupSheet
          key={sheet.key}
          {...sheet.control}
          {...source}
          group={subject.group}
          otherGroups={subject.otherGroups}
          onApply={(group) => onChange(setValueGroup(groups, subject.index, group))}
        />
      )}
    </>
  );
}
