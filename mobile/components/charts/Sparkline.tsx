import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { scaleLinear } from 'victory-vendor/d3-scale';
import { ceilingOf } from './valueAxis';
import { Curve, curveData } from './victory';

const WIDTH = 64;
const HEIGHT = 18;
const INSET = 2;

export function Sparkline({ values, color }: { values: readonly number[]; color: string }): ReactNode {
  if (values.length < 2) return null;
  const scale = {
    x: scaleLinear([0, values.length - 1], [INSET, WIDTH - INSET]),
    y: scaleLinear([Math.min(0, ...values), Math.max(1, ceilingOf(values))], [HEIGHT - INSET, INSET]).clamp(
      true,
    ),
  };
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Curve
        data={curveData(values)}
        scale={scale}
        interpolation="monotoneX"
        style={{ stroke: color, strokeWidth: 1.5, strokeLinecap: 'round' }}
      />
    </Svg>
  );
}
