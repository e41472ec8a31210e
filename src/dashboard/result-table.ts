import type { CellValue } from '@core/datasets/fields';
import type { Group } from '@core/queries/results';
import { getChange } from '@core/trend/change';

import type { TableColumn } from '@/components/table/format-rows';
import { getMeasureLabel } from '@core/wording/measure-label';
import { getRangeName, getRangeNames } from '@core/wording/range-names';
import { getGroupActual, getTargetNoun } from '@core/wording/target-wording';
import { PERCENT_FORMAT, type WidgetPresenter } from '@core/wording/widget-presenter';
import { getPreviousLabel } from './details/value-details';
import { isForecastOnly } from './forecast/forecast-periods';
import { getComparedValue } from './groups';

interface ResultColumn extends TableColumn {
  getCell: (group: Group, index: number) => CellValue | undefined;
}

function listColumns(presenter: WidgetPresenter): ResultColumn[] {
  const { widget, result, formatters, t } = presenter;
  const { dimension, split, comparison } = result;
  const createNumberColumn = (
    name: string,
    getCell: ResultColumn['getCell'],
    format = presenter.exactFormat,
  ): ResultColumn => ({
    name,
    type: 'number',
    format,
    getCell,
  });
  const getLabel = (group: Group) => {
    const label = presenter.formatGroupLabel(group);
    return group.partial && !isForecastOnly(group) ? t('table.partialLabel', { label }) : label;
  };
  const rangeNames =
    comparison && !result.timeline ? getRangeNames(comparison, result.today, formatters) : null;
  const targetRangeName = result.target?.range
    ? getRangeName(result.target.range, result.today, formatters)
    : '';

  return [
    ...(dimension ? [{ name: dimension.name, type: 'text' as const, getCell: getLabel }] : []),
    createNumberColumn(getMeasureLabel(widget, t), (group) => group.value),
    ...(split?.series.map((series) =>
      createNumberColumn(
        presenter.formatCategory(series, split.field),
        (_group, index) => series.values[index],
      ),
    ) ?? []),
    createNumberColumn(t('name', { ns: 'forecast' }), (group) => group.forecast?.value),
    createNumberColumn(t('lower', { ns: 'forecast' }), (group) => group.forecast?.lower),
    createNumberColumn(t('upper', { ns: 'forecast' }), (group) => group.forecast?.upper),
    createNumberColumn(targetRangeName, (group) => group.target?.actual),
    createNumberColumn(getTargetNoun(presenter), (group) => group.target?.value),
    createNumberColumn(
      t('gap', { ns: 'metrics' }),
      (group) => getChange(getGroupActual(presenter, group), group.target?.value)?.difference,
    ),
    createNumberColumn(t('details.share'), (group) => group.share, { ...PERCENT_FORMAT, decimals: 1 }),
    ...(rangeNames ? [createNumberColumn(rangeNames.current, (group) => group.current)] : []),
    {
      name: t('details.base'),
      type: 'text',
      getCell: ({ previousRange }) => previousRange && getRangeName(previousRange, result.today, formatters),
    },
    createNumberColumn(rangeNames?.previous ?? getPreviousLabel(presenter), (group) => group.previous),
    // A partial period's value may hold today's and later rows, which its base leaves out.
    createNumberColumn(t('details.change'), (group) =>
      group.partial ? undefined : getChange(getComparedValue(group), group.previous)?.difference,
    ),
    ...presenter.otherMetrics.map(({ column }, index) => ({
      ...column,
      getCell: (group: Group) => group.otherValues?.[index],
    })),
  ];
}

/** A chart's numbers, one row per group. A column that no group has a cell for is left out. */
export function getResultTable(presenter: WidgetPresenter): { columns: TableColumn[]; rows: CellValue[][] } {
  const { groups } = presenter.result;
  const columns = listColumns(presenter).filter(({ getCell }) =>
    groups.some((group, index) => getCell(group, index) !== undefined),
  );
  return {
    columns,
    rows: groups.map((group, index) => columns.map(({ getCell }) => getCell(group, index) ?? null)),
  };
}
