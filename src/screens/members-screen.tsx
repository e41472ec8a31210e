import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { useTranslation } from 'react-i18next';

import { GroupsCard } from '@/components/groups/groups-card';
import { CreateInviteSheet } from '@/components/members/create-invite-sheet';
import { InviteList } from '@/components/members/invite-list';
import { InviteSheet } from '@/components/members/invite-sheet';
import { MemberList } from '@/components/members/member-list';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useInvites, useMembers } from '@/hooks/use-team';

export function MembersScreen() {
  const { t } = useTranslation('teams');
  const membersRead = useMembers();
  const { data: invites } = useInvites();
  const isOffline = useIsOffline();
  const creationSheet = useSheetState<void>();
  const codeSheet = useSheetState<string>();
  const selectedInvite = invites?.find(({ code }) => code === codeSheet.subject);

  function showInvite(code: string) {
    creationSheet.control.onClose();
    codeSheet.open(code);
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
          onPress={() => creationSheet.open()}
        />
      }
    >
      <ReadBoundary read={membersRead} skeleton={<Skeleton height={220} />}>
        {(members) => (
          <>
            <OfflineNotice />
            <MemberList members={members} />
            <GroupsCard members={members} />
            {invites && <InviteList invites={invites} onSelect={showInvite} />}
          </>
        )}
      </ReadBoundary>
      <CreateInviteSheet key={creationSheet.key} {...creationSheet.control} onCreated={showInvite} />
      {selectedInvite && <InviteSheet invite={selectedInvite} {...codeSheet.control} />}
    </Screen>
  );
}
