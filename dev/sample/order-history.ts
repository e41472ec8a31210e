import { MAX_ROWS_PER_DATASET } from '@core/common/limits';
import { formatIsoDate, type IsoDate, isoDateSchema } from '@core/time/calendar';
import { createZonedDayConverter } from '@core/time/time-zone';
import Papa from 'papaparse';
import { z } from 'zod';

import { loadCsv } from '../client/http';
import type { Session } from '../client/session';
import { generateOrders } from './orders';

export const INITIAL_ROW_COUNT = 180_000;

/** The first load ended on `lastDate`; later loads extended it to `extendToDate`. */
export const orderHistorySchema = z.object({ lastDate: isoDateSchema, extendToDate: isoDateSchema });
type OrderHistory = z.infer<typeof orderHistorySchema>;

export function getToday(timeZone: string): IsoDate {
  return formatIsoDate(createZonedDayConverter(timeZone)(Date.now()));
}

/** Appends the days missing from `loaded`, or starts a new history when they would exceed the row limit. */
export function planOrderLoad(today: IsoDate, loaded?: OrderHistory) {
  if (loaded) {
    const history = { lastDate: loaded.lastDate, extendToDate: today };
    const allOrders = generateOrders({ ...history, rowCount: INITIAL_ROW_COUNT });
    if (allOrders.length <= MAX_ROWS_PER_DATASET) {
      const orders = allOrders.filter((order) => order['Order date'] > loaded.extendToDate);
      return { mode: 'append', history, orders } as const;
    }
  }
  const history = { lastDate: today, extendToDate: today };
  return {
    mode: 'replace',
    history,
    orders: generateOrders({ ...history, rowCount: INITIAL_ROW_COUNT }),
  } as const;
}

export async function loadOrders(
  owner: Session,
  datasetId: string,
  today: IsoDate,
  loaded?: OrderHistory,
): Promise<OrderHistory> {
  const { mode, history, orders } = planOrderLoad(today, loaded);
  await loadCsv(owner, datasetId, Papa.unparse(orders), mode);
  return history;
}
