import { isChangeCalculation } from '@core/queries/crosstab';

import { getRangeName, getRangeNames } from '@core/wording/range-names';
import { describeMissingTarget, getTargetNoun } from '@core/wording/target-wording';
import { type ColumnPresenter, hasPeriods } from './column-presenter';
import { type CrosstabPresenter, PARTIAL_MARK } from './crosstab-presenter';

type Note = string | false | null | undefined;

function listChangeNotes(
  { result, t, formatters }: CrosstabPresenter,
  { index, title, comparison }: ColumnPresenter,
): Note[] {
  if (!comparison) {
    const cells = [...result.rows, ...(result.total.cells ?? [])];
    return [
      !cells.some(({ operands }) => operands?.[index]) && t('notes.noBase', { ns: 'crosstabs', title }),
    ];
  }
  const { partial, dayCounts } = comparison;
  const ranges = t('kpi.ranges', getRangeNames(comparison, result.today, formatters));
  return [
    hasPeriods(result) && t('notes.totalChange', { ns: 'crosstabs', ranges }),
    partial ? t('kpi.partialNote') : dayCounts && t('kpi.lengthNote', dayCounts),
  ];
}

function listTargetNotes(
  { result, t, formatters }: CrosstabPresenter,
  { calculation, measureName, target, elapsedRange }: ColumnPresenter,
  showsInnerRows: boolean,
): Note[] {
  if (!target) return [t('notes.noTarget', { ns: 'crosstabs', measure: measureName })];
  const subject = { t, result: { target } };
  if (target.value === null) return [describeMissingTarget(subject)];
  const isCut = target.hasUncoveredRows || target.isCut || (calculation === 'target' && target.isUnfinished);
  const range = elapsedRange ?? (isCut ? target.range : undefined);
  const noun = calculation === 'target' ? getTargetNoun(subject) : t('gap', { ns: 'metrics' });
  const hiddenName = showsInnerRows ? undefined : result.dimensions[1]?.name;
  const missingFields = target.missingFields.filter((name) => name !== hiddenName);
  return [
    range && t('notes.range', { ns: 'metrics', noun, range: getRangeName(range, result.today, formatters) }),
    target.isProrated && t('notes.prorated', { ns: 'metrics' }),
    missingFields.length > 0 &&
      describeMissingTarget({ t, result: { target: { ...target, missingFields, value: null } } }),
  ];
}

function listColumnNotes(
  presenter: CrosstabPresenter,
  column: ColumnPresenter,
  showsInnerRows: boolean,
): Note[] {
  const { result, t } = presenter;
  if (column.calculation === 'value') return [];
  if (column.calculation === 'share') return [result.pivot && t('notes.columnShare', { ns: 'crosstabs' })];
  return isChangeCalculation(column.calculation)
    ? listChangeNotes(presenter, column)
    : listTargetNotes(presenter, column, showsInnerRows);
}

/** What a reader must know that the headers have no room for: merged columns, bases, partial periods and missing targets. */
export function listNotes(presenter: CrosstabPresenter, { showsInnerRows = true } = {}): string[] {
  const { result, columns, blocks, t } = presenter;
  const hasPartialPeriod = [...result.rows, ...(result.pivot?.headers ?? [])].some(({ partial }) => partial);
  const otherBlock = blocks.find(({ header }) => header?.other);
  const notes = [
    otherBlock &&
      t('notes.merged', {
        ns: 'crosstabs',
        name: otherBlock.shortName,
        columnCount: result.pivot?.otherCount,
      }),
    ...columns.flatMap((column) => listColumnNotes(presenter, column, showsInnerRows)),
    hasPartialPeriod && `${PARTIAL_MARK}\u00a0${t('details.partial')}`,
  ];
  return [...new Set(notes)].filter((note) => typeof note === 'string');
}
