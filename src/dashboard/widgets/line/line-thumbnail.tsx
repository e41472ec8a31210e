import { useTheme } from '@/theme/use-theme';

import { Sparkline } from '../../charts/sparkline';
import { getAxisGroups } from '../../groups';
import { THUMBNAIL_CHART_STYLE, ThumbnailLayout, useTotalHeadline } from '../../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widget-module';

export function LineThumbnail({ widget, result, accent }: ThumbnailProps) {
  const headline = useTotalHeadline(widget, result);
  const color = useTheme().accents[accent].base;
  return (
    <ThumbnailLayout headline={headline} rowCount={result.rowCount}>
      <Sparkline groups={getAxisGroups(result)} color={color} style={THUMBNAIL_CHART_STYLE} />
    </ThumbnailLayout>
  );
}
