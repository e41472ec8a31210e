import IconBorderAll from '@tabler/icons-react-native/IconBorderAll';

import type { CrosstabResult } from '@core/queries/crosstab';

import { CROSSTAB_PARTS } from '../../crosstab/crosstab-module';
import { CROSSTAB_FORM } from '../../crosstab/form/crosstab-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultSummary } from './summary-defaults';

export const SUMMARY_MODULE = defineQueryModule<CrosstabResult>({
  ...CROSSTAB_PARTS,
  icon: IconBorderAll,
  accent: 'amber',
  sketch: {
    fill: 'M2 28H70V38H2Z',
    stroke: 'M4 4H22M36 4H48M58 4H68M4 12H26M38 12H48M60 12H68M4 20H18M40 20H48M60 20H68M34 33H48M56 33H66',
  },
  form: { ...CROSSTAB_FORM, optionsSummaryKey: 'types.summary.options', createDefault: createDefaultSummary },
});
