// Victory's shapes, each from its own file: the package's index would bundle every chart type, and its
// containers take over the touches that a scrolling screen needs.
export { Area } from 'victory-native/lib/components/victory-primitives/area';
export { Curve } from 'victory-native/lib/components/victory-primitives/curve';
export { Point } from 'victory-native/lib/components/victory-primitives/point';
export { Slice } from 'victory-native/lib/components/victory-primitives/slice';

/** Values in the form that `Area` and `Curve` read. */
export function curveData(values: readonly (number | null)[], base = 0): object[] {
  return values.map((value, index) => ({ _x: index, _y: value, _y0: base }));
}
