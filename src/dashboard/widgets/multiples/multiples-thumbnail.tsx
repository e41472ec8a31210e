import { G } from 'react-native-svg';

import { getValues, toPoints } from '@/utils/points';

import type { Size } from '@/lib/size';
import { useTheme } from '@/theme/use-theme';

import { LineMark } from '../../charts/marks';
import type { PlotFrame } from '../../charts/plot-layout';
import { ThumbnailCanvas } from '../../charts/thumbnail-canvas';
import { createValueAxis } from '../../charts/value-axis';
import { getAxisGroups } from '../../groups';
import { ThumbnailLayout, useTotalHeadline } from '../../portal/thumbnail-layout';
import type { ThumbnailProps } from '../widget-module';

const GRID_SIZE = 2;

/** The first four panels, without partial periods. */
export function MultiplesThumbnail({ widget, result, accent }: ThumbnailProps) {
  const color = useTheme().accents[accent].base;
  const groups = getAxisGroups(result);
  const lines = (result.split?.series ?? [])
    .filter(({ other }) => !other)
    .slice(0, GRID_SIZE ** 2)
    .map(({ values }) => values.slice(0, groups.length).filter((_value, index) => !groups[index]!.partial));

  function renderMarks({ width, height }: Size) {
    const frame: PlotFrame = {
      width: width / GRID_SIZE,
      height: height / GRID_SIZE,
      padding: { top: 3, right: 4, bottom: 3, left: 4 },
      domain: {
        x: [0, (lines[0]?.length ?? 0) - 1],
        y: createValueAxis(getValues(toPoints(lines.flat())), false, 10).domain,
      },
    };
    return lines.map((values, index) => (
      <G
        key={index}
        transform={`translate(${(index % GRID_SIZE) * frame.width} ${Math.floor(index / GRID_SIZE) * frame.height})`}
      >
        {toPoints(values).length > 1 && (
          <LineMark frame={frame} values={values} stroke={{ color, width: 1.5 }} />
        )}
      </G>
    ));
  }

  return (
    <ThumbnailLayout headline={useTotalHeadline(widget, result)} rowCount={result.rowCount}>
      <ThumbnailCanvas renderMarks={renderMarks} />
    </ThumbnailLayout>
  );
}
