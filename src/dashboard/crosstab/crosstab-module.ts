import type { TFunction } from 'i18next';

import type { CrosstabResult } from '@core/queries/crosstab';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { describeMeasure } from '@core/wording/measure-description';

import type { QueryWidgetModule } from '../widgets/widget-module';
import { CROSSTAB_EXPORT, CrosstabImage } from './crosstab-export';
import { CrosstabThumbnail } from './crosstab-thumbnail';
import { CrosstabHint, CrosstabView } from './crosstab-view';

/** "Revenue by Region", or with several measures "By Region". */
function getCrosstabTitle(definition: WidgetDefinition, t: TFunction<'charts'>): string {
  const [entry, secondEntry] = listWidgetMeasures(definition);
  const rows = definition.dimension ?? '';
  const columns = definition.options.columnDimension?.field;
  const dimension = columns ? t('twoDimensions', { ns: 'crosstabs', rows, columns }) : rows;
  return entry && !secondEntry
    ? t('measureByDimension', { measure: describeMeasure(entry.measure, t), dimension })
    : t('byDimension', { ns: 'crosstabs', dimension });
}

/** What the summary table and the pivot have in common. */
export const CROSSTAB_PARTS = {
  typicalHeight: 270,
  getDefaultTitle: getCrosstabTitle,
  View: CrosstabView,
  Summary: CrosstabHint,
  Thumbnail: CrosstabThumbnail,
  SharedImage: CrosstabImage,
  dataExport: CROSSTAB_EXPORT,
} satisfies Partial<QueryWidgetModule<CrosstabResult>>;
