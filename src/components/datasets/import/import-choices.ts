import type { ColumnChoice } from '@core/datasets/column-choices';
import type { Field } from '@core/datasets/fields';
import {
  type FileQuestion,
  mergeAnswers,
  type ReadOptions,
  readOptionsSchema,
} from '@core/datasets/file-reading';

/** What the user has decided about a file. The server guesses the rest. */
export interface ImportChoices {
  options: ReadOptions;
  fieldTypes: Field[];
  columnChoices: ColumnChoice[];
}

export const NO_CHOICES: ImportChoices = { options: {}, fieldTypes: [], columnChoices: [] };

/** The options that say where the table is, each within the one before it. */
const LOCATION_OPTIONS = ['encoding', 'sheet', 'headerRow', 'header'] as const;
export type TableLocation = Pick<ReadOptions, (typeof LOCATION_OPTIONS)[number]>;

/** Another location is another table, for which none of the later choices were made. */
export function changeLocation({ options }: ImportChoices, location: TableLocation): ImportChoices {
  const keptOptions = LOCATION_OPTIONS.slice(
    0,
    LOCATION_OPTIONS.findIndex((option) => option in location),
  );
  const keptEntries = keptOptions
    .filter((option) => option in options)
    .map((option) => [option, options[option]] as const);
  return { ...NO_CHOICES, options: { ...Object.fromEntries(keptEntries), ...location } };
}

export function changeOptions(choices: ImportChoices, changes: ReadOptions): ImportChoices {
  return { ...choices, options: { ...choices.options, ...changes } };
}

/** The answer names its question's scope, so the server asks again about anything that was not listed. */
export function answerQuestion(
  choices: ImportChoices,
  { option, scope }: FileQuestion,
  choice: string,
): ImportChoices {
  if (LOCATION_OPTIONS.some((locationOption) => locationOption === option)) {
    return changeLocation(choices, readOptionsSchema.parse({ [option]: choice }));
  }
  return changeOptions(choices, {
    answers: mergeAnswers([{ option, scope, choice }], choices.options.answers),
  });
}

export function changeFieldType(choices: ImportChoices, field: Field): ImportChoices {
  return { ...choices, fieldTypes: [...choices.fieldTypes.filter(({ name }) => name !== field.name), field] };
}

export function changeColumnChoice(choices: ImportChoices, choice: ColumnChoice): ImportChoices {
  const otherChoices = choices.columnChoices.filter(({ column }) => column.name !== choice.column.name);
  return { ...choices, columnChoices: [...otherChoices, choice] };
}

export function skipColumn(choices: ImportChoices, name: string): ImportChoices {
  return changeOptions(choices, { skipColumns: [...(choices.options.skipColumns ?? []), name] });
}

/** The props through which a part of the review shows and changes how the file is read. */
export interface ChoiceControl {
  choices: ImportChoices;
  /** The fields whose type can still change: those of a new dataset. */
  guessedFields: Field[];
  onChange: (choices: ImportChoices) => void;
}
