import IconTable from '@tabler/icons-react-native/IconTable';

import type { RowsResult } from '@core/queries/results';
import { listColumnNames } from '@core/widgets/types/table';

import { defineQueryModule } from '../widget-module';
import { createDefaultTable } from './table-edits';
import { getTableRequest, TableExcerpt } from './table-export';
import { TableOptions } from './table-form';
import { TableThumbnail } from './table-thumbnail';
import { TableSize, TableView } from './table-view';

export const TABLE_MODULE = defineQueryModule<RowsResult>({
  icon: IconTable,
  accent: 'sky',
  sketch: {
    fill: 'M2 2H70V12H2Z',
    stroke: 'M4 20H26M34 20H48M56 20H68M4 28H22M34 28H48M60 28H68M4 36H26M34 36H44M56 36H68',
  },
  typicalHeight: 270,
  View: TableView,
  Summary: TableSize,
  Thumbnail: TableThumbnail,
  SharedImage: TableExcerpt,
  dataExport: { source: 'pages', getRequest: getTableRequest },
  form: {
    Options: TableOptions,
    optionsSummaryKey: 'types.table.options',
    createDefault: createDefaultTable,
    isComplete: (definition) => listColumnNames(definition).length > 0,
  },
});
