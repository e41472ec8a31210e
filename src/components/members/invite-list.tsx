import { formatInviteCode, getUseLimit, type Invite, isInviteOpen } from '@core/workspaces/invites';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useGroupNames } from '@/hooks/use-groups';
import { useNow } from '@/hooks/use-now';

export function InviteList({ invites, onSelect }: { invites: Invite[]; onSelect: (code: string) => void }) {
  const { t } = useTranslation(['teams', 'common']);
  const listGroupNames = useGroupNames();
  const nowMs = useNow();
  const openInvites = invites
    .filter((invite) => isInviteOpen(invite, nowMs))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  const isEmpty = openInvites.length === 0;

  function describeUses(invite: Invite): string {
    const limit = getUseLimit(invite);
    if (limit === null) return t('invites.teamUses', { count: invite.usedCount });
    return limit === 1
      ? t('invites.recipients.person')
      : t('invites.limitedUses', { used: invite.usedCount, limit });
  }

  return (
    <Card icon={IconTicket} title={t('invites.title')} isPadded={isEmpty}>
      {isEmpty ? (
        <Text tone="muted">{t('invites.empty')}</Text>
      ) : (
        <ListRows>
          {openInvites.map((invite) => (
            <ListRow
              key={invite.code}
              title={formatInviteCode(invite.code)}
              subtitle={[describeUses(invite), listGroupNames(invite.groupIds)].filter(Boolean).join(' · ')}
              trailing={<Badge label={t(`common:role.${invite.role}`)} />}
              hasChevron
              onPress={() => onSelect(invite.code)}
            />
          ))}
        </ListRows>
      )}
    </Card>
  );
}
