import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/i18n/language-store';
import { spacing } from '@/theme/tokens';
import { findField } from '@core/datasets/fields';
import type { FileQuestion } from '@core/datasets/file-reading';

import { ExpandableRows } from '../expandable-rows';
import { AffectedRows } from './affected-rows';
import {
  answerQuestion,
  changeFieldType,
  changeOptions,
  type ChoiceControl,
  skipColumn,
} from './import-choices';
import { describeCause, describeChoice } from './question-wording';

interface QuestionFormProps extends ChoiceControl {
  question: FileQuestion & { choice?: string };
}

const COLLAPSED_SAMPLE_COUNT = 4;

/** A question's cause, the rows that it concerns, and its choices. */
export function QuestionForm({ question, choices, guessedFields, onChange }: QuestionFormProps) {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { option, samples, parameters } = question;
  // The choice shows at once, while the server reads the file again.
  const [selectedChoice, setSelectedChoice] = useState(question.choice);
  const [keepRows, setKeepRows] = useState(option === 'totalsRow' ? (choices.options.keepRows ?? []) : []);
  const column = String(parameters.column);
  const isAboutCells = option === 'invalidValues' || option === 'longCells';

  function submitChoice(choice: string) {
    setSelectedChoice(choice);
    onChange(
      answerQuestion(
        option === 'totalsRow' ? changeOptions(choices, { keepRows }) : choices,
        question,
        choice,
      ),
    );
  }

  return (
    <View style={styles.form}>
      <Text variant="small" tone="muted">
        {describeCause(t, question, language)}
      </Text>
      <AffectedRows question={question} keepRows={keepRows} onChangeKeepRows={setKeepRows} />
      <View
        role="radiogroup"
        aria-label={t(`question.${option}`)}
        style={samples.length > 0 ? styles.list : styles.chips}
      >
        {samples.length > 0 ? (
          <ExpandableRows collapsedCount={COLLAPSED_SAMPLE_COUNT}>
            {question.choices.map((choice, index) => (
              <ListRow
                key={choice}
                title={samples[index] ?? describeChoice(t, question, choice)}
                subtitle={samples[index] && describeChoice(t, question, choice)}
                isSelected={choice === selectedChoice}
                hasChevron={choice !== selectedChoice}
                onPress={() => submitChoice(choice)}
              />
            ))}
          </ExpandableRows>
        ) : (
          question.choices.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={describeChoice(t, { ...question, count: question.count - keepRows.length }, choice)}
              isSelected={choice === selectedChoice}
              onPress={() => submitChoice(choice)}
            />
          ))
        )}
        {option === 'invalidValues' &&
          findField(guessedFields, column) &&
          question.reason !== 'formulaUncalculated' && (
            <Chip
              role="radio"
              label={t('makeText')}
              onPress={() => onChange(changeFieldType(choices, { name: column, type: 'text' }))}
            />
          )}
        {isAboutCells && (
          <Chip role="radio" label={t('skipColumn')} onPress={() => onChange(skipColumn(choices, column))} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  list: { marginHorizontal: -spacing.lg },
});
