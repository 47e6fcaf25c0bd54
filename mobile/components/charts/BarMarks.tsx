import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { ChartModel, Series } from '@/lib/charts/model';
import { useColors } from '@/lib/theme/useColors';
import type { Geometry } from './geometry';

interface Props {
  series: Series;
  model: ChartModel;
  geometry: Geometry;
}

const WIDEST_BAR = 32;
/** However small an amount is, it must look different from nothing. */
const SHORTEST_BAR = 2;
const NARROWEST_OUTLINED_BAR = 5;

/** Rounded at `to`, which lies under `from` for an amount below zero. */
function barPath(x: number, width: number, from: number, to: number, radius: number): string {
  const r = Math.min(radius, Math.abs(from - to));
  const back = Math.sign(from - to) * r;
  return `M${x - width / 2} ${from}V${to + back}q0 ${-back} ${r} ${-back}h${width - 2 * r}q${r} 0 ${r} ${back}V${from}z`;
}

/** Bars that look alike share one path, so that ten years of them draw as fast as one. */
export function BarMarks({ series, model, geometry }: Props): ReactNode {
  const colors = useColors();
  const { scale, slotWidth, top, axis } = geometry;
  const zero = scale.y(0);
  const limits = model.series.filter(({ mark }) => mark === 'limit');
  const limitAt = (slot: number): number => Math.max(0, ...limits.map(({ values }) => values[slot] ?? 0));
  const width = Math.min(WIDEST_BAR, slotWidth * 0.68);
  const outlined = width >= NARROWEST_OUTLINED_BAR;
  const radius = outlined ? Math.min(5, width / 3) : 0;
  const flag = Math.min(3.5, Math.max(1.5, slotWidth / 2.5));

  const solid = { within: '', beyond: '' };
  const hollow = { within: '', beyond: '' };
  let flags = '';
  series.values.forEach((value, index) => {
    if (!value) return;
    const { provisional, over } = model.slots[index] ?? {};
    const paths = provisional ? hollow : solid;
    const x = scale.x(index);
    if (value < 0) {
      paths.within += barPath(x, width, zero, Math.max(scale.y(value), zero + SHORTEST_BAR), radius);
      return;
    }
    const y = Math.min(scale.y(value), zero - SHORTEST_BAR);
    const limitY = over ? Math.max(y, scale.y(limitAt(index))) : y;
    if (limitY < zero) paths.within += barPath(x, width, zero, limitY, limitY === y ? radius : 0);
    if (limitY > y) paths.beyond += barPath(x, width, limitY, y, radius);
    if (over && axis.outlier?.slot !== index)
      flags += `M${x - flag} ${y - 3}h${2 * flag}l${-flag} ${-1.7 * flag}z`;
  });

  const hollowLook = (color: string): object =>
    outlined
      ? { fill: color, fillOpacity: 0.25, stroke: color, strokeWidth: 1.25, strokeDasharray: '3 2' }
      : { fill: color, fillOpacity: 0.45 };
  return (
    <>
      <Path d={solid.within} fill={series.color} />
      <Path d={solid.beyond} fill={colors.expenseBar} />
      <Path d={hollow.within} {...hollowLook(series.color)} />
      <Path d={hollow.beyond} {...hollowLook(colors.expenseBar)} />
      <Path d={flags} fill={colors.expense} />
      {axis.outlier && (
        <Path
          d={`M${scale.x(axis.outlier.slot) - width / 2 - 1} ${top + 12 + width / 5}l${width + 2} ${-width / 2.5}`}
          stroke={colors.card}
          strokeWidth={4}
        />
      )}
    </>
  );
}
