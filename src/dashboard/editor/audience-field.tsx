import { useTranslation } from 'react-i18next';

import { EVERYONE, type MemberGroup } from '@core/access/groups';

import { GroupChips } from '@/components/groups/group-chips';
import { SegmentedField } from '@/components/ui/segmented-control';

interface AudienceFieldProps {
  groups: readonly MemberGroup[];
  value: readonly string[];
  onChange: (audience: string[]) => void;
}

/** Asks nothing in a workspace without groups. */
export function AudienceField({ groups, value, onChange }: AudienceFieldProps) {
  const { t } = useTranslation('access');
  const isForEveryone = value.includes(EVERYONE);
  if (isForEveryone && groups.length === 0) return null;
  return (
    <>
      <SegmentedField
        label={t('audience.question')}
        options={[
          { value: true, label: t('everyone') },
          { value: false, label: t('theseGroups') },
        ]}
        value={isForEveryone}
        onChange={(isChosen) => isChosen !== isForEveryone && onChange(isChosen ? [EVERYONE] : [])}
      />
      {!isForEveryone && (
        <GroupChips
          label={t('groups.title')}
          isLabelHidden
          hint={t('audience.hint')}
          groups={groups}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
