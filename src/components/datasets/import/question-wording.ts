import type { TFunction } from 'i18next';

import type { Language } from '@core/common/languages';
import type {
  FileQuestion,
  FixedOption,
  READ_OPTION_CHOICES,
  SettledQuestion,
} from '@core/datasets/file-reading';
import { formatErrorMessage } from '@core/errors/domain-error';

type Translate = TFunction<'imports'>;
type ChoiceKey = {
  [Option in FixedOption]: `${Option}.${(typeof READ_OPTION_CHOICES)[Option][number]}`;
}[FixedOption];

const MAX_NAMED_TEXTS = 2;

export function describeCause(
  t: Translate,
  { option, reason, parameters, count }: FileQuestion,
  language: Language,
): string {
  if (option === 'totalsRow') return t('totalsCause', { count });
  return option === 'sheet' ? t('sheetCause') : formatErrorMessage(reason, parameters, language);
}

export function getQuestionKey({ option, choices, scope }: FileQuestion): string {
  return [option, ...choices, ...scope].join();
}

export function describeChoice(t: Translate, { option, count }: FileQuestion, choice: string): string {
  if (option === 'encoding' || option === 'sheet' || option === 'periodYear') return choice;
  if (option === 'headerRow') return choice === 'all' ? t('tables.all') : t('tables.inRow', { row: choice });
  return t(`choice.${`${option}.${choice}` as ChoiceKey}`, { count });
}

/** States what a settled question does to the import. */
export function describeOutcome(
  t: Translate,
  { option, choice, count, parameters }: SettledQuestion,
): string {
  if (option === 'encoding' || option === 'sheet' || option === 'periodYear')
    return t(`outcome.${option}`, { choice });
  if (option === 'headerRow') {
    return choice === 'all' ? t('tables.joined', { count }) : t('tables.leftOut', { count: count - 1 });
  }
  return t(`outcome.${`${option}.${choice}` as ChoiceKey}`, { count, column: parameters.column });
}

/** "North Total, West Total and 3 more" */
export function listTexts(t: Translate, texts: string[], count = texts.length): string {
  const list = texts.slice(0, MAX_NAMED_TEXTS).join(', ');
  return count > MAX_NAMED_TEXTS ? t('listAndMore', { list, count: count - MAX_NAMED_TEXTS }) : list;
}

/** Names the first of the things that a question listed. */
export function describeCases(t: Translate, { option, rows, count, parameters }: FileQuestion): string {
  if (option === 'periodColumns') return `${parameters.first} – ${parameters.last}`;
  const texts = rows.map(({ row, text }) => text || t('row', { row }));
  if (option === 'totalsRow') return listTexts(t, texts, count);
  return texts[0] === undefined ? '' : t('suchAs', { text: texts[0] });
}
