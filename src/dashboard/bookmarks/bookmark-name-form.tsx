import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { bookmarkNameSchema } from '@/schemas/bookmarks';
import { MAX_BOOKMARK_NAME_LENGTH } from '@core/common/limits';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useWrite } from '@/hooks/use-write';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

const formSchema = z.object({ name: bookmarkNameSchema });

interface BookmarkNameFormProps {
  label: string;
  submitLabel: string;
  initialName: string;
  hint?: string;
  isDisabled?: boolean;
  autoFocus?: boolean;
  onNameChange?: (name: string) => void;
  /** The typed name is kept if this rejects. */
  onSubmit: (name: string) => Promise<void>;
  /** Drawn after the submit button. */
  children?: ReactNode;
}

export function BookmarkNameForm({
  label,
  submitLabel,
  initialName,
  hint,
  isDisabled,
  autoFocus,
  onNameChange,
  onSubmit,
  children,
}: BookmarkNameFormProps) {
  const { t } = useTranslation('filters');
  const getErrorMessage = useErrorMessage();
  const isNarrowLayout = useIsNarrowLayout();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const write = useWrite(onSubmit, {
    isErrorShownInline: true,
    onSuccess: () => {
      reset({ name: '' });
    },
  });
  const submit = () =>
    void handleSubmit(({ name }) => {
      if (!write.isPending) write.mutate(name);
    })();

  return (
    <View style={styles.form}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="name"
          label={label}
          isLabelHidden
          placeholder={t('bookmarks.namePlaceholder')}
          hint={hint}
          error={write.error ? getErrorMessage(write.error) : undefined}
          invalidMessage={t('bookmarks.nameError', { count: MAX_BOOKMARK_NAME_LENGTH })}
          isDisabled={isDisabled}
          autoFocus={autoFocus}
          enterKeyHint="done"
          onChange={(event) => onNameChange?.(event.nativeEvent.text)}
          onSubmitEditing={submit}
          style={isNarrowLayout ? styles.fullWidthField : styles.field}
        />
        <Button label={submitLabel} isBusy={write.isPending} isDisabled={isDisabled} onPress={submit} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  field: { flex: 1 },
  fullWidthField: { width: '100%' },
});
