import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconUsersGroup from '@tabler/icons-react-native/IconUsersGroup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberGroup } from '@core/access/groups';

import { ChipGroup } from '@/components/filters/chip-group';
import { Chip } from '@/components/ui/chip';
import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import { SearchField } from '@/components/ui/search-field';
import { filterBySearch } from '@/utils/search';

const MAX_OFFERED_GROUPS = 16;

interface GroupChipsProps extends FormFieldProps {
  groups: readonly MemberGroup[];
  value: readonly string[];
  /** Receives only ids of `groups`. */
  onChange: (groupIds: string[]) => void;
}

/** A choice of any number of groups. Draws nothing if there are none. */
export function GroupChips({ groups, value, onChange, ...fieldProps }: GroupChipsProps) {
  const { t } = useTranslation('access');
  const [searchText, setSearchText] = useState('');
  if (groups.length === 0) return null;

  const offeredGroups = filterBySearch(groups, searchText, ({ name }) => name).slice(0, MAX_OFFERED_GROUPS);
  const shownGroups = groups.filter((group) => value.includes(group.id) || offeredGroups.includes(group));
  const toggleGroup = (toggledId: string) =>
    onChange(groups.map(({ id }) => id).filter((id) => value.includes(id) !== (id === toggledId)));

  return (
    <FormField {...fieldProps}>
      {groups.length > MAX_OFFERED_GROUPS && (
        <SearchField
          placeholder={t('groups.search', { total: groups.length })}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipGroup>
        {shownGroups.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={value.includes(id) ? IconCheck : IconUsersGroup}
            isSelected={value.includes(id)}
            onPress={() => toggleGroup(id)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
