import type { ReactNode } from 'react';

import { ChartCanvas } from './chart-canvas';
import { PlotAxes } from './plot-axes';
import { PlotCursor, type PlotInteraction } from './plot-cursor';
import { createPlotLayout, findNearestIndex, type PlotContent, type PlotLayout } from './plot-layout';

interface PlotProps {
  content: PlotContent;
  interaction: PlotInteraction;
  /** The plot grows beyond this when its parent has room. */
  minHeight: number;
  renderMarks: (layout: PlotLayout) => ReactNode;
  /** The legend and captions. */
  children: ReactNode;
}

/** A canvas with groups along the bottom and one value axis. */
export function Plot({ content, interaction, ...canvasProps }: PlotProps) {
  return (
    <ChartCanvas
      {...canvasProps}
      createLayout={(size) => createPlotLayout(content, size)}
      renderAxes={(layout) => <PlotAxes layout={layout} />}
      renderCursor={({ frame }) => <PlotCursor frame={frame} {...interaction} />}
      findGroupIndex={({ frame }, x) => findNearestIndex(frame, x)}
    />
  );
}
