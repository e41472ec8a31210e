import { isSupported, type StoredWidget } from '@core/widgets/stored-widgets';

import { WIDGET_MODULES } from './widgets/widget-modules';

function isHalfWidth(widget: StoredWidget): boolean {
  return isSupported(widget) && WIDGET_MODULES[widget.type].isHalfWidth === true;
}

/** The rows of the vertical stack. With `allowsPairs`, two neighbouring half-width widgets share a row. */
export function arrangeWidgetRows(widgets: readonly StoredWidget[], allowsPairs: boolean): StoredWidget[][] {
  const rows: StoredWidget[][] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    const joinsLastRow = allowsPairs && lastRow?.length === 1 && [...lastRow, widget].every(isHalfWidth);
    if (joinsLastRow) lastRow.push(widget);
    else rows.push([widget]);
  }
  return rows;
}
