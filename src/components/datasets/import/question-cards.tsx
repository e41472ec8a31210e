import IconHelp from '@tabler/icons-react-native/IconHelp';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TileFrame } from '@/components/ui/tile-frame';
import { spacing } from '@/theme/tokens';
import type { FileQuestion } from '@core/datasets/file-reading';

import type { ChoiceControl } from './import-choices';
import { QuestionForm } from './question-form';
import { getQuestionKey } from './question-wording';

/** One card for each open question. */
export function QuestionCards({ questions, ...control }: ChoiceControl & { questions: FileQuestion[] }) {
  const { t } = useTranslation('imports');
  return questions.map((question) => (
    <TileFrame
      key={getQuestionKey(question)}
      accent="amber"
      icon={IconHelp}
      title={t(`question.${question.option}`)}
      bodyStyle={styles.body}
    >
      <QuestionForm question={question} {...control} />
    </TileFrame>
  ));
}

const styles = StyleSheet.create({ body: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
