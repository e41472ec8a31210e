import { WORKSPACE_CALLABLES } from '@core/api/workspaces';
import { MAX_DISPLAY_NAME_LENGTH } from '@core/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSettingsForm } from '@/hooks/use-settings-form';
import { setDisplayName } from '@/services/account';

export function DisplayNameForm({ displayName }: { displayName: string }) {
  const { t } = useTranslation(['teams', 'common']);
  const isOffline = useIsOffline();
  const { control, hasChanges, isSaving, submitForm } = useSettingsForm({
    resolver: zodResolver(WORKSPACE_CALLABLES.setDisplayName.input),
    storedValues: { displayName },
    saveValues: setDisplayName,
    savedMessage: t('account.saved'),
  });
  const { discardDialog } = useDiscardGuard(hasChanges);

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        invalidMessage={t('account.displayNameInvalid', { max: MAX_DISPLAY_NAME_LENGTH })}
        autoCapitalize="words"
        readOnly={isSaving}
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common:save')}
        isDisabled={isOffline || !hasChanges}
        isBusy={isSaving}
        onPress={submitForm}
      />
      {discardDialog}
    </>
  );
}
