import type { Group } from '@core/queries/results';

import type { ChartProps } from '../../charts/chart-props';
import { describeGroup, type ValueDetails } from '../../details/value-details';
import { isForecastOnly } from '../../forecast/forecast-periods';
import type { ComboSeries } from './combo-series';

export interface ComboChartProps extends ChartProps {
  seriesList: ComboSeries[];
}

/** The first measure's tooltip, with a line for each of the others. */
export function describeComboGroup(
  { presenter, seriesList, getActions }: ComboChartProps,
  group: Group,
): ValueDetails {
  const [lead, ...others] = seriesList;
  const details = describeGroup(presenter, group, [], getActions(group));
  const index = presenter.result.groups.indexOf(group);
  const rows = (isForecastOnly(group) ? [] : others).map(({ label, color, symbol, values, formatExact }) => ({
    label,
    swatch: { color, symbol },
    valueText: formatExact(values[index] ?? null),
  }));
  return { ...details, title: `${lead!.label}, ${details.title}`, rows: [...details.rows, ...rows] };
}
