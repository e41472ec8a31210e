import { captions } from '@core/captions/strings/de';
import { findings } from '@core/findings/strings/de';
import { trends } from './de/trends';

import { forecast } from '@core/forecast/strings/de';
import { access } from './de/access';
import { alerts } from './de/alerts';
import { analysis } from './de/analysis';
import { charts } from './de/charts';
import { common } from './de/common';
import { crosstabs } from './de/crosstabs';
import { datasets } from './de/datasets';
import { editor } from './de/editor';
import { explore } from './de/explore';
import { fields } from './de/fields';
import { filters } from './de/filters';
import { formulas } from './de/formulas';
import { images } from './de/images';
import { imports } from './de/imports';
import { loads } from './de/loads';
import { metrics } from './de/metrics';
import { period } from './de/period';
import { plots } from './de/plots';
import { portal } from './de/portal';
import { proposals } from './de/proposals';
import { settings } from './de/settings';
import { sharing } from './de/sharing';
import { sheet } from './de/sheet';
import { shell } from './de/shell';
import { teams } from './de/teams';

export const de = {
  access,
  alerts,
  analysis,
  captions,
  charts,
  common,
  crosstabs,
  datasets,
  editor,
  fields,
  filters,
  findings,
  forecast,
  formulas,
  images,
  imports,
  loads,
  metrics,
  period,
  explore,
  plots,
  portal,
  proposals,
  settings,
  sharing,
  sheet,
  shell,
  teams,
  trends,
};
