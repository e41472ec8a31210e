import { Sparkline } from '../../charts/sparkline';
import { getAxisGroups } from '../../groups';
import { THUMBNAIL_CHART_STYLE, ThumbnailLayout, useTotalHeadline } from '../../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widget-module';

export function LineThumbnail({ widget, result }: ThumbnailProps) {
  const headline = useTotalHeadline(widget, result);
  return (
    <ThumbnailLayout headline={headline} rowCount={result.rowCount}>
      <Sparkline groups={getAxisGroups(result)} style={THUMBNAIL_CHART_STYLE} />
    </ThumbnailLayout>
  );
}
