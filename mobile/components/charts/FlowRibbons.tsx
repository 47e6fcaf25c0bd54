import { Fragment, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/lib/theme/useColors';
import { BAR_WIDTH, type FlowLayout } from './flowLayout';

interface Props {
  layout: FlowLayout;
  width: number;
  /** For the inflows, then the outflows. */
  colors: readonly string[];
}

export function FlowRibbons({ layout: { height, hub, bands }, width, colors }: Props): ReactNode {
  const { muted } = useColors();
  return (
    <Svg width={width} height={height}>
      {bands.map(({ path, bar }, index) => (
        <Fragment key={index}>
          <Path d={path} fill={colors[index]} stroke={colors[index]} strokeWidth={0.75} opacity={0.22} />
          <Rect {...bar} width={BAR_WIDTH} rx={2} fill={colors[index]} />
        </Fragment>
      ))}
      <Rect {...hub} width={BAR_WIDTH} rx={2} fill={muted} />
    </Svg>
  );
}
