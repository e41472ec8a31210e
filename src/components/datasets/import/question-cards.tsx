import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconHelp from '@tabler/icons-react-native/IconHelp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TileFrame } from '@/components/ui/tile-frame';
import { useLanguage } from '@/i18n/language-store';
import { spacing } from '@/theme/tokens';
import { formatErrorMessage } from '@core/errors/domain-error';
import { type FileQuestion, READ_OPTION_CHOICES } from '@core/datasets/file-reading';

import type { Answer } from './import-choices';

interface QuestionCardsProps {
  openQuestions: FileQuestion[];
  answers: Answer[];
  onAnswer: (answer: Answer) => void;
  /** Offered for a new dataset, whose field types can still change. */
  onKeepAsText?: (fieldName: string) => void;
}

/** One card per ambiguity, in a fixed order. An answered card stays, so that the answer can be changed. */
export function QuestionCards({ openQuestions, answers, onAnswer, onKeepAsText }: QuestionCardsProps) {
  const { t } = useTranslation('imports');
  const language = useLanguage();

  return Object.entries(READ_OPTION_CHOICES).map(([option, choices]) => {
    const answer = answers.find(({ question }) => question.option === option);
    const question = answer?.question ?? openQuestions.find((candidate) => candidate.option === option);
    if (!question) return null;
    const title = t(`question.${question.option}`);
    return (
      <TileFrame
        key={option}
        accent={answer ? 'emerald' : 'amber'}
        icon={answer ? IconCircleCheck : IconHelp}
        title={title}
      >
        <Text variant="small" tone="muted">
          {formatErrorMessage(question.reason, question.parameters, language)}
        </Text>
        <View role="radiogroup" aria-label={title} style={styles.choices}>
          {choices.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={t(`choice.${choice}`)}
              isSelected={choice === answer?.choice}
              onPress={() => onAnswer({ question, choice })}
            />
          ))}
          {question.option === 'invalidValues' && onKeepAsText && (
            <Chip
              role="radio"
              label={t('choice.text')}
              onPress={() => onKeepAsText(String(question.parameters.column))}
            />
          )}
        </View>
      </TileFrame>
    );
  });
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
