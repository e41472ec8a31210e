import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@core/widgets/types/text';

import { FormTextField } from '@/components/ui/text-field';

import type { StaticFormProps, TextOption } from '../widget-module';

/** A text needs a title, a note or both. */
export const NOTE_OPTION: TextOption = {
  formatText: ({ options }) => options.note ?? '',
  parseText(text, { title }) {
    const note = text.trim();
    return note.length > MAX_NOTE_LENGTH || !(note || title) ? null : { note: note || undefined };
  },
};

export function NoteField({ control }: StaticFormProps) {
  const { t } = useTranslation('plots');
  return (
    <FormTextField
      control={control}
      name="note"
      label={t('text.note')}
      hint={t('text.hint')}
      invalidMessage={t('text.empty')}
      maxLength={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
