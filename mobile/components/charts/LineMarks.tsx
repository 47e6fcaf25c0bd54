import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import type { ChartModel, Series } from '@/lib/charts/model';
import { useColors } from '@/lib/theme/useColors';
import type { Geometry } from './geometry';
import { Area, Curve, curveData, Point } from './victory';

interface Props {
  series: Series;
  model: ChartModel;
  geometry: Geometry;
}

export const DASHES = { provisional: '3 4', backdrop: '4 4', guide: '0.1 5' };
const ROOM_FOR_EVERY_SHAPE = 14;
const SPARSE_SHAPE_SPACING = 40;

export function LineMarks({ series, model, geometry }: Props): ReactNode {
  const { card } = useColors();
  const { values, color, mark, shape } = series;
  const { scale, slotWidth } = geometry;
  const isOpen = (index: number): boolean => mark !== 'backdrop' && !!model.slots[index]?.provisional;
  const settled = values.map((value, index) => (isOpen(index) ? null : value));
  const open = values.map((value, index) => ([-1, 0, 1].some((step) => isOpen(index + step)) ? value : null));
  const stroke = {
    stroke: color,
    strokeWidth: mark === 'backdrop' || (mark === 'line' && slotWidth < 8) ? 1.5 : 2.25,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const shapeEvery = slotWidth >= ROOM_FOR_EVERY_SHAPE ? 1 : Math.ceil(SPARSE_SHAPE_SPACING / slotWidth);
  const hasPoint = (index: number): boolean =>
    isOpen(index) ||
    (values[index - 1] ?? values[index + 1] ?? null) === null ||
    (!!shape && (values.length - 1 - index) % shapeEvery === 0);

  return (
    <>
      {mark === 'area' && <Wash values={values} color={color} geometry={geometry} />}
      <Curve
        data={curveData(settled)}
        scale={scale}
        interpolation="monotoneX"
        style={mark === 'backdrop' ? { ...stroke, strokeDasharray: DASHES.backdrop } : stroke}
      />
      {values.some((_, index) => isOpen(index)) && (
        <Curve
          data={curveData(open)}
          scale={scale}
          style={{ ...stroke, strokeDasharray: DASHES.provisional }}
        />
      )}
      {values.map(
        (value, index) =>
          value !== null &&
          hasPoint(index) && (
            <Point
              key={index}
              x={scale.x(index)}
              y={scale.y(value)}
              symbol={shape}
              size={2.75}
              style={{ fill: isOpen(index) ? card : color, stroke: color, strokeWidth: 1.5 }}
            />
          ),
      )}
    </>
  );
}

function Wash({
  values,
  color,
  geometry,
}: Pick<Series, 'values' | 'color'> & Pick<Props, 'geometry'>): ReactNode {
  const id = `wash${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Area
        data={curveData(values, geometry.axis.low)}
        scale={geometry.scale}
        interpolation="monotoneX"
        style={{ fill: `url(#${id})`, stroke: 'none' }}
      />
    </>
  );
}

/** Level across each slot, so that a change of limit is a step at the period's edge. */
export function LimitMarks({ series, geometry }: Omit<Props, 'model'>): ReactNode {
  const edges = series.values.flatMap((value, index) => [
    { _x: index - 0.5, _y: value },
    { _x: index + 0.5, _y: value },
  ]);
  return (
    <Curve
      data={edges}
      scale={geometry.scale}
      style={{
        stroke: series.color,
        strokeWidth: 1.5,
        strokeLinejoin: 'round',
        strokeDasharray: series.dashed ? DASHES.backdrop : undefined,
      }}
    />
  );
}
