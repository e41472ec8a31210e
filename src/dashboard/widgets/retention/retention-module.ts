import IconUsers from '@tabler/icons-react-native/IconUsers';

import type { RetentionResult } from '@core/queries/retention';

import { defineQueryModule } from '../widget-module';
import { getRetentionTable } from './retention-content';
import { createDefaultRetention } from './retention-defaults';
import { RetentionFields, RetentionOptions } from './retention-form';
import { RetentionThumbnail, RetentionView } from './retention-view';

export const RETENTION_MODULE = defineQueryModule<RetentionResult>({
  icon: IconUsers,
  accent: 'teal',
  sketch: {
    fill: 'M20 2H35V12H20ZM38 2H53V12H38ZM56 2H71V12H56ZM20 15H35V25H20ZM38 15H53V25H38ZM20 28H35V38H20Z',
    stroke: 'M3 7H14M3 20H14M3 33H14',
  },
  typicalHeight: 420,
  getDefaultTitle: ({ options }, t) =>
    t('retention.title', { ns: 'plots', customer: options.customerField ?? '' }),
  View: RetentionView,
  Thumbnail: RetentionThumbnail,
  printedDisplay: 'chart',
  SharedImage: RetentionView,
  dataExport: {
    source: 'result',
    getTable: ({ result }, t, formatters) => getRetentionTable(result, { t, formatters }, true),
  },
  form: {
    Fields: RetentionFields,
    Options: RetentionOptions,
    isComplete: ({ dimension, options }) => dimension !== null && options.customerField !== undefined,
    optionsSummaryKey: 'types.retention.options',
    createDefault: createDefaultRetention,
  },
});
