import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type MarkSymbol, PointMark } from './marks';

export const SWATCH_SIZE = 14;
const CENTER = SWATCH_SIZE / 2;

export interface SwatchStyle {
  color: string;
  /** Without a symbol, the swatch is a piece of line. */
  symbol?: MarkSymbol;
  dash?: string;
}

export function Swatch({ color, symbol, dash }: SwatchStyle) {
  return (
    <View aria-hidden>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        {symbol ? (
          <PointMark x={CENTER} y={CENTER} size={4.5} symbol={symbol} fill={color} />
        ) : (
          <Line
            x2={SWATCH_SIZE}
            y1={CENTER}
            y2={CENTER}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={dash}
          />
        )}
      </Svg>
    </View>
  );
}
