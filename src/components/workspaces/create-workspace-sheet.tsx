import { zodResolver } from '@hookform/resolvers/zod';
import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import { useCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WORKSPACE_CALLABLES } from '@core/api/workspaces';
import { MAX_WORKSPACE_NAME_LENGTH, MIN_WORKSPACE_NAME_LENGTH } from '@core/common/limits';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useOpenWorkspace } from '@/hooks/use-open-workspace';
import { useWrite } from '@/hooks/use-write';
import { callServer } from '@/lib/call-server';

const formSchema = WORKSPACE_CALLABLES.createWorkspace.input.pick({ name: true });

/** The typed name is kept when the sheet closes. */
export function CreateWorkspaceSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation(['shell', 'common']);
  const timeZone = useCalendars()[0].timeZone ?? 'UTC';
  const openWorkspace = useOpenWorkspace();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const creation = useWrite(
    ({ name }: { name: string }) => callServer('createWorkspace', { name, timeZone }),
    {
      onSuccess: ({ workspaceId }) => openWorkspace(workspaceId),
    },
  );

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
        <Text variant="bodyLarge">{timeZone.replaceAll('_', ' ')}</Text>
      </FormField>
    </Sheet>
  );
}
