import { createContext } from 'react';

import { JANUARY } from '@core/time/calendar';

/** The first month of the active workspace's fiscal year, after which quarters and years are named. */
export const FiscalYearContext = createContext(JANUARY);
