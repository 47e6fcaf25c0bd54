// Only Victory's shapes, since its containers take over the touches that a scrolling screen needs.
export { Area, Curve, Point, Slice } from 'victory-native';

/** Values in the form that `Area` and `Curve` read. */
export function curveData(values: readonly (number | null)[], base = 0): object[] {
  return values.map((value, index) => ({ _x: index, _y: value, _y0: base }));
}
