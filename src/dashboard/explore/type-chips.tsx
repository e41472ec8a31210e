import { useTranslation } from 'react-i18next';

import { hasQuery, WIDGET_TYPES } from '@core/widgets/widgets';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';

import { changeType } from '../editor/widget-form/change-type';
import { getQueryModule } from '../widgets/widget-modules';
import type { QuestionProps } from './question-chips';

/** The ways to draw the answer. */
export function TypeChips({ question, profile, onChange }: QuestionProps) {
  const { t } = useTranslation('charts');
  return (
    <ChipRow role="radiogroup" label={t('fullScreen.mode')}>
      {WIDGET_TYPES.filter((type) => hasQuery({ type })).map((type) => {
        const { icon, form } = getQueryModule({ type });
        const isSelected = type === question.type;
        const converted = isSelected
          ? question
          : changeType(question, form.createDefault(profile), profile.fields);
        if (!isSelected && !form.isComplete(converted)) return null;
        return (
          <Chip
            key={type}
            role="radio"
            icon={icon}
            label={t(`types.${type}.name`)}
            isSelected={isSelected}
            onPress={() => onChange(converted)}
          />
        );
      })}
    </ChipRow>
  );
}
