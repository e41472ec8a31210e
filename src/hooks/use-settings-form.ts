import { type FieldValues, type Resolver, useForm } from 'react-hook-form';

import { showToast } from '@/lib/toast';

import { useWrite } from './use-write';

interface SettingsFormOptions<Values extends FieldValues> {
  resolver: Resolver<Values>;
  /** Live values. A change reaches only the fields that the user has not edited. */
  storedValues: Values;
  saveValues: (values: Values) => Promise<void>;
  savedMessage: string;
}

/** A form over stored values that stays open after a save. */
export function useSettingsForm<Values extends FieldValues>({
  resolver,
  storedValues,
  saveValues,
  savedMessage,
}: SettingsFormOptions<Values>) {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver,
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const write = useWrite(saveValues, {
    onSuccess: (_result, savedValues) => {
      // `storedValues` follow later, or not at all if the edit only added spaces.
      reset(savedValues, { keepDirtyValues: false });
      showToast(savedMessage);
    },
  });
  return {
    control,
    hasChanges: Object.values(formState.dirtyFields).some(Boolean),
    isSaving: write.isPending,
    submitForm: () => void handleSubmit((values) => write.mutate(values))(),
  };
}
