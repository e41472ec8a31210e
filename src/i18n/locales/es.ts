import { captions } from '@core/captions/strings/es';
import { findings } from '@core/findings/strings/es';
import { trends } from './es/trends';

import { forecast } from '@core/forecast/strings/es';
import { access } from './es/access';
import { alerts } from './es/alerts';
import { analysis } from './es/analysis';
import { charts } from './es/charts';
import { common } from './es/common';
import { crosstabs } from './es/crosstabs';
import { datasets } from './es/datasets';
import { editor } from './es/editor';
import { explore } from './es/explore';
import { fields } from './es/fields';
import { filters } from './es/filters';
import { formulas } from './es/formulas';
import { images } from './es/images';
import { imports } from './es/imports';
import { loads } from './es/loads';
import { metrics } from './es/metrics';
import { period } from './es/period';
import { plots } from './es/plots';
import { portal } from './es/portal';
import { proposals } from './es/proposals';
import { settings } from './es/settings';
import { sharing } from './es/sharing';
import { sheet } from './es/sheet';
import { shell } from './es/shell';
import { teams } from './es/teams';

export const es = {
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
