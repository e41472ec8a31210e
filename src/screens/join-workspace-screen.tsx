import { INVITE_CODE_LENGTH, INVITE_VALIDITY_DAYS } from '@core/common/limits';
import { inviteCodeSchema } from '@core/workspaces/invites';
import { zodResolver } from '@hookform/resolvers/zod';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { InviteScanner } from '@/components/workspaces/invite-scanner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSwitchWorkspace } from '@/hooks/use-switch-workspace';
import { useWrite } from '@/hooks/use-write';
import type { ScreenProps } from '@/lib/routes';
import { redeemInvite } from '@/services/account';

const formSchema = z.object({ code: inviteCodeSchema });

export function JoinWorkspaceScreen({ route }: ScreenProps<'JoinWorkspace'>) {
  const { t } = useTranslation(['teams', 'common']);
  const isOffline = useIsOffline();
  const switchWorkspace = useSwitchWorkspace();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: route.params?.code ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const redemption = useWrite((code: string) => redeemInvite({ code }), {
    onSuccess: ({ workspaceId, keptRole }) => {
      if (!keptRole) switchWorkspace(workspaceId);
    },
    isErrorShownInline: true,
  });
  const refusal = redemption.error ? getErrorMessage(redemption.error) : undefined;
  const keptRole = redemption.data?.keptRole;

  function changeCode(code: string) {
    redemption.reset();
    field.onChange(code);
  }

  function redeemCode() {
    if (!redemption.isPending) void handleSubmit(({ code }) => redemption.mutate(code))();
  }

  function submitScannedCode(code: string) {
    field.onChange(code);
    redeemCode();
  }

  function submitForm() {
    if (redemption.data) switchWorkspace(redemption.data.workspaceId);
    else redeemCode();
  }

  return (
    <Screen
      title={t('join.title')}
      width="form"
      footer={
        <Button
          label={t(keptRole ? 'join.openWorkspace' : 'join.submit')}
          isDisabled={isOffline}
          isBusy={redemption.isPending}
          onPress={submitForm}
        />
      }
    >
      <OfflineNotice />
      <Card>
        <TextField
          label={t('invites.codeTitle')}
          icon={IconTicket}
          hint={t('join.hint', { length: INVITE_CODE_LENGTH })}
          error={fieldState.invalid ? t('join.invalidLength', { length: INVITE_CODE_LENGTH }) : refusal}
          value={field.value}
          onChangeText={changeCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {redemption.error?.reason === 'inviteNotValid' && (
          <Notice message={t('join.notValidHelp', { days: INVITE_VALIDITY_DAYS })} />
        )}
        {keptRole && <Notice message={t('join.roleKept', { role: t(`common:role.${keptRole}`) })} />}
      </Card>
      <InviteScanner isDisabled={isOffline} onScan={submitScannedCode} />
    </Screen>
  );
}
