import { type Role, ROLES } from '@core/workspaces/permissions';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useTranslation } from 'react-i18next';

import { ListRow, ListRows } from '@/components/ui/list-row';

const ROLE_ICONS = { viewer: IconEye, analyst: IconChartBar, admin: IconShieldCheck };

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
  isDisabled?: boolean;
}

export function RoleOptions({ value, onChange, isDisabled }: RoleOptionsProps) {
  const { t } = useTranslation(['teams', 'common']);
  return (
    <ListRows isFullBleed>
      {ROLES.map((role) => (
        <ListRow
          key={role}
          icon={ROLE_ICONS[role]}
          title={t(`common:role.${role}`)}
          subtitle={t(`roles.${role}`)}
          isSelected={role === value}
          isDisabled={isDisabled}
          onPress={() => onChange(role)}
        />
      ))}
    </ListRows>
  );
}
