import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import type { ChartModel } from '@/lib/charts/model';
import type { Geometry } from './geometry';

/** A finger cannot hit the same two-pixel bar twice. */
const TAP_TOLERANCE = 10;

/**
 * Dragging sideways, hovering or tapping reads a slot; tapping the slot being read opens it.
 * A vertical drag is left to the screen.
 */
export function scrubGesture(
  model: ChartModel,
  { scale, slotWidth }: Geometry,
  selected: number,
  onSelect: (slot: number | null) => void,
): ComposedGesture {
  const read = ({ x }: { x: number }): void =>
    onSelect(Math.min(model.slots.length - 1, Math.max(0, Math.floor(x / slotWidth))));

  const openNearest = (y: number): void => {
    const [nearest] = model.series
      .flatMap(({ values, onOpen }) => {
        const value = values[selected] ?? null;
        return onOpen && value !== null ? { onOpen, distance: Math.abs(scale.y(value) - y) } : [];
      })
      .sort((a, b) => a.distance - b.distance);
    nearest?.onOpen(selected);
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onStart(read)
    .onUpdate(read);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_TOLERANCE)
    .onEnd((touch, completed) => {
      if (!completed) return;
      const onSelected = Math.abs(touch.x - scale.x(selected)) <= Math.max(slotWidth / 2, TAP_TOLERANCE);
      if (onSelected) openNearest(touch.y);
      else read(touch);
    });
  const follow = (pointer: { x: number; pointerType: PointerType }): void => {
    if (pointer.pointerType === PointerType.MOUSE) read(pointer);
  };
  // A mouse that only passes over the chart must not leave it on some other day.
  const leave = ({ pointerType }: { pointerType: PointerType }): void => {
    if (pointerType === PointerType.MOUSE) onSelect(null);
  };
  const hover = Gesture.Hover().runOnJS(true).onBegin(follow).onUpdate(follow).onEnd(leave);
  return Gesture.Simultaneous(hover, Gesture.Race(drag, tap));
}
