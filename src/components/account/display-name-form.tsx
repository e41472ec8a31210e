import { WORKSPACE_CALLABLES } from '@core/api/workspaces';
import { MAX_DISPLAY_NAME_LENGTH } from '@core/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/text-field';
import { showToast } from '@/lib/toast';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { setDisplayName } from '@/services/account';

export function DisplayNameForm({ displayName }: { displayName: string }) {
  const { t } = useTranslation(['teams', 'common']);
  const isOffline = useIsOffline();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(WORKSPACE_CALLABLES.setDisplayName.input),
    values: { displayName },
  });
  const { discardDialog } = useDiscardGuard(formState.isDirty);
  const update = useWrite(setDisplayName, {
    onSuccess: () => showToast(t('account.saved')),
  });
  const submitForm = () => void handleSubmit((values) => update.mutate(values))();

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        invalidMessage={t('account.displayNameInvalid', { max: MAX_DISPLAY_NAME_LENGTH })}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common:save')}
        isDisabled={isOffline || !formState.isDirty}
        isBusy={update.isPending}
        onPress={submitForm}
      />
      {discardDialog}
    </>
  );
}
