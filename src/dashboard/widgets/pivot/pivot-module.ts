import IconTableColumn from '@tabler/icons-react-native/IconTableColumn';

import type { CrosstabResult } from '@core/queries/crosstab';

import { CROSSTAB_PARTS } from '../../crosstab/crosstab-module';
import { CROSSTAB_FORM } from '../../crosstab/form/crosstab-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultPivot } from './pivot-defaults';

export const PIVOT_MODULE = defineQueryModule<CrosstabResult>({
  ...CROSSTAB_PARTS,
  icon: IconTableColumn,
  accent: 'sky',
  sketch: {
    fill: 'M20 11H35V19H20ZM37 11H52V19H37ZM54 11H69V19H54ZM20 21H35V29H20ZM37 21H52V29H37ZM54 21H69V29H54ZM20 31H35V39H20ZM37 31H52V39H37ZM54 31H69V39H54Z',
    stroke: 'M23 4H32M40 4H49M57 4H66M3 15H14M3 25H12M3 35H14',
  },
  form: { ...CROSSTAB_FORM, optionsSummaryKey: 'types.pivot.options', createDefault: createDefaultPivot },
});
