import {
  type Answer,
  type FileQuestion,
  MAX_SCOPE_SIZE,
  type ReadOptions,
  type RowExcerpt,
  type SettledQuestion,
} from '@core/datasets/file-reading';
import { DomainError, formatErrorMessage } from '@core/errors/domain-error';

import { computeDigest } from '../../platform/digest';
import type { ReadSettings } from './read-settings';
import { formatRawCell, isFilled, type RawRow } from './sources/row-source';

export const MAX_LISTED_ROWS = 20;
const MAX_QUOTED_LENGTH = 60;
const SCOPE_DIGEST_LENGTH = 8;

export interface QuestionDraft<Choice extends string = string>
  extends
    Pick<FileQuestion, 'option' | 'reason'>,
    Partial<Pick<FileQuestion, 'parameters' | 'samples' | 'count' | 'rows'>> {
  choices: readonly Choice[];
  /** What the question lists. An answer covers a later question only if that lists nothing else. */
  subjects?: string[];
  /** Settles the question unless it is answered otherwise. */
  defaultChoice?: Choice;
  /** The form in which the dataset remembers a choice; undefined if it says nothing about the next file. */
  storeChoice?: (choice: string) => string | undefined;
}

export function quoteText(text: string): string {
  return text.slice(0, MAX_QUOTED_LENGTH).toWellFormed();
}

export function excerptRow({ rowNumber, cells }: RawRow): RowExcerpt {
  return { row: rowNumber, text: quoteText(cells.filter(isFilled).map(formatRawCell).join(' · ')) };
}

/** Digests keep cell values out of the dataset document, which members with row rules can read. */
function computeScope(subjects: string[]): string[] {
  const distinctSubjects = [...new Set(subjects)].sort();
  const parts = distinctSubjects.length > MAX_SCOPE_SIZE ? [distinctSubjects.join('\n')] : distinctSubjects;
  return parts.map((part) => computeDigest(part).slice(0, SCOPE_DIGEST_LENGTH));
}

function toQuestion(draft: QuestionDraft): FileQuestion {
  const {
    option,
    reason,
    parameters = {},
    samples = [],
    subjects = [],
    rows = [],
    count = rows.length,
  } = draft;
  return {
    option,
    reason,
    parameters,
    choices: [...draft.choices],
    samples,
    scope: computeScope(subjects),
    count,
    rows,
  };
}

function findCoveringChoice(answers: Answer[], { option, choices, scope }: FileQuestion): string | undefined {
  const candidates = answers.filter((answer) => answer.option === option && choices.includes(answer.choice));
  if (scope.length === 0) return candidates[0]?.choice;
  const [choice, ...otherChoices] = new Set(
    scope.map((digest) => candidates.find((answer) => answer.scope.includes(digest))?.choice),
  );
  return otherChoices.length === 0 ? choice : undefined;
}

function toStoredChoice({ storeChoice }: QuestionDraft, choice: string): string | undefined {
  return storeChoice ? storeChoice(choice) : choice;
}

/** Collects the questions of one reading, and settles those that have an answer. */
export class QuestionLog {
  readonly openQuestions: FileQuestion[] = [];
  readonly settledQuestions: SettledQuestion[] = [];
  /** The answers of this reading that the dataset keeps for its next file. */
  readonly lastingAnswers: Answer[] = [];
  readonly options: ReadOptions;
  private readonly rememberedAnswers: Answer[];
  private readonly askedKeys = new Set<string>();

  constructor({ options = {}, rememberedAnswers = [] }: Pick<ReadSettings, 'options' | 'rememberedAnswers'>) {
    this.options = options;
    this.rememberedAnswers = rememberedAnswers;
  }

  /** Returns the choice that settles the question, or undefined while it is open. */
  askQuestion<const Choice extends string>(draft: QuestionDraft<Choice>): Choice | undefined {
    const question = toQuestion(draft);
    const { option, choices, scope } = question;
    const settlement = this.findSettlement(question, draft);

    const key = JSON.stringify([option, choices, scope]);
    if (!this.askedKeys.has(key)) {
      this.askedKeys.add(key);
      if (settlement) this.settledQuestions.push({ ...question, ...settlement });
      else this.openQuestions.push(question);
      const choice = settlement?.origin === 'answer' ? toStoredChoice(draft, settlement.choice) : undefined;
      if (choice !== undefined) this.lastingAnswers.push({ option, scope, choice });
    }
    return settlement?.choice;
  }

  /** The choice that would settle the question, without asking it. */
  findChoice(draft: QuestionDraft): string | undefined {
    return this.findSettlement(toQuestion(draft), draft)?.choice;
  }

  /** For callers that cannot be asked: refuses the input, naming the cause and the option that settles it. */
  requireAnswers(): void {
    const [question] = this.openQuestions;
    if (!question) return;
    const { option, reason, parameters, choices, count } = question;
    if (option === 'sheet') throw new DomainError(reason, parameters);
    const settings = choices.map((choice) => `${option}=${choice}`).join(' or ');
    const cause = [formatErrorMessage(reason, parameters, 'en'), ...describeExtent(question)].join(' ');
    throw new DomainError('readOptionRequired', {
      ...parameters,
      option,
      count,
      cause,
      causeReason: reason,
      settings,
    });
  }

  private findSettlement<Choice extends string>(question: FileQuestion, draft: QuestionDraft<Choice>) {
    const storedChoices = question.choices.flatMap((choice) => toStoredChoice(draft, choice) ?? []);
    const storedChoice = findCoveringChoice(this.rememberedAnswers, { ...question, choices: storedChoices });
    const candidates = [
      ['answer', findCoveringChoice(this.options.answers ?? [], question)],
      ['answer', this.options[question.option]?.toString()],
      [
        'dataset',
        storedChoice && question.choices.find((choice) => toStoredChoice(draft, choice) === storedChoice),
      ],
      ['default', draft.defaultChoice],
    ] as const;
    for (const [origin, candidate] of candidates) {
      const choice = draft.choices.find((offeredChoice) => offeredChoice === candidate);
      if (choice !== undefined) return { origin, choice };
    }
    return undefined;
  }
}

function describeExtent({ count, rows }: FileQuestion): string[] {
  if (rows.length < 2) return [];
  const rowList = rows.slice(0, MAX_LISTED_ROWS).map(({ row }) => String(row));
  if (count > rowList.length) rowList.push('…');
  return [formatErrorMessage('rowsAffected', { count, rows: rowList.join(', ') }, 'en')];
}
