import { formatInviteCode, type Invite, isInviteOpen } from '@core/workspaces/invites';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';

export function InviteList({ invites, onSelect }: { invites: Invite[]; onSelect: (code: string) => void }) {
  const { t } = useTranslation(['teams', 'common']);
  const nowMs = useNow();
  const openInvites = invites
    .filter((invite) => isInviteOpen(invite, nowMs))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  const isEmpty = openInvites.length === 0;

  return (
    <Card icon={IconTicket} title={t('invites.title')} isPadded={isEmpty}>
      {isEmpty ? (
        <Text tone="muted">{t('invites.empty')}</Text>
      ) : (
        <ListRows>
          {openInvites.map(({ code, role, usedCount }) => (
            <ListRow
              key={code}
              title={formatInviteCode(code)}
              subtitle={t('invites.useCount', { count: usedCount })}
              trailing={<Badge label={t(`common:role.${role}`)} />}
              hasChevron
              onPress={() => onSelect(code)}
            />
          ))}
        </ListRows>
      )}
    </Card>
  );
}
