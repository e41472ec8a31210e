import type { Widget } from '@core/widgets/widgets';

/** The rows of the vertical stack. With `pairsKpis`, two neighbouring KPIs share a row. */
export function arrangeWidgetRows(widgets: readonly Widget[], pairsKpis: boolean): Widget[][] {
  const rows: Widget[][] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    const joinsLastRow =
      pairsKpis && widget.type === 'kpi' && lastRow?.length === 1 && lastRow[0]?.type === 'kpi';
    if (joinsLastRow) lastRow.push(widget);
    else rows.push([widget]);
  }
  return rows;
}
