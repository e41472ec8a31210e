import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUsersGroup from '@tabler/icons-react-native/IconUsersGroup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { groupNameSchema, isInGroup, MAX_GROUP_NAME_LENGTH, type MemberGroup } from '@core/access/groups';
import { findField } from '@core/datasets/fields';
import type { Member } from '@core/workspaces/workspaces';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useMemberEmails } from '@/hooks/use-member-emails';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { deleteGroup, saveGroup } from '@/services/groups';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import { searchMembers } from '@/utils/search';

interface GroupSheetProps extends SheetControl {
  /** Undefined creates a group. */
  group: MemberGroup | undefined;
  otherGroups: readonly MemberGroup[];
  members: readonly Member[];
}

export function GroupSheet({ group, otherGroups, members, isOpen, onClose }: GroupSheetProps) {
  const { t } = useTranslation(['access', 'teams', 'common']);
  const styles = useStyles();
  const { workspaceId } = useWorkspace();
  const isOffline = useIsOffline();
  const emails = useMemberEmails(members).data?.emails ?? {};
  const [searchText, setSearchText] = useState('');
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);
  // Only the changes are kept, so that a save neither drops who joins meanwhile nor restores who is removed.
  const [changes, setChanges] = useState<Record<string, boolean>>({});
  const schema = z.object({
    name: groupNameSchema.refine((name) => name === group?.name || !findField(otherGroups, name)),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: group?.name ?? '' } });

  const isStoredMember = (member: Member) => group !== undefined && isInGroup(member, group.id);
  const isChecked = (member: Member) => changes[member.userId] ?? isStoredMember(member);
  const userIds = members.filter(isChecked).map(({ userId }) => userId);
  const isDirty =
    form.formState.isDirty || members.some((member) => isChecked(member) !== isStoredMember(member));

  function finishWith(message: string) {
    onClose();
    showToast(message);
  }

  const save = useWrite((name: string) => saveGroup({ workspaceId, groupId: group?.id, name, userIds }), {
    onSuccess: () => finishWith(t('groups.saved')),
  });
  const deletion = useWrite((groupId: string) => deleteGroup({ workspaceId, groupId }), {
    onSuccess: () => finishWith(t('groups.deleted')),
  });

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => setDialog('discard') : onClose}
        isScrollable={false}
        icon={IconUsersGroup}
        title={group?.name ?? t('groups.new')}
        subtitle={t('teams:members.count', { count: userIds.length })}
        headerAction={
          group && (
            <IconButton
              icon={IconTrash}
              label={t('groups.delete')}
              isDisabled={isOffline}
              onPress={() => setDialog('delete')}
            />
          )
        }
        footer={
          <Button
            label={t('common:save')}
            isDisabled={isOffline || !isDirty}
            isBusy={save.isPending}
            onPress={() => void form.handleSubmit(({ name }) => save.mutate(name))()}
          />
        }
      >
        <View style={styles.fields}>
          <OfflineNotice />
          <FormTextField
            control={form.control}
            name="name"
            label={t('groups.name')}
            maxLength={MAX_GROUP_NAME_LENGTH}
            invalidMessage={t('groups.nameInvalid')}
          />
          <SearchField
            placeholder={t('teams:members.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <FlashList
          data={searchMembers(members, searchText, emails)}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item: member }) => (
            <Checkbox
              label={member.displayName}
              description={emails[member.userId]}
              isChecked={isChecked(member)}
              onChange={(isMember) => setChanges({ ...changes, [member.userId]: isMember })}
              style={styles.member}
            />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Text tone="muted" align="center" style={styles.member}>
              {t('common:noMatches')}
            </Text>
          }
        />
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && dialog === 'discard'}
        onDiscard={onClose}
        onCancel={() => setDialog(null)}
      />
      {group && (
        <ConfirmDialog
          isOpen={isOpen && dialog === 'delete'}
          title={t('groups.deleteTitle', { name: group.name })}
          message={t('groups.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(group.id)}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { gap: spacing.md, padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.rule },
  member: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
