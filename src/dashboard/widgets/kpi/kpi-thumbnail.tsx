import { Sparkline } from '../../charts/sparkline';
import { THUMBNAIL_CHART_STYLE, ThumbnailLayout, useTotalHeadline } from '../../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widget-module';

export function KpiThumbnail({ widget, result }: ThumbnailProps) {
  const headline = useTotalHeadline(widget, result);
  return (
    <ThumbnailLayout headline={headline} rowCount={result.rowCount}>
      <Sparkline
        groups={result.sparkline?.groups ?? []}
        endTone={result.sparkline?.isTrailing ? headline.change?.change.tone : undefined}
        style={THUMBNAIL_CHART_STYLE}
      />
    </ThumbnailLayout>
  );
}
