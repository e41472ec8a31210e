import { greatest } from 'd3-array';

import { useTheme } from '@/theme/use-theme';

import { stateChange } from '@core/wording/change-statement';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import { getNegativeColor } from '../../charts/negative-color';
import { SparkColumns } from '../../charts/spark-columns';
import { getAxisGroups, getComparedValue, isContinuous } from '../../groups';
import { useWidgetPresenter } from '../../hooks/use-widget-presenter';
import {
  type Headline,
  THUMBNAIL_CHART_STYLE,
  ThumbnailLayout,
  useTotalHeadline,
} from '../../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widget-module';

/** The first group of a ranking. Null for any other chart. */
function getLeaderHeadline(presenter: WidgetPresenter): Headline | null {
  const { widget, result, t } = presenter;
  const { sort, transform } = widget.options;
  if (isContinuous(result) || transform === 'running-total') return null;
  const sign = sort === 'smallest' ? -1 : 1;
  const leader = greatest(getAxisGroups(result), ({ value }) => (value === null ? NaN : sign * value));
  if (!leader) return null;
  return {
    label: t(sign > 0 ? 'thumbnail.top' : 'thumbnail.lowest', { label: presenter.formatGroupLabel(leader) }),
    valueText: presenter.formatShort(leader.value),
    change: stateChange(presenter, {
      headline: leader.value,
      current: getComparedValue(leader),
      previous: leader.previous ?? null,
    }),
  };
}

export function BarThumbnail({ widget, result, accent }: ThumbnailProps) {
  const presenter = useWidgetPresenter(widget, result);
  const leaderHeadline = getLeaderHeadline(presenter);
  const totalHeadline = useTotalHeadline(widget, result);
  const theme = useTheme();
  return (
    <ThumbnailLayout headline={leaderHeadline ?? totalHeadline} rowCount={result.rowCount}>
      <SparkColumns
        groups={getAxisGroups(result)}
        isRanking={!isContinuous(result)}
        color={theme.accents[accent].base}
        negativeColor={getNegativeColor(presenter.widget, theme)}
        style={THUMBNAIL_CHART_STYLE}
      />
    </ThumbnailLayout>
  );
}
