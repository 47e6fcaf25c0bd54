import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { scaleLinear } from 'victory-vendor/d3-scale';
import { useColors } from '@/lib/theme/useColors';
import { Curve, curveData } from './victory';

interface Props {
  values: readonly (number | null)[];
  color: string;
  /** The index of an unfinished period. It is a hollow dot off the line, so that it does not read as a fall. */
  unfinished?: number;
}

const WIDTH = 64;
const HEIGHT = 18;
const INSET = 3;

export function Sparkline({ values, color, unfinished = -1 }: Props): ReactNode {
  const { card } = useColors();
  if (values.filter((value) => value !== null).length < 2) return null;
  const scale = {
    x: scaleLinear([0, Math.max(1, values.length - 1)], [INSET, WIDTH - INSET]),
    y: scaleLinear([0, Math.max(1, ...values.map((value) => value ?? 0))], [HEIGHT - INSET, INSET]),
  };
  const open = values[unfinished] ?? null;
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Curve
        data={curveData(values.map((value, index) => (index === unfinished ? null : value)))}
        scale={scale}
        interpolation="monotoneX"
        style={{ stroke: color, strokeWidth: 1.5, strokeLinecap: 'round' }}
      />
      {open !== null && (
        <Circle
          cx={scale.x(unfinished)}
          cy={scale.y(open)}
          r={2}
          fill={card}
          stroke={color}
          strokeWidth={1.25}
        />
      )}
    </Svg>
  );
}
