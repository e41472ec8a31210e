import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateInviteSheet } from '@/components/members/create-invite-sheet';
import { InviteList } from '@/components/members/invite-list';
import { InviteSheet } from '@/components/members/invite-sheet';
import { MemberList } from '@/components/members/member-list';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useInvites, useMembers } from '@/hooks/use-team';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';

export function MembersScreen() {
  const { t } = useTranslation('teams');
  const membersRead = useMembers();
  const { data: invites } = useInvites();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'create' | 'invite' | null>(null);
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const selectedInvite = invites?.find(({ code }) => code === selectedCode);
  const closeSheet = () => setOpenSheet(null);

  function showInvite(code: string) {
    setSelectedCode(code);
    setOpenSheet('invite');
  }

  return (
    <Screen
      title={t('members.title')}
      width="form"
      footer={
        <Button
          label={t('invites.invite')}
          icon={IconUserPlus}
          isDisabled={isOffline}
          onPress={() => setOpenSheet('create')}
        />
      }
    >
      <ReadBoundary read={membersRead} skeleton={<Skeleton height={220} />}>
        {(members) => (
          <>
            <OfflineNotice />
            <MemberList members={members} />
            {invites && <InviteList invites={invites} onSelect={showInvite} />}
          </>
        )}
      </ReadBoundary>
      <CreateInviteSheet isOpen={openSheet === 'create'} onClose={closeSheet} onCreated={showInvite} />
      {selectedInvite && (
        <InviteSheet invite={selectedInvite} isOpen={openSheet === 'invite'} onClose={closeSheet} />
      )}
    </Screen>
  );
}
