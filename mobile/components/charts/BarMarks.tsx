import { Fragment, type ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { useColors } from '@/lib/theme/useColors';
import type { Geometry } from './geometry';
import type { ChartModel, Series } from './model';
import { Bar, Point } from './victory';

interface Props {
  series: Series;
  model: ChartModel;
  geometry: Geometry;
}

const WIDEST_BAR = 32;
/** However small an amount is, it must look different from nothing. */
const SHORTEST_BAR = 2;
const NARROWEST_OUTLINED_BAR = 5;

export function BarMarks({ series, model, geometry }: Props): ReactNode {
  const colors = useColors();
  const { scale, slotWidth, top, bottom, axis } = geometry;
  const limits = model.series.find(({ mark }) => mark === 'limit')?.values;
  const barWidth = Math.min(WIDEST_BAR, slotWidth * 0.68);
  const radius = barWidth < NARROWEST_OUTLINED_BAR ? 0 : Math.min(5, barWidth / 3);

  return series.values.map((value, index) => {
    if (!value) return null;
    const { provisional, over } = model.slots[index] ?? {};
    const x = scale.x(index);
    const y = Math.min(scale.y(value), bottom - SHORTEST_BAR);
    const limitY = over ? Math.max(y, scale.y(limits?.[index] ?? 0)) : y;
    const outlined = provisional && barWidth >= NARROWEST_OUTLINED_BAR;
    const bar = (from: number, to: number, color: string): ReactNode => (
      <Bar
        x={x}
        y={to}
        y0={from}
        barWidth={barWidth}
        cornerRadius={{ top: to === y ? Math.min(radius, from - to) : 0 }}
        style={{
          fill: color,
          fillOpacity: provisional ? (outlined ? 0.25 : 0.45) : 1,
          stroke: outlined ? color : 'none',
          strokeWidth: 1.25,
          strokeDasharray: '3 2',
        }}
      />
    );
    const broken = axis.outlier?.slot === index;
    return (
      <Fragment key={index}>
        {limitY < bottom && bar(bottom, limitY, series.color)}
        {limitY > y && bar(limitY, y, colors.expenseBar)}
        {over && !broken && (
          <Point
            x={x}
            y={y - 6}
            symbol="triangleUp"
            size={Math.min(3, Math.max(1.5, slotWidth / 3))}
            style={{ fill: colors.expense }}
          />
        )}
        {broken && (
          <Line
            x1={x - barWidth / 2 - 1}
            x2={x + barWidth / 2 + 1}
            y1={top + 12 + barWidth / 5}
            y2={top + 12 - barWidth / 5}
            stroke={colors.card}
            strokeWidth={4}
          />
        )}
      </Fragment>
    );
  });
}
