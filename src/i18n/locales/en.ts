import { captions } from '@core/captions/strings/en';
import { findings } from '@core/findings/strings/en';
import { trends } from './en/trends';

import { forecast } from '@core/forecast/strings/en';
import { access } from './en/access';
import { alerts } from './en/alerts';
import { analysis } from './en/analysis';
import { charts } from './en/charts';
import { common } from './en/common';
import { crosstabs } from './en/crosstabs';
import { datasets } from './en/datasets';
import { editor } from './en/editor';
import { explore } from './en/explore';
import { fields } from './en/fields';
import { filters } from './en/filters';
import { formulas } from './en/formulas';
import { images } from './en/images';
import { imports } from './en/imports';
import { loads } from './en/loads';
import { metrics } from './en/metrics';
import { period } from './en/period';
import { plots } from './en/plots';
import { portal } from './en/portal';
import { proposals } from './en/proposals';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { sheet } from './en/sheet';
import { shell } from './en/shell';
import { teams } from './en/teams';

export const en = {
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
