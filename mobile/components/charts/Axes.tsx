import { Fragment, type ReactNode } from 'react';
import { Line, Text } from 'react-native-svg';
import { shortAmountLabel } from '@/lib/locale/money';
import { FONTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { keptInside, type Geometry } from './geometry';

export function Axes({ geometry, currency }: { geometry: Geometry; currency: string }): ReactNode {
  const colors = useColors();
  const { width, height, top, right, fontSize, scale, axis, valueLabels, slotLabels } = geometry;
  const font = { fontSize, fontFamily: FONTS.medium, fill: colors.muted };
  const outlier = axis.outlier && {
    text: `↑ ${shortAmountLabel(axis.outlier.value, currency)}`,
    at: scale.x(axis.outlier.slot),
  };
  return (
    <>
      {valueLabels.map(({ text, at }) => (
        <Fragment key={at}>
          <Line x1={0} x2={right} y1={at} y2={at} stroke={colors.outline} />
          <Text x={width} y={at + fontSize * 0.35} textAnchor="end" {...font}>
            {text}
          </Text>
        </Fragment>
      ))}
      {slotLabels.map(({ text, at }) => (
        <Text key={at} x={at} y={height - 4} textAnchor="middle" {...font}>
          {text}
        </Text>
      ))}
      {outlier && (
        <Text
          x={keptInside(outlier.at, outlier.text, fontSize, right)}
          y={top - 7}
          textAnchor="middle"
          {...font}
          fontFamily={FONTS.semibold}
          fill={colors.text}
        >
          {outlier.text}
        </Text>
      )}
    </>
  );
}
