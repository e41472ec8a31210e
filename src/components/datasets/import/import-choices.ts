import type { Field, FieldType } from '@core/datasets/fields';
import {
  type FilePreview,
  type FileQuestion,
  type READ_OPTION_CHOICES,
  type ReadOptions,
} from '@core/datasets/file-reading';

export interface Answer {
  question: FileQuestion;
  choice: (typeof READ_OPTION_CHOICES)[FileQuestion['option']][number];
}

/** What the user has decided about a file. The server guesses the rest. */
export interface ImportChoices {
  sheet?: string;
  fields?: Field[];
  answers: Answer[];
}

/** Consent to blank invalid cells covers the reading that the user saw, so any other reading asks again. */
function dropBlankingConsent(answers: Answer[]): Answer[] {
  return answers.filter(({ question }) => question.option !== 'invalidValues');
}

export function answerQuestion(choices: ImportChoices, answer: Answer): ImportChoices {
  const { option } = answer.question;
  const keptAnswers = option === 'missingFields' ? choices.answers : dropBlankingConsent(choices.answers);
  return {
    ...choices,
    answers: [...keptAnswers.filter(({ question }) => question.option !== option), answer],
  };
}

export function changeFieldType(
  choices: ImportChoices,
  preview: FilePreview,
  name: string,
  type: FieldType,
): ImportChoices {
  return {
    sheet: preview.sheet ?? undefined,
    fields: (choices.fields ?? preview.fields).map((field) => (field.name === name ? { name, type } : field)),
    answers: dropBlankingConsent(choices.answers),
  };
}

export function getReadOptions({ sheet, answers }: ImportChoices): ReadOptions {
  return { sheet, ...Object.fromEntries(answers.map(({ question, choice }) => [question.option, choice])) };
}
