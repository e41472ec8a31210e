import { zodResolver } from '@hookform/resolvers/zod';
import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WORKSPACE_CALLABLES } from '@core/api/workspaces';
import { MAX_WORKSPACE_NAME_LENGTH, MIN_WORKSPACE_NAME_LENGTH } from '@core/common/limits';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSwitchWorkspace } from '@/hooks/use-switch-workspace';
import { useWrite } from '@/hooks/use-write';
import { createDocumentId } from '@/lib/firebase';
import { createWorkspace } from '@/services/workspaces';

import { formatTimeZone } from './time-zone-options';

const formSchema = WORKSPACE_CALLABLES.createWorkspace.input.pick({ name: true });

/** The typed name is kept when the sheet closes. */
export function CreateWorkspaceSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation(['shell', 'common']);
  const timeZone = useCalendars()[0].timeZone ?? 'UTC';
  const switchWorkspace = useSwitchWorkspace();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  // A second tap after a lost answer then opens the workspace that the first one created.
  const [requestId] = useState(createDocumentId);
  const getErrorMessage = useErrorMessage();
  const creation = useWrite(({ name }: { name: string }) => createWorkspace({ name, timeZone, requestId }), {
    onSuccess: ({ workspaceId }) => switchWorkspace(workspaceId),
    isErrorShownInline: true,
  });

  function submitForm() {
    if (!creation.isPending) void form.handleSubmit((values) => creation.mutate(values))();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={IconBuilding}
      title={t('workspaces.create')}
      footer={
        <ButtonRow>
          <Button label={t('common:cancel')} variant="outline" onPress={onClose} />
          <Button label={t('workspaces.submit')} isBusy={creation.isPending} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('workspaces.name')}
        hint={t('workspaces.nameHint')}
        invalidMessage={t('workspaces.nameInvalid', {
          min: MIN_WORKSPACE_NAME_LENGTH,
          max: MAX_WORKSPACE_NAME_LENGTH,
        })}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormField label={t('workspaces.timeZone')} hint={t('workspaces.timeZoneHint')}>
        <Text variant="bodyLarge">{formatTimeZone(timeZone)}</Text>
      </FormField>
      {creation.error && <Notice tone="danger" message={getErrorMessage(creation.error)} />}
    </Sheet>
  );
}
