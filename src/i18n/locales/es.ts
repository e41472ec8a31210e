import { captions } from '@core/captions/strings/es';
import { trends } from '@core/trend/strings/es';

import { access } from './es/access';
import { analysis } from './es/analysis';
import { charts } from './es/charts';
import { common } from './es/common';
import { datasets } from './es/datasets';
import { editor } from './es/editor';
import { fields } from './es/fields';
import { filters } from './es/filters';
import { formulas } from './es/formulas';
import { images } from './es/images';
import { imports } from './es/imports';
import { loads } from './es/loads';
import { metrics } from './es/metrics';
import { period } from './es/period';
import { portal } from './es/portal';
import { settings } from './es/settings';
import { sharing } from './es/sharing';
import { sheet } from './es/sheet';
import { shell } from './es/shell';
import { teams } from './es/teams';

export const es = {
  access,
  analysis,
  captions,
  charts,
  common,
  datasets,
  editor,
  fields,
  filters,
  formulas,
  images,
  imports,
  loads,
  metrics,
  period,
  portal,
  settings,
  sharing,
  sheet,
  shell,
  teams,
  trends,
};
