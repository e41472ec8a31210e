import { MAX_TITLE_LENGTH } from '@core/common/limits';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/text-field';
import { useIsNarrowLayout } from '@/theme/font-scale';

import { useWidgetTitle } from '../../hooks/use-widget-title';
import type { WidgetForm } from './use-widget-form';

/** Left empty, the widget shows a generated title that follows its fields and the reader's language. */
export function TitleField({ form: { control, definition } }: { form: WidgetForm }) {
  const { t } = useTranslation('editor');
  const getWidgetTitle = useWidgetTitle();
  const generatedTitle = definition ? getWidgetTitle({ ...definition, title: '' }) : undefined;
  // A hint wraps, which a placeholder cannot.
  const generatedTitleProps = useIsNarrowLayout()
    ? { hint: generatedTitle && t('form.titleHint', { title: generatedTitle }) }
    : { placeholder: generatedTitle };
  return (
    <FormTextField
      control={control}
      name="title"
      label={t('form.title')}
      {...generatedTitleProps}
      maxLength={MAX_TITLE_LENGTH}
      enterKeyHint="done"
    />
  );
}
