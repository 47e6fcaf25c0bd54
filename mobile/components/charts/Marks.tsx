import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import type { ChartModel, Series } from '@/lib/charts/model';
import { useColors } from '@/lib/theme/useColors';
import { BarMarks } from './BarMarks';
import type { Geometry } from './geometry';
import { DASHES, LimitMarks, LineMarks } from './LineMarks';

const LAYERS: Series['mark'][] = ['backdrop', 'bars', 'area', 'line', 'limit'];

export function Marks({ model, geometry }: { model: ChartModel; geometry: Geometry }): ReactNode {
  const { text } = useColors();
  const { guide } = model;
  const guideY = guide && guide.value <= geometry.axis.high ? geometry.scale.y(guide.value) : null;
  const layered = [...model.series].sort((a, b) => LAYERS.indexOf(a.mark) - LAYERS.indexOf(b.mark));
  return (
    <>
      {layered.map((series, index) => {
        const Shape = series.mark === 'bars' ? BarMarks : series.mark === 'limit' ? LimitMarks : LineMarks;
        return <Shape key={index} series={series} model={model} geometry={geometry} />;
      })}
      {guideY !== null && (
        <Line
          x1={1}
          x2={geometry.right}
          y1={guideY}
          y2={guideY}
          stroke={text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={DASHES.guide}
        />
      )}
    </>
  );
}
