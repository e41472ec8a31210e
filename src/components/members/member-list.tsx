import type { Member } from '@core/workspaces/workspaces';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { InitialDisc } from '@/components/workspaces/initial-disc';
import { useWorkspace } from '@/contexts/workspace-context';
import { useGroupNames } from '@/hooks/use-groups';
import { useMemberEmails } from '@/hooks/use-member-emails';
import { searchMembers } from '@/utils/search';

import { MemberSheet } from './member-sheet';

const PAGE_SIZE = 20;
const MAX_MEMBERS_WITHOUT_SEARCH = 5;

export function MemberList({ members }: { members: Member[] }) {
  const { t } = useTranslation(['teams', 'common']);
  const emailsRead = useMemberEmails(members);
  const emails = emailsRead.data?.emails ?? {};
  const listGroupNames = useGroupNames();
  const { userId } = useWorkspace();
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // The member outlives `isOpen`, so that the sheet keeps its content while it slides out.
  const [sheet, setSheet] = useState<{ member: Member; isOpen: boolean } | null>(null);

  const adminCount = members.filter(({ role }) => role === 'admin').length;
  const matches = searchMembers(members, search, emails);

  return (
    <>
      {(members.length > MAX_MEMBERS_WITHOUT_SEARCH || search !== '') && (
        <SearchField placeholder={t('members.search')} value={search} onChangeText={setSearch} />
      )}
      <Card icon={IconUsers} title={t('members.count', { count: members.length })} isPadded={false}>
        <ListRows>
          {emailsRead.error && (
            <ListRow
              title={t('members.emailsFailed')}
              action={
                <Button label={t('common:retry')} variant="link" size="small" onPress={emailsRead.retry} />
              }
            />
          )}
          {matches.slice(0, shownCount).map((member) => (
            <ListRow
              key={member.userId}
              leading={<InitialDisc name={member.displayName} />}
              title={
                member.userId === userId
                  ? t('members.ownName', { name: member.displayName })
                  : member.displayName
              }
              subtitle={[emails[member.userId], listGroupNames(member.groupIds)].filter(Boolean).join('\n')}
              trailing={
                <Badge
                  label={t(`common:role.${member.role}`)}
                  tone={member.role === 'admin' ? 'brand' : 'neutral'}
                />
              }
              hasChevron
              onPress={() => setSheet({ member, isOpen: true })}
            />
          ))}
          {matches.length === 0 && <ListRow title={t('common:noMatches')} />}
          {matches.length > shownCount && (
            <ListRow title={t('members.showMore')} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
          )}
        </ListRows>
      </Card>
      {sheet && (
        <MemberSheet
          {...sheet}
          email={emails[sheet.member.userId]}
          isOnlyAdmin={sheet.member.role === 'admin' && adminCount === 1}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
