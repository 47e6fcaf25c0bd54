import { scaleLinear, type ScaleLinear } from 'victory-vendor/d3-scale';
import { focusOf, type ChartModel } from '@/lib/charts/model';
import { shortAmountLabel } from '@/lib/locale/money';
import { textScale } from '@/lib/theme/platformText';
import { valueAxisOf, type ValueAxis } from './valueAxis';

export interface AxisLabel {
  text: string;
  at: number;
}

export interface Geometry {
  width: number;
  height: number;
  /** The marks lie between `top` and `bottom`, and left of `right`. */
  top: number;
  bottom: number;
  right: number;
  slotWidth: number;
  fontSize: number;
  /** From a slot's index to its centre, and from an amount to its height. */
  scale: { x: ScaleLinear<number, number>; y: ScaleLinear<number, number> };
  axis: ValueAxis;
  valueLabels: AxisLabel[];
  slotLabels: AxisLabel[];
}

const LABEL_GAP = 8;

/** SVG text cannot be measured before it is drawn. */
function textWidth(text: string, fontSize: number): number {
  const wide = text.match(/[\u2e80-\ud7af]/g)?.length ?? 0;
  return (text.length * 0.6 + wide * 0.4) * fontSize;
}

export function geometryOf(model: ChartModel, width: number, height: number): Geometry {
  // Larger axis text would leave no room for the marks; the table serves larger sizes.
  const fontSize = 11 * Math.min(textScale(), 1.3);
  const axis = valueAxisOf(model);
  const top = fontSize + LABEL_GAP;
  const bottom = height - fontSize - LABEL_GAP - 2;
  const y = scaleLinear().domain([axis.low, axis.high]).range([bottom, top]).clamp(true);
  const valueLabels = axis.ticks.map((tick) => ({
    text: shortAmountLabel(tick, model.currency),
    at: y(tick),
  }));
  const right = width - LABEL_GAP - Math.max(...valueLabels.map(({ text }) => textWidth(text, fontSize)));
  const slotWidth = right / Math.max(1, model.slots.length);
  const x = scaleLinear().range([slotWidth / 2, slotWidth * 1.5]);
  const slotLabels = fittingLabels(model, x, width, fontSize);
  const frame = { width, height, top, bottom, right, slotWidth, fontSize };
  return { ...frame, scale: { x, y }, axis, valueLabels, slotLabels };
}

/** Where to centre a text so that it stays inside the chart. */
export function keptInside(at: number, text: string, fontSize: number, width: number): number {
  const half = textWidth(text, fontSize) / 2;
  return Math.min(Math.max(at, half), width - half);
}

// Counted from the period of interest, so that it is always named.
function fittingLabels(
  model: ChartModel,
  x: (slot: number) => number,
  width: number,
  fontSize: number,
): AxisLabel[] {
  const offered = model.slots
    .flatMap(({ tick }, slot) => (tick ? { text: tick, at: keptInside(x(slot), tick, fontSize, width) } : []))
    .reverse();
  const later = model.slots.slice(focusOf(model) + 1).filter(({ tick }) => tick).length;
  const collide = (a: AxisLabel, b?: AxisLabel): boolean =>
    !!b && a.at - b.at < textWidth(a.text + b.text, fontSize) / 2 + LABEL_GAP / 2;
  for (let stride = 1; ; stride++) {
    const shown = offered.filter((_, index) => (index - later) % stride === 0);
    if (!shown.some((label, index) => collide(label, shown[index + 1]))) return shown;
  }
}
